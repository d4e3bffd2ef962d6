package simulation

import (
	"context"
	"time"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/internal/geo"
)

// requestDelay is how long a demand waits for its next job.
const requestDelay = 8 * time.Second

type requestBuilder func(requester *customer) (api.JobRequest, error)

// serveDemand requests a job once target has been without one for requestDelay.
func (p *customerPool) serveDemand(ctx context.Context, target demand, buildRequest requestBuilder) error {
	if p.hasJob(target) {
		return nil
	}
	p.waitByDemand[target] += tickInterval
	requester := p.findIdleCustomer()
	if p.waitByDemand[target] < requestDelay || requester == nil {
		return nil
	}
	delete(p.waitByDemand, target)
	p.requestCount++
	request, err := buildRequest(requester)
	if err != nil {
		return err
	}
	return requester.createJob(ctx, target, request)
}

// serveDriver requests jobs near a driver who is online and idle.
func (p *customerPool) serveDriver(ctx context.Context, driverAccount *account.Account) error {
	profile, err := findDriverProfile(ctx, driverAccount)
	if err != nil || profile == nil || !profile.Online || profile.ActiveJobID != nil || profile.LastLat == nil {
		return err
	}
	position := geo.Point{Lat: *profile.LastLat, Lng: *profile.LastLng}
	return p.serveDemand(ctx, demand{purposeOfferToDriver, profile.ProfileID}, func(requester *customer) (api.JobRequest, error) {
		switch {
		case profile.Kind == api.DriverKindDriver && profile.Vehicle != nil:
			return requester.buildRideRequest(ctx, position, profile.Vehicle.RideClass)
		case p.requestCount%2 == 0:
			return requester.buildParcelRequest(ctx, position)
		default:
			return requester.buildNearbyDeliveryRequest(ctx, position)
		}
	})
}

// serveRestaurant places orders at a user's open restaurant.
func (p *customerPool) serveRestaurant(ctx context.Context, owner *account.Account) error {
	if owner.Profile.RestaurantID == nil {
		return nil
	}
	details, err := owner.GetRestaurantWithResponse(ctx, *owner.Profile.RestaurantID, &api.GetRestaurantParams{})
	if err != nil || !details.JSON200.IsOpen {
		return err
	}
	lines, err := selectOrderLines(ctx, owner, details.JSON200.ID)
	if err != nil || len(lines) == 0 {
		return err
	}
	return p.serveDemand(ctx, demand{purposeOrderToRestaurant, owner.Profile.ID}, func(requester *customer) (api.JobRequest, error) {
		return requester.buildFoodRequest(ctx, *details.JSON200, lines)
	})
}

func (p *customerPool) serveBackground(ctx context.Context, center geo.Point) error {
	return p.serveDemand(ctx, demand{purpose: purposeBackground}, func(requester *customer) (api.JobRequest, error) {
		// The origin is among the waiting drivers, so that one of them is nearer than a user at the centre.
		return requester.buildRideRequest(ctx, geo.OffsetPoint(center, inlandBearing, 1200), api.RideClassEconomy)
	})
}
