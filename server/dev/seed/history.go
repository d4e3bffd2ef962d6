package seed

import (
	"context"
	"crypto/sha256"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/config"
	"vaiven/internal/db"
)

const (
	historyDayCount  = 30
	firstWorkingHour = 7
	// testCustomerTripShare is the fraction of trips that the customer's test login requested.
	testCustomerTripShare = 0.04
)

// tripProbabilityByWeekday is the probability that a driver has a trip in a working hour, from Sunday on.
var tripProbabilityByWeekday = [7]float64{0.4, 0.25, 0.3, 0.28, 0.36, 0.48, 0.56}

// trip is a completed job of the past.
type trip struct {
	id           uuid.UUID
	jobType      api.JobType
	customer     Person
	driver       fleetMember
	restaurant   Restaurant
	dishes       []dish
	pickup, drop Address
	createdAt    time.Time
	stars        int
}

// extendHistory stores the trips of the last historyDayCount days that are not stored yet.
// The API cannot create past jobs, so they are written with SQL.
func extendHistory(ctx context.Context, store *db.Store, serverConfig config.Config, now time.Time) error {
	// A trip ends within two hours of the start of the hour in which it was requested.
	lastHour := now.Add(-2 * time.Hour).Truncate(time.Hour)
	var trips []trip
	for hour := lastHour.AddDate(0, 0, -historyDayCount); !hour.After(lastHour); hour = hour.Add(time.Hour) {
		for _, driver := range fleetMembers {
			if generatedTrip, exists := generateTrip(driver, hour); exists {
				trips = append(trips, generatedTrip)
			}
		}
	}
	return storeMissingTrips(ctx, store, serverConfig, trips)
}

// generateTrip returns the same result for the same driver and hour, so a restart adds no duplicate.
func generateTrip(driver fleetMember, hour time.Time) (trip, bool) {
	key := []byte(driver.Phone + hour.UTC().Format(time.RFC3339))
	random := rand.New(rand.NewChaCha8(sha256.Sum256(key)))
	if driver.isSuspended || hour.Hour() < firstWorkingHour || random.Float64() > tripProbabilityByWeekday[hour.Weekday()] {
		return trip{}, false
	}

	addressIndexes := random.Perm(len(tripAddresses))
	result := trip{
		id:        uuid.NewSHA1(uuid.Nil, key),
		jobType:   api.JobTypeRide,
		customer:  selectElement(random, Customers),
		driver:    driver,
		pickup:    tripAddresses[addressIndexes[0]],
		drop:      tripAddresses[addressIndexes[1]],
		createdAt: hour.Add(time.Duration(random.IntN(30*60)) * time.Second),
		stars:     selectElement(random, []int{4, 5, 5, 5, 5, 5}),
	}
	if random.Float64() < testCustomerTripShare {
		result.customer = testCustomer
	}
	if driver.vehicle.class == api.RideClassBike {
		result.jobType = selectElement(random, []api.JobType{api.JobTypeParcel, api.JobTypeFood, api.JobTypeFood, api.JobTypeFood})
	}
	if result.jobType == api.JobTypeFood {
		// The test login's restaurant is first, and gets about half of the orders.
		result.restaurant = selectElement(random, []Restaurant{Restaurants[0], selectElement(random, Restaurants)})
		result.pickup = result.restaurant.Address
		for _, menuCategory := range result.restaurant.menu[:1+random.IntN(len(result.restaurant.menu))] {
			result.dishes = append(result.dishes, selectElement(random, menuCategory.dishes))
		}
	}
	return result, true
}

func selectElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}
