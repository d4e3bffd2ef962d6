package fault

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/geo"
)

// pickupPoint is where every job starts and every driver waits, so that all jobs compete for all drivers.
var pickupPoint = geo.Point{Lat: -34.9075, Lng: -56.1990}

type fleet struct {
	owner *account
	path  string
}

func (c *cluster) createFleet(t *testing.T) fleet {
	t.Helper()
	owner := c.createAccount(t)
	created := requireResponse[api.Fleet](t, owner, buildPost("/fleets", api.FleetInput{Name: "Taxis del Sur"}))
	return fleet{owner: owner, path: "/fleets/" + created.ID.String()}
}

// addDriver adds a member who has an own economy car.
func (f fleet) addDriver(t *testing.T, kind api.DriverKind) *account {
	t.Helper()
	driver := f.owner.cluster.newAccount()
	requireResponse[api.FleetInvite](t, f.owner, buildPost(f.path+"/drivers", api.FleetInviteInput{Phone: driver.phone}))
	require.NoError(t, driver.signIn(t.Context()))

	vehicle := api.VehicleInput{Plate: "STX 1234", Make: "Toyota", Model: "Corolla", Seats: 4, RideClass: api.RideClassEconomy}
	requireResponse[api.DriverProfile](t, driver, buildPost("/me/driver", api.DriverRegistration{Kind: kind, Vehicle: &vehicle}))
	return driver
}

func (f fleet) addOnlineDriver(t *testing.T, kind api.DriverKind) *account {
	t.Helper()
	driver := f.addDriver(t, kind)
	driver.goOnline(t, kind)
	return driver
}

func (a *account) goOnline(t *testing.T, kind api.DriverKind) {
	t.Helper()
	update := api.OnlineUpdate{Online: true, Kind: &kind, Lat: &pickupPoint.Lat, Lng: &pickupPoint.Lng}
	requireResponse[api.DriverProfile](t, a, request{method: http.MethodPut, path: "/me/driver/online", body: update})
}

func (a *account) reportPosition(ctx context.Context, point geo.Point) error {
	return a.sendRequest(ctx, buildPost("/me/location", api.Position{Lat: point.Lat, Lng: point.Lng}), nil)
}

// watchOffers reports the driver's position and calls onOffer once per offer, until ctx ends.
// Like the app, it fetches the offers after a socket event and also at an interval.
func (a *account) watchOffers(ctx context.Context, onOffer func(api.Offer)) error {
	offerEvents := a.openFaultySocket(ctx)
	var latestOfferID uuid.UUID
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-offerEvents:
		case <-time.After(pollInterval):
		}
		var offers api.OfferList
		if err := a.sendRequest(ctx, buildGet("/offers"), &offers); err != nil {
			return err
		}
		for _, offer := range offers.Items {
			if offer.ID != latestOfferID {
				latestOfferID = offer.ID
				onOffer(offer)
			}
		}
		if err := a.reportPosition(ctx, pickupPoint); err != nil {
			return err
		}
	}
}

func (a *account) waitForOffer(t *testing.T) api.Offer {
	t.Helper()
	var offers api.OfferList
	require.Eventually(t, func() bool {
		return a.sendRequest(t.Context(), buildGet("/offers"), &offers) == nil && len(offers.Items) == 1
	}, waitTimeout, retryInterval)
	return offers.Items[0]
}
