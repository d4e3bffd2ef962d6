package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"vaiven/api"
)

func TestAcceptance04_RideWithoutDriverWithin5KmBecomesNoDriver(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(5010)
	customer := server.createAccount("Ana Pereira")

	ride := customer.createJob(buildRideRequest())

	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
	assert.Equal(t, "No drivers nearby, try again", customer.getInbox().Items[0].Body)
}

func TestDispatch_OffersToNearestDriverOnly(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	farDriver, nearDriver := server.createOnlineDriver(4995), server.createOnlineDriver(4990)

	ride := server.createAccount("Ana Pereira").createJob(buildRideRequest())

	assert.Equal(t, ride.ID, nearDriver.getPendingOffer().JobID)
	assert.Empty(t, farDriver.listOffers())
}

func TestDispatch_RequiresMatchingServiceClass(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(100)
	server.createOnlinePartner(100)
	customer := server.createAccount("Ana Pereira")
	request := buildRideRequest()
	request.RideClass = new(api.RideClassComfort)

	ride := customer.createJob(request)

	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
}

func TestDispatch_OffersDeliveriesToPartners(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(100)
	partner := server.createOnlinePartner(3000)

	parcel := server.createAccount("Ana Pereira").createJob(buildParcelRequest())

	assert.Equal(t, parcel.ID, partner.getPendingOffer().JobID)
}

func TestDispatch_NeverOffersOwnJob(t *testing.T) {
	t.Parallel()
	driver := createTestServer(t).createOnlineDriver(100)

	ride := driver.createJob(buildRideRequest())

	assert.Equal(t, api.JobStatusNoDriver, driver.getJob(ride.ID).Status)
}

func TestDispatch_SkipsDriverWithoutPositionFor61Seconds(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	staleDriver := server.createOnlineDriver(100)
	server.advanceClock(time.Second)
	recentDriver := server.createOnlineDriver(3000)
	server.advanceClock(60 * time.Second)

	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	assert.Empty(t, staleDriver.listOffers())
	assert.Len(t, recentDriver.listOffers(), 1)
}

func TestDispatch_SkipsDriverWithActiveJob(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createAcceptedRide()
	customer := server.createAccount("Bruno Díaz")

	ride := customer.createJob(buildRideRequest())

	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
}

func TestDispatch_SkipsVehicleWhoseDocumentExpiredWhileOnline(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.clock.Set(time.Date(2030, time.June, 3, 23, 59, 50, 0, server.config.TimeZone))
	driver := server.createDriverWithDocument(testStartTime)
	requireSuccess(t, driver.goOnline(api.DriverKindDriver, pickupPoint))
	customer := server.createAccount("Ana Pereira")
	server.advanceClock(10 * time.Second)

	ride := customer.createJob(buildRideRequest())

	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
}

func TestDispatch_OffersToNextDriverAfterDecline(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstDriver, secondDriver := server.createOnlineDriver(100), server.createOnlineDriver(900)
	ride := server.createAccount("Ana Pereira").createJob(buildRideRequest())

	firstDriver.declinePendingOffer()

	assert.Equal(t, ride.ID, secondDriver.getPendingOffer().JobID)
}

func TestDispatch_OffersToNextDriverAfter20Seconds(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	firstDriver, secondDriver := server.createOnlineDriver(100), server.createOnlineDriver(900)
	ride := server.createAccount("Ana Pereira").createJob(buildRideRequest())

	server.advanceClock(19 * time.Second)
	assert.Equal(t, 1000, firstDriver.getPendingOffer().ExpiresInMs)
	server.advanceClock(time.Second)

	assert.Equal(t, ride.ID, secondDriver.getPendingOffer().JobID)
}

func TestDispatch_EnqueuesOfferDeadline(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(100)

	server.createAccount("Ana Pereira").createJob(buildRideRequest())

	assert.Equal(t, 1, server.countRows("river_job WHERE kind = 'job_deadline' AND scheduled_at = $1", testStartTime.Add(20*time.Second)))
}

// createOnlineDrivers returns driverCount drivers, nearest first.
func (s *testServer) createOnlineDrivers(driverCount int) []*account {
	drivers := make([]*account, driverCount)
	for index := range drivers {
		drivers[index] = s.createOnlineDriver(float64(index) * 300)
	}
	return drivers
}

func TestDispatch_EndsAfterFiveOffers(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(6)
	customer := server.createAccount("Ana Pereira")
	ride := customer.createJob(buildRideRequest())

	for _, driver := range drivers[:5] {
		driver.declinePendingOffer()
	}

	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
}

func TestDispatch_MakesFiveNewOffersAfterWithdrawal(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	drivers := server.createOnlineDrivers(7)
	ride := server.createAcceptedJob(buildRideRequest(), drivers[0])

	requireSuccess(t, ride.requestWithdrawal(api.WithdrawalRequest{}))
	for _, driver := range drivers[1:6] {
		driver.declinePendingOffer()
	}

	assert.Equal(t, api.JobStatusNoDriver, ride.customer.getJob(ride.ID).Status)
}

func TestDispatch_WaitsForDriverWithAnotherOffer(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	driver := server.createOnlineDriver(100)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())
	waitingRide := server.createAccount("Bruno Díaz").createJob(buildRideRequest())

	driver.declinePendingOffer()
	server.advanceClock(time.Second)

	assert.Equal(t, waitingRide.ID, driver.getPendingOffer().JobID)
}

func TestDispatch_WaitsAtMost100Seconds(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	server.createOnlineDriver(100)
	server.createAccount("Ana Pereira").createJob(buildRideRequest())
	// The driver stays eligible and keeps the first offer, as under a continuous series of offers.
	server.executeSQL("UPDATE jobs SET deadline_at = deadline_at + interval '1 hour'")
	server.executeSQL("UPDATE driver_positions SET reported_at = reported_at + interval '1 hour'")
	customer := server.createAccount("Bruno Díaz")
	ride := customer.createJob(buildRideRequest())

	server.advanceClock(99 * time.Second)
	assert.Equal(t, api.JobStatusRequested, customer.getJob(ride.ID).Status)
	server.advanceClock(time.Second)

	assert.Equal(t, api.JobStatusNoDriver, customer.getJob(ride.ID).Status)
}
