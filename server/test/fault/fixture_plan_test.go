package fault

import (
	"fmt"
	"math/rand/v2"
	"time"

	"vaiven/api"
	"vaiven/internal/geo"
)

// scenario is what happens at a job's first offer. The driver accepts every later offer.
type scenario int

const (
	scenarioAccept scenario = iota
	scenarioDecline
	scenarioWithdraw
	scenarioRaceCancellation
	scenarioRaceExpiry
)

const (
	// Each cycle of planCycleLength jobs starts with one expiry race per job type. They are rare and
	// early because each takes the offer's 20 s.
	planCycleLength = 150
	maxRaceOffset   = 50 * time.Millisecond
)

var (
	jobTypes          = []api.JobType{api.JobTypeRide, api.JobTypeParcel, api.JobTypeFood}
	weightedScenarios = []scenario{scenarioAccept, scenarioAccept, scenarioAccept, scenarioDecline, scenarioWithdraw, scenarioRaceCancellation}
	requestFaults     = []requestFault{requestFaultNone, requestFaultDuplicate, requestFaultAbort}
)

// jobPlan holds every random choice of one job. It depends only on the seed and the job's index.
type jobPlan struct {
	// label is unique, and is sent as the drop-off address.
	label        string
	jobType      api.JobType
	scenario     scenario
	requestFault requestFault
	distanceM    float64
	// finalDistanceM is often far enough below distanceM to change the fare.
	finalDistanceM float64
	// raceOffset is the time from the cancellation or the expiry to the racing acceptance. It can be negative.
	raceOffset time.Duration
}

func generatePlan(index int) jobPlan {
	random := rand.New(rand.NewPCG(*seed, uint64(index)))
	plan := jobPlan{
		label:        fmt.Sprintf("Job %d", index),
		jobType:      jobTypes[index%len(jobTypes)],
		scenario:     weightedScenarios[random.IntN(len(weightedScenarios))],
		requestFault: requestFaults[random.IntN(len(requestFaults))],
		distanceM:    1000 + 8000*random.Float64(),
		raceOffset:   time.Duration(random.Int64N(int64(2*maxRaceOffset))) - maxRaceOffset,
	}
	plan.finalDistanceM = plan.distanceM * (1 - random.Float64()/2)
	if index%planCycleLength < len(jobTypes) {
		plan.scenario = scenarioRaceExpiry
	}
	return plan
}

// buildJobRequest reads seller only for a food order.
func (p jobPlan) buildJobRequest(seller restaurant) api.JobRequest {
	drop := geo.OffsetPoint(pickupPoint, 0, p.distanceM)
	body := api.JobRequest{Type: p.jobType, DropText: p.label, DropLat: drop.Lat, DropLng: drop.Lng}
	if p.jobType != api.JobTypeFood {
		body.PickupText, body.PickupLat, body.PickupLng = new("Plaza Independencia"), &pickupPoint.Lat, &pickupPoint.Lng
	}
	switch p.jobType {
	case api.JobTypeRide:
		body.RideClass = new(api.RideClassEconomy)
	case api.JobTypeParcel:
		body.Parcel = &api.ParcelInput{ItemType: api.ItemTypePackage, Size: api.ParcelSizeM, RecipientName: "Rosa", RecipientPhone: "+12025550199"}
	case api.JobTypeFood:
		body.Food = &api.FoodInput{RestaurantID: seller.id, Lines: []api.OrderLineInput{{MenuItemID: seller.menuItemID, Qty: 2}}}
	}
	return body
}

func buildRideCreation() request {
	return buildPost("/jobs", jobPlan{label: "Ride", jobType: api.JobTypeRide, distanceM: 5000}.buildJobRequest(restaurant{}))
}
