package simulation

import (
	"context"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/internal/geo"
)

// driver is a simulated driver or partner.
type driver struct {
	*account.Account
	// index selects the driver's waiting position.
	index int
	// isInvitable marks a driver who works for a user's fleet, and so gets requests of their own.
	isInvitable bool
	position    api.Position
	leg         leg
}

func (d *driver) runStep(ctx context.Context, currentTick tick) error {
	profile, err := d.loadDriverProfile(ctx)
	if err != nil || profile == nil {
		return err
	}
	isOnJob := profile.ActiveJobID != nil
	if !isOnJob || d.position == (api.Position{}) {
		d.position = calculateWaitingPosition(currentTick.GetCenter(), d.index)
	}
	canWork := currentTick.Enabled && profile.Vehicle != nil && !isRestricted(*profile)
	if !isOnJob && !canWork {
		return d.goOffline(ctx, *profile)
	}
	if err := d.reportPosition(ctx, *profile); err != nil {
		return err
	}
	if isOnJob {
		return d.advanceJob(ctx, currentTick, *profile.ActiveJobID)
	}
	if d.isInvitable {
		if err := currentTick.customers.serveDriver(ctx, d.Account); err != nil {
			return err
		}
	}
	return d.respondToOffer(ctx, currentTick)
}

// loadDriverProfile joins a fleet that has invited the account. It returns nil if the account is not a driver yet.
func (d *driver) loadDriverProfile(ctx context.Context) (*api.DriverProfile, error) {
	invites, err := d.ListOwnInvitesWithResponse(ctx)
	if err != nil {
		return nil, err
	}
	for _, invite := range invites.JSON200.Items {
		if _, err := d.JoinFleetWithResponse(ctx, invite.ID); err != nil {
			return nil, err
		}
		d.Profile.Roles = append(d.Profile.Roles, api.RoleDriver)
	}
	return findDriverProfile(ctx, d.Account)
}

// isRestricted ignores no_vehicle, which a driver with a bike has although they can deliver.
func isRestricted(profile api.DriverProfile) bool {
	return profile.Restriction != nil && *profile.Restriction != api.DriverRestrictionNoVehicle
}

func (d *driver) goOffline(ctx context.Context, profile api.DriverProfile) error {
	if !profile.Online {
		return nil
	}
	_, err := d.SetDriverOnlineWithResponse(ctx, api.OnlineUpdate{Online: false})
	return err
}

// reportPosition first goes online, in the role that suits the vehicle, unless this session already has.
func (d *driver) reportPosition(ctx context.Context, profile api.DriverProfile) error {
	if profile.ReportingDevice {
		_, err := d.ReportLocationWithResponse(ctx, d.position)
		return err
	}
	kind := profile.Kind
	if profile.ActiveJobID == nil {
		kind = seed.SelectDriverKind(profile.Vehicle.RideClass)
	}
	if kind != profile.Kind {
		if _, err := d.RegisterDriverWithResponse(ctx, api.DriverRegistration{Kind: kind}); err != nil {
			return err
		}
	}
	_, err := d.SetDriverOnlineWithResponse(ctx, api.OnlineUpdate{Online: true, Kind: &kind, Lat: &d.position.Lat, Lng: &d.position.Lng})
	return err
}

// respondToOffer declines a job that was requested for another driver, so that dispatch reaches that driver.
func (d *driver) respondToOffer(ctx context.Context, currentTick tick) error {
	offers, err := d.ListOffersWithResponse(ctx)
	if err != nil || len(offers.JSON200.Items) == 0 {
		return err
	}
	offer := offers.JSON200.Items[0]
	jobDemand := currentTick.customers.findDemand(offer.JobID)
	if jobDemand.purpose == purposeOfferToDriver && jobDemand.profileID != d.Profile.ID {
		_, err = d.DeclineOfferWithResponse(ctx, offer.ID)
		return err
	}
	_, err = d.AcceptOfferWithResponse(ctx, offer.ID)
	return err
}

// calculateWaitingPosition spreads the drivers north-east of center, which in Montevideo is on land.
// None is within 700 m, so a user who is online at the centre gets the offers there.
func calculateWaitingPosition(center geo.Point, index int) api.Position {
	bearing := 55 + float64(index*17%45)
	point := geo.OffsetPoint(center, bearing, 700+float64(index)*190)
	return api.Position{Lat: point.Lat, Lng: point.Lng, Heading: new(float64(85 + index%4*90))}
}
