package fault

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"vaiven/api"
	"vaiven/internal/geo"
)

// receivedOffer is an offer and the driver whose device fetched it.
type receivedOffer struct {
	api.Offer
	driver *account
}

// jobRun sends the requests of every party of one job. Any rejection that its plan does not explain is an error.
type jobRun struct {
	plan       jobPlan
	recorder   *recorder
	customer   *account
	restaurant restaurant
	offers     <-chan receivedOffer
	// job is the response to the creation.
	job api.Job
}

// step is one state-changing request, and the kind of write that its success acknowledges.
type step struct {
	actor     *account
	path      string
	body      any
	writeKind string
}

var emptyBody = struct{}{}

// runToFinalStatus returns once a response has shown the job in a final status.
func (r *jobRun) runToFinalStatus(ctx context.Context) error {
	err := r.createJob(ctx)
	for isFinal := false; err == nil && !isFinal; {
		select {
		case offer := <-r.offers:
			isFinal, err = r.respondToOffer(ctx, offer)
			// Any offer can expire while a fault delays the driver's request.
			err = ignoreErrorCode(err, "offer_expired")
			r.plan.scenario = scenarioAccept
		case <-time.After(pollInterval):
			var current api.Job
			err = r.customer.sendRequest(ctx, buildGet(r.buildJobPath("")), &current)
			isFinal = !current.Active
		}
	}
	return err
}

func (r *jobRun) createJob(ctx context.Context) error {
	if err := r.postRequest(ctx, r.customer, "/jobs", r.plan.buildJobRequest(r.restaurant), &r.job); err != nil {
		return err
	}
	r.recordWrite(r.customer, string(r.job.Events[0].Status))
	if r.job.Type != api.JobTypeFood {
		return nil
	}
	return r.performSteps(ctx, step{r.restaurant.owner, fmt.Sprintf("/orders/%s/accept", r.job.ID), emptyBody, "requested"})
}

func (r *jobRun) respondToOffer(ctx context.Context, offer receivedOffer) (isFinal bool, err error) {
	acceptance := step{offer.driver, fmt.Sprintf("/offers/%s/accept", offer.ID), emptyBody, "accepted"}
	switch r.plan.scenario {
	case scenarioDecline:
		return false, r.performSteps(ctx, step{offer.driver, fmt.Sprintf("/offers/%s/decline", offer.ID), emptyBody, "declined"})
	case scenarioWithdraw:
		return false, r.performSteps(ctx, acceptance, step{offer.driver, r.buildJobPath("/withdraw"), emptyBody, "requested"})
	case scenarioRaceCancellation:
		return true, r.raceCancellation(ctx, acceptance)
	case scenarioRaceExpiry:
		err = r.raceExpiry(ctx, acceptance, time.Duration(offer.ExpiresInMs)*time.Millisecond)
	case scenarioAccept:
		err = r.performSteps(ctx, acceptance)
	}
	if err != nil {
		return false, err
	}
	return true, r.finishJob(ctx, offer.driver)
}

// raceCancellation expects the cancellation to succeed in either order.
func (r *jobRun) raceCancellation(ctx context.Context, acceptance step) error {
	r.recorder.incrementCounter(counterCancellationRaces)
	var race errgroup.Group
	race.Go(func() error {
		return ignoreErrorCode(r.performStepAfter(ctx, r.plan.raceOffset, acceptance), "offer_expired")
	})
	race.Go(func() error {
		return r.performStepAfter(ctx, -r.plan.raceOffset, step{r.customer, r.buildJobPath("/cancel"), emptyBody, "cancelled"})
	})
	return race.Wait()
}

func (r *jobRun) raceExpiry(ctx context.Context, acceptance step, timeToExpiry time.Duration) error {
	r.recorder.incrementCounter(counterExpiryRaces)
	return r.performStepAfter(ctx, timeToExpiry+r.plan.raceOffset, acceptance)
}

// finishJob takes an accepted job to its completion and its rating.
func (r *jobRun) finishJob(ctx context.Context, driver *account) error {
	steps := []step{{r.customer, r.buildJobPath("/messages"), api.MessageInput{Text: "Blue door"}, "message"}}
	pickup := step{driver, r.buildJobPath("/pick-up"), emptyBody, "picked_up"}
	switch r.job.Type {
	case api.JobTypeRide:
		steps = append(steps, step{driver, r.buildJobPath("/arrive"), emptyBody, "arrived"}, step{driver, r.buildJobPath("/start"), emptyBody, "in_progress"})
	case api.JobTypeParcel:
		steps = append(steps, pickup)
	case api.JobTypeFood:
		steps = append(steps, step{r.restaurant.owner, fmt.Sprintf("/orders/%s/ready", r.job.ID), emptyBody, "ready"}, pickup)
	}
	if err := r.performSteps(ctx, steps...); err != nil {
		return err
	}
	if r.job.Type == api.JobTypeParcel {
		if err := r.enterWrongDropCode(ctx, driver); err != nil {
			return err
		}
	}
	if err := r.completeJob(ctx, driver); err != nil {
		return err
	}
	return r.performSteps(ctx, step{r.customer, r.buildJobPath("/ratings"), api.Rating{Target: api.RatingTargetDriver, Stars: 5}, "rating"})
}

// enterWrongDropCode sends the one request whose rejection acknowledges a write.
func (r *jobRun) enterWrongDropCode(ctx context.Context, partner *account) error {
	wrongCode := "0000"
	if *r.job.DropCode == wrongCode {
		wrongCode = "1111"
	}
	err := r.postRequest(ctx, partner, r.buildJobPath("/complete"), api.CompletionRequest{DropCode: &wrongCode}, nil)
	if err == nil {
		return errors.New("completion succeeded with a wrong drop-off code")
	}
	r.recordWrite(partner, "wrong_drop_code")
	return ignoreErrorCode(err, "wrong_drop_code")
}

func (r *jobRun) completeJob(ctx context.Context, driver *account) error {
	position := geo.OffsetPoint(pickupPoint, 0, r.plan.finalDistanceM)
	body := api.CompletionRequest{DropCode: r.job.DropCode, Lat: &position.Lat, Lng: &position.Lng}
	var completed api.Job
	if err := r.postRequest(ctx, driver, r.buildJobPath("/complete"), body, &completed); err != nil {
		return err
	}
	if completed.FareFinal == nil {
		return fmt.Errorf("completion response has status %s and no fareFinal", completed.Status)
	}
	r.recordWrite(driver, "completed")
	r.recorder.recordFare(r.job.ID, *completed.FareFinal)
	return nil
}

func (r *jobRun) performSteps(ctx context.Context, steps ...step) error {
	for _, next := range steps {
		if err := r.postRequest(ctx, next.actor, next.path, next.body, nil); err != nil {
			return err
		}
		r.recordWrite(next.actor, next.writeKind)
	}
	return nil
}

func (r *jobRun) performStepAfter(ctx context.Context, delay time.Duration, delayed step) error {
	if err := waitForDuration(ctx, delay); err != nil {
		return err
	}
	return r.performSteps(ctx, delayed)
}

func (r *jobRun) postRequest(ctx context.Context, actor *account, path string, body, result any) error {
	action := buildPost(path, body)
	action.fault = r.plan.requestFault
	return actor.sendRequest(ctx, action, result)
}

func (r *jobRun) recordWrite(actor *account, kind string) {
	r.recorder.recordWrite(write{JobID: r.job.ID, ActorID: actor.id, Kind: kind})
}

func (r *jobRun) buildJobPath(suffix string) string {
	return "/jobs/" + r.job.ID.String() + suffix
}
