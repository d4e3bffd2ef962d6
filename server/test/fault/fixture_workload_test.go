package fault

import (
	"context"
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"

	"vaiven/api"
)

const (
	concurrentJobCount = 16
	// driverCountPerKind is low enough that some jobs wait for a driver.
	driverCountPerKind  = 9
	jobCountPerCustomer = 8
	// jobTimeout covers the wait for a driver and five expired offers.
	jobTimeout = 2 * waitTimeout
	// offerQueueSize holds every offer of a job that is dispatched twice.
	offerQueueSize = 10
)

// workload runs the planned jobs on a cluster and injects the process and database faults.
type workload struct {
	*cluster
	plans         []jobPlan
	offersByLabel map[string]chan receivedOffer
	restaurant    restaurant
	fleet         fleet
	drivers       []*account
	// activeJobSamples holds the active jobs as each fault left them.
	activeJobSamples []storedJob
}

func createWorkload(t *testing.T, c *cluster) *workload {
	t.Helper()
	w := &workload{cluster: c, offersByLabel: map[string]chan receivedOffer{}, restaurant: c.createRestaurant(t), fleet: c.createFleet(t)}
	for index := range *jobCount {
		plan := generatePlan(index)
		w.plans = append(w.plans, plan)
		w.offersByLabel[plan.label] = make(chan receivedOffer, offerQueueSize)
	}
	for range driverCountPerKind {
		w.startDriver(t, api.DriverKindDriver)
		w.startDriver(t, api.DriverKindPartner)
	}
	w.restaurant.owner.openFaultySocket(t.Context())
	return w
}

// startDriver passes each offer to its job, even while the driver holds another job.
func (w *workload) startDriver(t *testing.T, kind api.DriverKind) {
	t.Helper()
	driver := w.fleet.addOnlineDriver(t, kind)
	w.drivers = append(w.drivers, driver)
	w.devices.Go(func() {
		err := driver.watchOffers(t.Context(), func(offer api.Offer) {
			w.offersByLabel[offer.DropText] <- receivedOffer{Offer: offer, driver: driver}
		})
		assert.ErrorIs(t, err, context.Canceled)
	})
}

// runJobs returns when every job has reached a final status, or at the first error.
func (w *workload) runJobs(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	plans, faultIndexes := make(chan jobPlan), make(chan int)
	group.Go(func() error { return w.scheduleWork(ctx, plans, faultIndexes) })
	group.Go(func() error { return w.injectFaults(ctx, faultIndexes) })
	for range concurrentJobCount {
		group.Go(func() (err error) {
			for isDone := false; err == nil && !isDone; {
				isDone, err = w.runCustomer(ctx, plans)
			}
			return err
		})
	}
	return group.Wait()
}

// scheduleWork spreads the faults evenly over the jobs, so that each occurs during active jobs at any machine speed.
func (w *workload) scheduleWork(ctx context.Context, plans chan<- jobPlan, faultIndexes chan<- int) error {
	defer close(plans)
	defer close(faultIndexes)
	// Each kill is paired with one termination of database connections.
	faultCount := *killCount * 2
	faultIndex := 0
	for planIndex, plan := range w.plans {
		for ; faultIndex < planIndex*(faultCount+1)/len(w.plans); faultIndex++ {
			if err := sendValue(ctx, faultIndexes, faultIndex); err != nil {
				return err
			}
		}
		if err := sendValue(ctx, plans, plan); err != nil {
			return err
		}
	}
	return nil
}

func sendValue[Value any](ctx context.Context, channel chan<- Value, value Value) error {
	select {
	case channel <- value:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

// injectFaults alternates between terminating connections and killing the replicas in turn.
func (w *workload) injectFaults(ctx context.Context, faultIndexes <-chan int) error {
	random := rand.New(rand.NewPCG(*seed, 0))
	for index := range faultIndexes {
		var err error
		if index%2 == 0 {
			err = w.terminateConnections(ctx, 1+random.IntN(2))
		} else {
			err = w.killAndRestart(w.replicas[index/2%len(w.replicas)])
		}
		if err != nil {
			return fmt.Errorf("inject fault %d: %w", index, err)
		}
		activeJobs, err := queryRows[storedJob](ctx, w.database, selectJobs+" WHERE active")
		if err != nil {
			return fmt.Errorf("sample active jobs: %w", err)
		}
		w.activeJobSamples = append(w.activeJobSamples, activeJobs...)
	}
	return nil
}

func (w *workload) killAndRestart(target *replica) error {
	if err := target.killProcess(); err != nil {
		return err
	}
	w.recorder.incrementCounter(counterKills)
	return target.startProcess()
}

// runCustomer signs a new customer in and runs up to jobCountPerCustomer plans in sequence.
func (w *workload) runCustomer(ctx context.Context, plans <-chan jobPlan) (isDone bool, err error) {
	ctx, closeSocket := context.WithCancel(ctx)
	defer closeSocket()
	customer := w.newAccount()
	if err := customer.signIn(ctx); err != nil {
		return false, err
	}
	customer.openFaultySocket(ctx)
	for range jobCountPerCustomer {
		plan, isOpen := <-plans
		if !isOpen {
			return true, nil
		}
		if err := w.runJob(ctx, customer, plan); err != nil {
			return false, fmt.Errorf("run plan %+v: %w", plan, err)
		}
	}
	return false, nil
}

func (w *workload) runJob(ctx context.Context, customer *account, plan jobPlan) error {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	run := jobRun{plan: plan, recorder: w.recorder, customer: customer, restaurant: w.restaurant, offers: w.offersByLabel[plan.label]}
	return run.runToFinalStatus(ctx)
}
