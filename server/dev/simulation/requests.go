package simulation

import (
	"context"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/internal/geo"
)

const (
	// inlandBearing points away from the coast in central Montevideo.
	inlandBearing          = 65
	maxOrderLineCount      = 2
	maxRestaurantDistanceM = 4000
)

// selectAddress returns the address nearest to a random point about distanceM from origin.
// It heads inland from seed.Center and back towards it from farther out, so that trips stay in the city.
func (c *customer) selectAddress(ctx context.Context, origin geo.Point, distanceM float64) (api.PinAddress, error) {
	bearing := float64(inlandBearing)
	if geo.CalculateDistanceM(origin, seed.Center) > 3000 {
		bearing = geo.CalculateBearing(origin, seed.Center)
	}
	point := geo.OffsetPoint(origin, bearing+40*(rand.Float64()-0.5), distanceM*(0.7+0.6*rand.Float64()))
	address, err := c.GetPinAddressWithResponse(ctx, &api.GetPinAddressParams{Lat: point.Lat, Lng: point.Lng})
	if err != nil {
		return api.PinAddress{}, err
	}
	return *address.JSON200, nil
}

// buildTripRequest returns a request with a pickup near origin and a drop-off about 2 km further.
func (c *customer) buildTripRequest(ctx context.Context, jobType api.JobType, origin geo.Point) (api.JobRequest, error) {
	pickup, err := c.selectAddress(ctx, origin, 400)
	if err != nil {
		return api.JobRequest{}, err
	}
	drop, err := c.selectAddress(ctx, geo.Point{Lat: pickup.Lat, Lng: pickup.Lng}, 2000)
	return api.JobRequest{
		Type:       jobType,
		PickupText: &pickup.Text, PickupLat: &pickup.Lat, PickupLng: &pickup.Lng,
		DropText: drop.Text, DropLat: drop.Lat, DropLng: drop.Lng,
	}, err
}

func (c *customer) buildRideRequest(ctx context.Context, origin geo.Point, rideClass api.RideClass) (api.JobRequest, error) {
	request, err := c.buildTripRequest(ctx, api.JobTypeRide, origin)
	request.RideClass = &rideClass
	return request, err
}

func (c *customer) buildParcelRequest(ctx context.Context, origin geo.Point) (api.JobRequest, error) {
	request, err := c.buildTripRequest(ctx, api.JobTypeParcel, origin)
	request.Parcel = &api.ParcelInput{
		ItemType: api.ItemTypePackage, Size: api.ParcelSizeM,
		RecipientName: seed.Recipient.Name, RecipientPhone: seed.Recipient.Phone, Note: new("Second floor, ring twice"),
	}
	return request, err
}

// buildNearbyDeliveryRequest orders from the nearest simulated restaurant, or sends a parcel if none is near origin.
func (c *customer) buildNearbyDeliveryRequest(ctx context.Context, origin geo.Point) (api.JobRequest, error) {
	restaurants, err := c.ListRestaurantsWithResponse(ctx, &api.ListRestaurantsParams{Lat: origin.Lat, Lng: origin.Lng})
	if err != nil {
		return api.JobRequest{}, err
	}
	index := slices.IndexFunc(restaurants.JSON200.Items, func(candidate api.Restaurant) bool {
		return candidate.IsOpen && *candidate.DistanceM < maxRestaurantDistanceM && seed.IsSimulatedRestaurant(candidate.Name)
	})
	if index < 0 {
		return c.buildParcelRequest(ctx, origin)
	}
	nearest := restaurants.JSON200.Items[index]
	lines, err := selectOrderLines(ctx, c.Account, nearest.ID)
	if err != nil {
		return api.JobRequest{}, err
	}
	return c.buildFoodRequest(ctx, nearest, lines)
}

func (c *customer) buildFoodRequest(ctx context.Context, details api.Restaurant, lines []api.OrderLineInput) (api.JobRequest, error) {
	drop, err := c.selectAddress(ctx, geo.Point{Lat: details.Lat, Lng: details.Lng}, 1500)
	return api.JobRequest{
		Type:     api.JobTypeFood,
		DropText: drop.Text, DropLat: drop.Lat, DropLng: drop.Lng,
		Food: &api.FoodInput{RestaurantID: details.ID, Lines: lines, Note: new("Extra napkins, please")},
	}, err
}

// selectOrderLines returns random available items, or none if the menu has none.
func selectOrderLines(ctx context.Context, reader *account.Account, restaurantID uuid.UUID) ([]api.OrderLineInput, error) {
	menu, err := reader.GetMenuWithResponse(ctx, restaurantID)
	if err != nil {
		return nil, err
	}
	var lines []api.OrderLineInput
	for _, category := range menu.JSON200.Categories {
		for _, item := range category.Items {
			if item.Available {
				lines = append(lines, api.OrderLineInput{MenuItemID: item.ID, Qty: 1 + rand.IntN(2)})
			}
		}
	}
	rand.Shuffle(len(lines), func(first, second int) { lines[first], lines[second] = lines[second], lines[first] })
	return lines[:min(len(lines), maxOrderLineCount)], nil
}
