package job

import (
	"cmp"
	"time"

	"vaiven/api"
	"vaiven/internal/clock"
	"vaiven/internal/db"
)

// viewerAccess is a viewer's relation to one job.
type viewerAccess struct {
	role api.Role
	// isParty is false for a fleet operator and for a driver who has just withdrawn. They see no
	// customer, note, phone or position, and have no actions.
	isParty bool
}

// resolveAccess returns false if viewer names no role and the account is unrelated to the job.
func resolveAccess(row db.ListJobDetailsRow, viewer Viewer) (viewerAccess, bool) {
	job := record{Job: row.Job, restaurantOwnerID: row.RestaurantOwnerID}
	for _, party := range job.listParties() {
		if party.ProfileID == viewer.ProfileID && (viewer.Role == "" || viewer.Role == party.Role) {
			return viewerAccess{role: party.Role, isParty: true}, true
		}
	}
	if viewer.Role != "" {
		return viewerAccess{role: viewer.Role}, true
	}
	return viewerAccess{role: api.RoleFleet}, row.FleetOwnerID != nil && *row.FleetOwnerID == viewer.ProfileID
}

// buildBaseView returns the columns of job that every viewer sees.
func buildBaseView(job db.Job) api.Job {
	return api.Job{
		ID:              job.ID,
		Reference:       job.Reference,
		Type:            job.Type,
		Status:          job.Status,
		Active:          job.Active,
		DriverID:        job.DriverID,
		PickupText:      job.PickupText,
		PickupLat:       job.PickupLat,
		PickupLng:       job.PickupLng,
		DropText:        job.DropText,
		DropLat:         job.DropLat,
		DropLng:         job.DropLng,
		RideClass:       job.RideClass,
		DistanceM:       job.DistanceM,
		DurationS:       job.DurationS,
		FinalDistanceM:  job.FinalDistanceM,
		FareEstimate:    job.FareEstimate,
		FareFinal:       job.FareFinal,
		CancellationFee: job.CancellationFee,
		CancelCause:     job.CancelCause,
		CreatedAt:       job.CreatedAt,
		UpdatedAt:       job.UpdatedAt,
		CompletedAt:     job.CompletedAt,
	}
}

func buildView(row db.ListJobDetailsRow, related relatedRows, access viewerAccess, now time.Time) api.Job {
	job := row.Job
	view := buildBaseView(job)
	view.ViewerRole = access.role
	view.Events = append([]api.JobEvent{}, related.events[job.ID]...)
	view.Ratings = append([]api.Rating{}, related.ratings[job.ID]...)
	view.AllowedActions = []api.JobAction{}

	fare := *cmp.Or(job.FareFinal, &job.FareEstimate)
	view.Total = row.Subtotal + fare
	if !job.Active && job.Status != api.JobStatusCompleted {
		view.Total = job.CancellationFee
	}
	if job.DriverID != nil {
		driver := related.profiles[*job.DriverID]
		rating := SummarizeRatings(driver.DriverRatingSum, driver.DriverRatingCount)
		view.Driver = &api.JobParty{Name: driver.Name, Rating: rating, TripCount: &driver.CompletedJobCount}
	}
	if job.VehiclePlate != "" {
		view.Vehicle = &api.JobVehicle{Plate: job.VehiclePlate, Make: job.VehicleMake, Model: job.VehicleModel, RideClass: api.RideClass(job.VehicleClass)}
	}
	if job.Type == api.JobTypeParcel {
		view.Parcel = &api.ParcelDetail{ItemType: api.ItemType(row.ItemType), Size: api.ParcelSize(row.ParcelSize)}
	}
	if job.Type == api.JobTypeFood {
		view.Food = buildFoodOrder(row, related.lines[job.ID], fare, now)
	}

	if access.isParty {
		addPartyFields(&view, row, related)
		if job.Active {
			addActiveJobFields(&view, row, related, now)
		}
		view.AllowedActions = listAllowedActions(view, row)
	}
	return view
}

func buildFoodOrder(row db.ListJobDetailsRow, lines []api.OrderLine, deliveryFee int64, now time.Time) *api.FoodOrder {
	order := &api.FoodOrder{
		RestaurantID:       *row.Job.RestaurantID,
		RestaurantName:     row.RestaurantName,
		RestaurantImageURL: row.RestaurantImageURL,
		RestaurantStatus:   api.RestaurantStatus(row.RestaurantStatus),
		Lines:              lines,
		Subtotal:           row.Subtotal,
		DeliveryFee:        deliveryFee,
		Total:              row.Subtotal + deliveryFee,
	}
	if row.Job.Status == api.JobStatusPlaced {
		order.AcceptWithinMs = new(clock.CountMilliseconds(now, *row.Job.DeadlineAt))
	}
	return order
}

// addPartyFields adds what only the job's parties see.
func addPartyFields(view *api.Job, row db.ListJobDetailsRow, related relatedRows) {
	job := row.Job
	view.CustomerID, view.CancelReason = job.CustomerID, job.CancelReason
	if job.CustomerID != nil {
		customer := related.profiles[*job.CustomerID]
		view.Customer = &api.JobParty{Name: customer.Name, Rating: SummarizeRatings(customer.CustomerRatingSum, customer.CustomerRatingCount)}
	}
	if view.Parcel != nil {
		view.Parcel.RecipientName, view.Parcel.Note, view.Parcel.PickupPhotoURL = row.RecipientName, row.ParcelNote, job.PickupPhotoURL
		// The customer supplied the phone, and needs it to send the parcel again.
		if job.Active || view.ViewerRole == api.RoleCustomer {
			view.Parcel.RecipientPhone = row.RecipientPhone
		}
	}
	if view.Food != nil {
		view.Food.Note, view.Food.PickupPhotoURL = row.OrderNote, job.PickupPhotoURL
	}
	if view.ViewerRole != api.RoleRestaurant {
		view.UnreadMessageCount = row.UnreadMessageCount
	}
}

// addActiveJobFields adds what the parties see only while the job is active.
func addActiveJobFields(view *api.Job, row db.ListJobDetailsRow, related relatedRows, now time.Time) {
	job := row.Job
	view.PendingCancellationFee = calculateCancellationFee(job, view.ViewerRole)
	view.NoShowInMs = calculateNoShowWaitMs(job, now)
	view.Customer.Phone = related.profiles[*job.CustomerID].Phone
	if view.Driver != nil {
		view.Driver.Phone = related.profiles[*job.DriverID].Phone
	}
	if row.ReportedAt != nil {
		view.DriverPosition = &api.DriverPosition{
			JobID: job.ID, Lat: *row.Lat, Lng: *row.Lng, Heading: row.Heading, AgeMs: clock.CountMilliseconds(*row.ReportedAt, now),
		}
	}
	if job.DropCode != nil {
		view.RemainingDropCodeAttemptCount = new(maxDropCodeAttemptCount - row.FailedAttemptCount)
	}
	if view.ViewerRole == api.RoleCustomer {
		view.DropCode = job.DropCode
	}
}
