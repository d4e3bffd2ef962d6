package simulation

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/internal/geo"
)

const (
	acceptanceDelay     = 4 * time.Second
	preparationDuration = 12 * time.Second
)

// restaurant is a simulated restaurant owner.
type restaurant struct {
	*account.Account
	seededAddress seed.Address
	// center is the simulation centre for which the restaurant was last positioned.
	center       geo.Point
	ageByOrderID map[uuid.UUID]time.Duration
}

func (r *restaurant) runStep(ctx context.Context, currentTick tick) error {
	if !currentTick.Enabled || r.Profile.RestaurantID == nil {
		return nil
	}
	if err := r.followCenter(ctx, currentTick.GetCenter()); err != nil {
		return err
	}
	// A user who is signed in as the owner handles the orders.
	if owner := findUser(currentTick.users, r.Profile.ID); owner != nil && owner.isActive {
		return nil
	}
	return r.handleOrders(ctx)
}

// followCenter keeps the restaurant's seeded distance and bearing from the centre.
func (r *restaurant) followCenter(ctx context.Context, center geo.Point) error {
	if center == r.center {
		return nil
	}
	seededPoint := r.seededAddress.GetPoint()
	point := geo.OffsetPoint(center, geo.CalculateBearing(seed.Center, seededPoint), geo.CalculateDistanceM(seed.Center, seededPoint))
	if _, err := r.UpdateRestaurantWithResponse(ctx, *r.Profile.RestaurantID, api.RestaurantUpdate{Lat: &point.Lat, Lng: &point.Lng}); err != nil {
		return err
	}
	r.center = center
	return nil
}

func (r *restaurant) handleOrders(ctx context.Context) error {
	orders, err := r.ListJobsWithResponse(ctx, &api.ListJobsParams{Status: new(api.JobFilterActive), Role: new(api.RoleRestaurant)})
	if err != nil {
		return err
	}
	previousAges := r.ageByOrderID
	r.ageByOrderID = map[uuid.UUID]time.Duration{}
	for _, order := range orders.JSON200.Items {
		age := previousAges[order.ID] + tickInterval
		r.ageByOrderID[order.ID] = age
		switch {
		case slices.Contains(order.AllowedActions, api.JobActionAcceptOrder) && age >= acceptanceDelay:
			_, err = r.AcceptOrderWithResponse(ctx, order.ID)
		case slices.Contains(order.AllowedActions, api.JobActionMarkReady) && age >= acceptanceDelay+preparationDuration:
			_, err = r.MarkOrderReadyWithResponse(ctx, order.ID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
