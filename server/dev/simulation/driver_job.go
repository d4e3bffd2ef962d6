package simulation

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/geo"
)

const (
	legDuration = 22 * time.Second
	// backgroundLegDuration keeps the jobs that no user takes part in from inflating the day's earnings.
	backgroundLegDuration = 5 * time.Minute
	boardingDuration      = 4 * time.Second
)

// leg is the driver's movement during one status of a job.
type leg struct {
	jobID    uuid.UUID
	status   api.JobStatus
	points   []api.Point
	duration time.Duration
	elapsed  time.Duration
}

func (d *driver) advanceJob(ctx context.Context, currentTick tick, jobID uuid.UUID) error {
	response, err := d.GetJobWithResponse(ctx, jobID)
	if err != nil {
		return err
	}
	job := *response.JSON200
	if err := replyToMessages(ctx, d.Account, job, "Got it, thanks. See you soon!"); err != nil {
		return err
	}
	switch {
	case d.leg.jobID != job.ID || d.leg.status != job.Status:
		return d.startLeg(ctx, currentTick, job)
	case d.leg.elapsed >= d.leg.duration:
		return d.finishLeg(ctx, currentTick, job)
	default:
		d.moveAlongLeg()
		return nil
	}
}

func (d *driver) startLeg(ctx context.Context, currentTick tick, job api.Job) error {
	d.leg = leg{jobID: job.ID, status: job.Status, duration: legDuration}
	if job.Status == api.JobStatusArrived {
		d.leg.duration = boardingDuration
		return nil
	}
	if currentTick.customers.findDemand(job.ID).purpose == purposeBackground {
		d.leg.duration = backgroundLegDuration
	}
	params := api.GetRouteParams{FromLat: d.position.Lat, FromLng: d.position.Lng, ToLat: job.DropLat, ToLng: job.DropLng}
	if job.Status == api.JobStatusAccepted {
		params.ToLat, params.ToLng = job.PickupLat, job.PickupLng
	}
	route, err := d.GetRouteWithResponse(ctx, &params)
	if err != nil {
		return err
	}
	d.leg.points = route.JSON200.Points
	return nil
}

func (d *driver) moveAlongLeg() {
	d.leg.elapsed += tickInterval
	if len(d.leg.points) < 2 {
		return
	}
	progress := min(1, d.leg.elapsed.Seconds()/d.leg.duration.Seconds())
	index := int(math.Ceil(progress * float64(len(d.leg.points)-1)))
	previous, current := geo.Point(d.leg.points[index-1]), geo.Point(d.leg.points[index])
	d.position = api.Position{Lat: current.Lat, Lng: current.Lng, Heading: new(geo.CalculateBearing(previous, current))}
}

func (d *driver) finishLeg(ctx context.Context, currentTick tick, job api.Job) (err error) {
	switch {
	case job.Status == api.JobStatusAccepted && job.Type == api.JobTypeRide:
		_, err = d.MarkArrivedWithResponse(ctx, job.ID)
	case job.Status == api.JobStatusAccepted:
		_, err = d.PickUpDeliveryWithResponse(ctx, job.ID, api.PickupRequest{})
	case job.Status == api.JobStatusArrived:
		_, err = d.StartRideWithResponse(ctx, job.ID)
	case job.Active:
		err = d.completeJob(ctx, currentTick, job)
	}
	return err
}

func (d *driver) completeJob(ctx context.Context, currentTick tick, job api.Job) error {
	request := api.CompletionRequest{Lat: &job.DropLat, Lng: &job.DropLng}
	if customerUser := findUser(currentTick.users, *job.CustomerID); customerUser != nil {
		request.DropCode = readDropCode(ctx, customerUser.Account, job.ID)
	} else {
		request.DropCode = currentTick.customers.findDropCode(ctx, job.ID)
	}
	if job.Type != api.JobTypeRide && request.DropCode == nil {
		// The code becomes readable when the customer's app next sends a request.
		return nil
	}
	completed, err := d.CompleteJobWithResponse(ctx, job.ID, request)
	if err != nil {
		return err
	}
	return rateParties(ctx, d.Account, *completed.JSON200)
}
