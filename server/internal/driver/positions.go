package driver

import (
	"bytes"
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/matching"
)

// noHeading is the value that UpdateDriverPositions stores as NULL.
const noHeading = -1

// reportKey includes the session, so that a second device cannot displace the reporting one's position.
type reportKey struct {
	driverID, sessionID uuid.UUID
}

type report struct {
	reportKey
	point      geo.Point
	heading    float64
	reportedAt time.Time
}

// reportBuffer holds each device's latest report. The zero value is ready for concurrent use.
type reportBuffer struct {
	mutex   sync.Mutex
	reports map[reportKey]report
}

func (b *reportBuffer) storeReport(latest report) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.reports == nil {
		b.reports = map[reportKey]report{}
	}
	b.reports[latest.reportKey] = latest
}

// drainReports empties the buffer and returns its reports in driver id order.
func (b *reportBuffer) drainReports() []report {
	b.mutex.Lock()
	reports := b.reports
	b.reports = nil
	b.mutex.Unlock()
	return slices.SortedFunc(maps.Values(reports), func(first, second report) int {
		return bytes.Compare(first.driverID[:], second.driverID[:])
	})
}

// ReportPosition buffers a position for the next FlushPositions, without a query.
func (s *Service) ReportPosition(profileID, sessionID uuid.UUID, position api.Position) error {
	latest := report{
		reportKey:  reportKey{driverID: profileID, sessionID: sessionID},
		point:      geo.Point{Lat: position.Lat, Lng: position.Lng},
		heading:    noHeading,
		reportedAt: s.Clock.Now(),
	}
	if err := latest.point.Validate(); err != nil {
		return err
	}
	if position.Heading != nil {
		if latest.heading = *position.Heading; latest.heading < 0 || latest.heading > 360 {
			return apperror.NewFieldError("heading")
		}
	}
	s.pendingReports.storeReport(latest)
	return nil
}

// FlushPositions writes the buffered reports in one statement and publishes those of active jobs.
// The statement ignores offline drivers and other devices. A failed batch is dropped, because each
// driver reports again within 5 s.
func (s *Service) FlushPositions(ctx context.Context) error {
	reports := s.pendingReports.drainReports()
	if len(reports) == 0 {
		return nil
	}
	var batch db.UpdateDriverPositionsParams
	for _, report := range reports {
		batch.DriverIds = append(batch.DriverIds, report.driverID)
		batch.SessionIds = append(batch.SessionIds, report.sessionID)
		batch.Cells = append(batch.Cells, matching.CalculateCell(report.point))
		batch.Lats = append(batch.Lats, report.point.Lat)
		batch.Lngs = append(batch.Lngs, report.point.Lng)
		batch.Headings = append(batch.Headings, report.heading)
		batch.ReportTimes = append(batch.ReportTimes, report.reportedAt)
	}
	var activeJobPositions []db.UpdateDriverPositionsRow
	err := s.Store.WithTx(ctx, func(tx *db.Tx) (err error) {
		if err := tx.ForceIndexPlans(ctx); err != nil {
			return err
		}
		activeJobPositions, err = tx.UpdateDriverPositions(ctx, batch)
		return err
	})
	if err != nil {
		return fmt.Errorf("write %d positions: %w", len(reports), err)
	}
	s.Jobs.PublishPositions(ctx, activeJobPositions)
	return nil
}
