package driver

import (
	"cmp"
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/job"
	"vaiven/internal/matching"
)

const (
	nearbyCountPerClass = 4
	// Coordinates are rounded to 1/500 of a degree, about 200 m, and headings to eight directions.
	coordinateStepsPerDegree = 500
	headingStepDegrees       = 45
)

// ListNearbyCars returns coarse positions of available cars around center, without identity.
func (s *Service) ListNearbyCars(ctx context.Context, customerID uuid.UUID, center geo.Point) (api.PositionList, error) {
	if err := center.Validate(); err != nil {
		return api.PositionList{}, err
	}
	// The centre is rounded too: otherwise moving it would reveal exact distances.
	search := matching.Search{Pickup: roundPoint(center), CustomerID: customerID, IncludeOffered: true, Now: s.Clock.Now().In(s.Config.TimeZone)}
	positions := []api.Position{}
	err := s.Store.WithTx(ctx, func(tx *db.Tx) error {
		for _, rideClass := range job.RideClasses {
			search.ServiceClass = string(rideClass)
			candidates, err := matching.FindNearestDrivers(ctx, tx, search, nearbyCountPerClass)
			if err != nil {
				return err
			}
			for _, candidate := range candidates {
				positions = append(positions, buildCoarsePosition(candidate))
			}
		}
		return nil
	})
	slices.SortFunc(positions, func(first, second api.Position) int {
		return cmp.Or(cmp.Compare(first.Lat, second.Lat), cmp.Compare(first.Lng, second.Lng))
	})
	return api.PositionList{Items: positions}, err
}

func buildCoarsePosition(candidate matching.Candidate) api.Position {
	point := roundPoint(candidate.Point)
	position := api.Position{Lat: point.Lat, Lng: point.Lng}
	if candidate.Heading != nil {
		position.Heading = new(math.Round(*candidate.Heading/headingStepDegrees) * headingStepDegrees)
	}
	return position
}

func roundPoint(point geo.Point) geo.Point {
	return geo.Point{
		Lat: math.Round(point.Lat*coordinateStepsPerDegree) / coordinateStepsPerDegree,
		Lng: math.Round(point.Lng*coordinateStepsPerDegree) / coordinateStepsPerDegree,
	}
}
