package test

import (
	"github.com/google/uuid"

	"vaiven/api"
)

// buildRideRequest returns an economy ride of 5 km, whose fare is 12200.
func buildRideRequest() api.JobRequest {
	drop := offsetFromPickup(5000)
	return api.JobRequest{
		Type:       api.JobTypeRide,
		RideClass:  new(api.RideClassEconomy),
		PickupText: new("Plaza Independencia"), PickupLat: new(pickupPoint.Lat), PickupLng: new(pickupPoint.Lng),
		DropText: "Avenida Millán 4015", DropLat: drop.Lat, DropLng: drop.Lng,
	}
}

// buildParcelRequest returns a medium parcel over 5 km, whose fare is 11000.
func buildParcelRequest() api.JobRequest {
	request := buildRideRequest()
	request.Type, request.RideClass = api.JobTypeParcel, nil
	request.Parcel = &api.ParcelInput{
		ItemType: api.ItemTypePackage, Size: api.ParcelSizeM,
		RecipientName: "Rosa Méndez", RecipientPhone: "+12025550199", Note: new("Ring twice"),
	}
	return request
}

func (a *account) requestJob(request api.JobRequest, editors ...api.RequestEditorFn) *api.CreateJobResponse {
	return must(a.CreateJobWithResponse(a.server.t.Context(), request, editors...))
}

func (a *account) createJob(request api.JobRequest) *api.Job {
	a.server.t.Helper()
	return requireSuccess(a.server.t, a.requestJob(request)).JSON201
}

func (a *account) getJob(jobID uuid.UUID) *api.Job {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.GetJobWithResponse(t.Context(), jobID))).JSON200
}

func (a *account) listJobs(params api.ListJobsParams) *api.JobList {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.ListJobsWithResponse(t.Context(), &params))).JSON200
}

func (a *account) cancelJob(jobID uuid.UUID) *api.CancelJobResponse {
	return must(a.CancelJobWithResponse(a.server.t.Context(), jobID, api.CancellationRequest{}))
}

// listPushTitles returns the titles of the pushes sent to the account, oldest first.
func (a *account) listPushTitles() []string {
	var titles []string
	for _, message := range a.server.pushSender.getMessages(a.ID) {
		titles = append(titles, message.Title)
	}
	return titles
}

// testJob is a job with its customer and its driver or partner. Job is the customer's view at creation.
type testJob struct {
	*api.Job
	customer, driver *account
}

// createAcceptedJob creates a job of a new customer and lets driver, who must be the nearest, accept it.
func (s *testServer) createAcceptedJob(request api.JobRequest, driver *account) testJob {
	s.t.Helper()
	customer := s.createAccount("Ana Pereira")
	job := customer.createJob(request)
	driver.acceptPendingOffer()
	return testJob{Job: job, customer: customer, driver: driver}
}

// createAcceptedRide creates a ride whose driver is 2 km from the pickup.
func (s *testServer) createAcceptedRide() testJob {
	s.t.Helper()
	return s.createAcceptedJob(buildRideRequest(), s.createOnlineDriver(2000))
}

func (s *testServer) createPickedUpParcel() testJob {
	s.t.Helper()
	parcel := s.createAcceptedJob(buildParcelRequest(), s.createOnlinePartner(2000))
	parcel.pickUp()
	return parcel
}

func (j testJob) markArrived() *api.Job {
	t := j.driver.server.t
	t.Helper()
	return requireSuccess(t, must(j.driver.MarkArrivedWithResponse(t.Context(), j.ID))).JSON200
}

// startRide moves an accepted ride to in_progress.
func (j testJob) startRide() *api.Job {
	t := j.driver.server.t
	t.Helper()
	j.markArrived()
	return requireSuccess(t, must(j.driver.StartRideWithResponse(t.Context(), j.ID))).JSON200
}

// finishRide moves an accepted ride to completed, at its estimated fare.
func (j testJob) finishRide() *api.Job {
	t := j.driver.server.t
	t.Helper()
	j.startRide()
	return requireSuccess(t, j.requestCompletion(api.CompletionRequest{})).JSON200
}

func (j testJob) pickUp() *api.Job {
	t := j.driver.server.t
	t.Helper()
	return requireSuccess(t, must(j.driver.PickUpDeliveryWithResponse(t.Context(), j.ID, api.PickupRequest{}))).JSON200
}

// finishDelivery moves an accepted delivery to completed, at its estimated fare.
func (j testJob) finishDelivery() *api.Job {
	t := j.driver.server.t
	t.Helper()
	j.pickUp()
	return requireSuccess(t, j.requestCompletion(api.CompletionRequest{DropCode: j.DropCode})).JSON200
}

func (j testJob) requestCompletion(request api.CompletionRequest, editors ...api.RequestEditorFn) *api.CompleteJobResponse {
	return must(j.driver.CompleteJobWithResponse(j.driver.server.t.Context(), j.ID, request, editors...))
}

func (j testJob) requestWithdrawal(request api.WithdrawalRequest) *api.WithdrawFromJobResponse {
	return must(j.driver.WithdrawFromJobWithResponse(j.driver.server.t.Context(), j.ID, request))
}

func listEventStatuses(job *api.Job) []api.JobStatus {
	var statuses []api.JobStatus
	for _, event := range job.Events {
		statuses = append(statuses, event.Status)
	}
	return statuses
}

func listJobIDs(jobs []api.Job) []uuid.UUID {
	var ids []uuid.UUID
	for _, job := range jobs {
		ids = append(ids, job.ID)
	}
	return ids
}
