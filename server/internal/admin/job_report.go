package admin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/db"
)

// JobReport is what support sees of a job. It omits the drop-off code, which only the customer may see.
type JobReport struct {
	ID              uuid.UUID     `json:"id"`
	Reference       string        `json:"reference"`
	Type            api.JobType   `json:"type"`
	Status          api.JobStatus `json:"status"`
	CustomerID      *uuid.UUID    `json:"customerId"`
	DriverID        *uuid.UUID    `json:"driverId"`
	RestaurantID    *uuid.UUID    `json:"restaurantId,omitempty"`
	FleetID         *uuid.UUID    `json:"fleetId,omitempty"`
	VehiclePlate    string        `json:"vehiclePlate,omitempty"`
	PickupText      string        `json:"pickupText"`
	DropText        string        `json:"dropText"`
	FareEstimate    int64         `json:"fareEstimate"`
	FareFinal       *int64        `json:"fareFinal"`
	CancellationFee int64         `json:"cancellationFee"`
	Events          []EventReport `json:"events"`
}

// EventReport is one status change. ActorID is nil for the server and the host.
type EventReport struct {
	Status  api.JobStatus `json:"status"`
	At      time.Time     `json:"at"`
	ActorID *uuid.UUID    `json:"actorId"`
	Reason  *string       `json:"reason,omitempty"`
}

func (s *Service) buildJobReports(ctx context.Context, jobs []db.Job) ([]JobReport, error) {
	reports := make([]JobReport, len(jobs))
	for index, job := range jobs {
		events, err := s.Store.ListEventsOfJobs(ctx, []uuid.UUID{job.ID})
		if err != nil {
			return nil, fmt.Errorf("list events of job %s: %w", job.ID, err)
		}
		reports[index] = JobReport{
			ID:              job.ID,
			Reference:       job.Reference,
			Type:            job.Type,
			Status:          job.Status,
			CustomerID:      job.CustomerID,
			DriverID:        job.DriverID,
			RestaurantID:    job.RestaurantID,
			FleetID:         job.FleetID,
			VehiclePlate:    job.VehiclePlate,
			PickupText:      job.PickupText,
			DropText:        job.DropText,
			FareEstimate:    job.FareEstimate,
			FareFinal:       job.FareFinal,
			CancellationFee: job.CancellationFee,
		}
		for _, event := range events {
			reports[index].Events = append(reports[index].Events, EventReport{
				Status: event.Status, At: event.At, ActorID: event.ActorID, Reason: event.Reason,
			})
		}
	}
	return reports, nil
}
