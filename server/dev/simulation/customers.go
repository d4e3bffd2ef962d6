package simulation

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/dev/account"
)

// purpose is the reason for which a simulated customer requested a job.
type purpose int

const (
	purposeNone purpose = iota
	// purposeOfferToDriver gives one online driver an offer; the other drivers decline it.
	purposeOfferToDriver
	// purposeOrderToRestaurant gives a user's open restaurant an order.
	purposeOrderToRestaurant
	// purposeBackground keeps a fleet driver on a job.
	purposeBackground
)

// demand identifies one stream of simulated jobs. profileID is zero for purposeBackground.
type demand struct {
	purpose   purpose
	profileID uuid.UUID
}

// customer is a simulated customer with at most one job.
type customer struct {
	*account.Account
	demand demand
	jobID  uuid.UUID
}

type customerPool struct {
	customers []*customer
	// waitByDemand is how long each demand has been without a job.
	waitByDemand map[demand]time.Duration
	requestCount int
}

func newCustomerPool() *customerPool {
	return &customerPool{waitByDemand: map[demand]time.Duration{}}
}

// FindSimulatedDropCode returns the drop-off code of a simulated customer's delivery, or nil.
func (s *Simulation) FindSimulatedDropCode(ctx context.Context, jobID uuid.UUID) *string {
	signedIn := s.actors.Load()
	if signedIn == nil {
		return nil
	}
	return signedIn.customers.findDropCode(ctx, jobID)
}

func (p *customerPool) findDropCode(ctx context.Context, jobID uuid.UUID) *string {
	for _, candidate := range p.customers {
		if dropCode := readDropCode(ctx, candidate.Account, jobID); dropCode != nil {
			return dropCode
		}
	}
	return nil
}

func (p *customerPool) findDemand(jobID uuid.UUID) demand {
	for _, candidate := range p.customers {
		if candidate.jobID == jobID {
			return candidate.demand
		}
	}
	return demand{}
}

func (p *customerPool) hasJob(target demand) bool {
	return slices.ContainsFunc(p.customers, func(candidate *customer) bool { return candidate.demand == target })
}

// findIdleCustomer rotates through the customers. It returns nil if each has a job.
func (p *customerPool) findIdleCustomer() *customer {
	for offset := range p.customers {
		if candidate := p.customers[(p.requestCount+offset)%len(p.customers)]; candidate.demand.purpose == purposeNone {
			return candidate
		}
	}
	return nil
}

func (p *customerPool) runStep(ctx context.Context, currentTick tick) error {
	var errs []error
	for _, simulatedCustomer := range p.customers {
		errs = append(errs, simulatedCustomer.followJob(ctx))
	}
	if !currentTick.Enabled {
		return errors.Join(errs...)
	}
	for _, candidate := range currentTick.users {
		if candidate.isActive {
			errs = append(errs, p.serveDriver(ctx, candidate.Account), p.serveRestaurant(ctx, candidate.Account))
		}
	}
	return errors.Join(append(errs, p.serveBackground(ctx, currentTick.GetCenter()))...)
}

func (c *customer) createJob(ctx context.Context, target demand, request api.JobRequest) error {
	created, err := c.CreateJobWithResponse(ctx, request)
	if err != nil {
		return err
	}
	c.demand, c.jobID = target, created.JSON201.ID
	return nil
}

// followJob answers chat messages, and rates the other parties when the job ends.
func (c *customer) followJob(ctx context.Context) error {
	if c.demand.purpose == purposeNone {
		return nil
	}
	job, err := c.GetJobWithResponse(ctx, c.jobID)
	if err != nil {
		return err
	}
	if job.JSON200.Active {
		return replyToMessages(ctx, c.Account, *job.JSON200, "Thanks! I'm waiting by the door.")
	}
	c.demand = demand{}
	return rateParties(ctx, c.Account, *job.JSON200)
}

// resumeJob follows a job that was active when the server last stopped.
func (c *customer) resumeJob(ctx context.Context) error {
	jobs, err := c.ListJobsWithResponse(ctx, &api.ListJobsParams{Status: new(api.JobFilterActive)})
	if err == nil && len(jobs.JSON200.Items) > 0 {
		c.demand, c.jobID = demand{purpose: purposeBackground}, jobs.JSON200.Items[0].ID
	}
	return err
}
