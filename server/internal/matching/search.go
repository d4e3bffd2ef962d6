// Package matching finds the nearest drivers who are eligible for a job.
package matching

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vaiven/internal/calendar"
	"vaiven/internal/db"
	"vaiven/internal/geo"
)

const (
	// DeliveryClass is the service class of partners. A driver's is the vehicle's ride class.
	DeliveryClass = "delivery"

	maxRadiusM     = 5000
	maxPositionAge = 60 * time.Second
)

// A search widens through these radii, so that a dense area reads few rows.
var searchRadiiM = []float64{250, 750, 2000, maxRadiusM}

// Search describes the job that needs a driver.
type Search struct {
	ServiceClass string
	Pickup       geo.Point
	// CustomerID is never a candidate.
	CustomerID uuid.UUID
	// JobID excludes the drivers who were already offered the job. It is zero before the job exists.
	JobID uuid.UUID
	// IncludeOffered includes drivers who hold a pending offer for another job.
	IncludeOffered bool
	// Now is the current time in the host's time zone.
	Now time.Time
}

// Candidate is an eligible driver.
type Candidate struct {
	DriverID uuid.UUID
	Point    geo.Point
	Heading  *float64
}

// FindNearestDrivers returns at most count drivers, nearest first, who are online, not suspended, without
// an active job, within 5 km, seen in the last 60 s and, for rides, in a valid vehicle of the class.
func FindNearestDrivers(ctx context.Context, tx *db.Tx, search Search, count int) ([]Candidate, error) {
	if err := tx.ForceIndexPlans(ctx); err != nil {
		return nil, fmt.Errorf("force index plans: %w", err)
	}
	var candidates []Candidate
	var err error
	for _, radiusM := range searchRadiiM {
		candidates, err = listCandidates(ctx, tx, search, calculateCellRanges(search.Pickup, radiusM), radiusM, count)
		if err != nil || len(candidates) == count {
			break
		}
	}
	return candidates, err
}

// LockCandidate locks the candidate's driver row and reports whether the candidate is still the nearest
// eligible driver of its cell. The check is a new statement, so it sees the previous lock holder's writes.
func LockCandidate(ctx context.Context, tx *db.Tx, search Search, candidate Candidate) (bool, error) {
	if _, err := tx.LockDriverProfile(ctx, candidate.DriverID); err != nil {
		return false, fmt.Errorf("lock driver %s: %w", candidate.DriverID, err)
	}
	candidates, err := listCandidates(ctx, tx, search, calculateCellRanges(candidate.Point, 0), maxRadiusM, 1)
	return len(candidates) == 1 && candidates[0].DriverID == candidate.DriverID, err
}

func listCandidates(ctx context.Context, tx *db.Tx, search Search, ranges cellRanges, radiusM float64, count int) ([]Candidate, error) {
	rows, err := tx.ListEligibleDrivers(ctx, db.ListEligibleDriversParams{
		ServiceClass:    search.ServiceClass,
		Lat:             search.Pickup.Lat,
		Lng:             search.Pickup.Lng,
		CustomerID:      search.CustomerID,
		JobID:           search.JobID,
		IncludeOffered:  search.IncludeOffered,
		SeenSince:       search.Now.Add(-maxPositionAge),
		Today:           calendar.GetDate(search.Now, search.Now.Location()),
		FirstCells:      ranges.firstCells,
		LastCells:       ranges.lastCells,
		RadiusM:         radiusM,
		MetersPerDegree: geo.MetersPerDegree,
		RowLimit:        count,
	})
	if err != nil {
		return nil, fmt.Errorf("list %s drivers within %.0f m: %w", search.ServiceClass, radiusM, err)
	}
	candidates := make([]Candidate, len(rows))
	for index, row := range rows {
		candidates[index] = Candidate{DriverID: row.DriverID, Point: geo.Point{Lat: row.Lat, Lng: row.Lng}, Heading: row.Heading}
	}
	return candidates, nil
}
