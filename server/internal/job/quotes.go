package job

import (
	"context"
	"math"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
	"vaiven/internal/geo"
	"vaiven/internal/matching"
	"vaiven/internal/pricing"
)

// minDistanceM is the distance by which a pickup and a drop-off must be apart, exclusive.
const minDistanceM = 100

// RideClasses lists the classes that serve rides, cheapest first.
var RideClasses = []api.RideClass{api.RideClassEconomy, api.RideClassComfort, api.RideClassXl}

var passengerSeatCounts = map[api.RideClass]int{api.RideClassEconomy: 4, api.RideClassComfort: 4, api.RideClassXl: 6}

// pricedJob is the server's price for a request. Quotes and job creation share it.
type pricedJob struct {
	pickup  geo.Point
	route   geo.Route
	options []api.QuoteOption
	// food and restaurant are set for a food order.
	food       *api.FoodQuote
	restaurant db.Restaurant
}

// GetQuote prices request and adds the pickup ETA of the nearest eligible driver to each option.
func (s *Service) GetQuote(ctx context.Context, customerID uuid.UUID, request api.QuoteRequest) (api.Quote, error) {
	priced, err := s.priceJob(ctx, request)
	if err != nil {
		return api.Quote{}, err
	}
	for index, option := range priced.options {
		priced.options[index].PickupEtaS, err = s.estimatePickupETA(ctx, matching.Search{
			ServiceClass:   getServiceClass(option.RideClass),
			Pickup:         priced.pickup,
			CustomerID:     customerID,
			IncludeOffered: true,
			Now:            s.Clock.Now().In(s.Config.TimeZone),
		})
		if err != nil {
			return api.Quote{}, err
		}
	}
	return api.Quote{
		DistanceM: priced.route.DistanceM,
		DurationS: priced.route.DurationS,
		Points:    priced.route.ToAPI().Points,
		Options:   priced.options,
		Food:      priced.food,
	}, nil
}

// estimatePickupETA returns the travel time in seconds of the nearest driver, or nil if there is none.
func (s *Service) estimatePickupETA(ctx context.Context, search matching.Search) (*int, error) {
	var candidates []matching.Candidate
	err := s.Store.WithTx(ctx, func(tx *db.Tx) (err error) {
		candidates, err = matching.FindNearestDrivers(ctx, tx, search, 1)
		return err
	})
	if err != nil || len(candidates) == 0 {
		return nil, err
	}
	routingCtx, cancel := context.WithTimeout(ctx, etaTimeout)
	defer cancel()
	return new(s.estimateRoute(routingCtx, candidates[0].Point, search.Pickup).DurationS), nil
}

func (s *Service) priceJob(ctx context.Context, request api.QuoteRequest) (pricedJob, error) {
	drop := geo.Point{Lat: request.DropLat, Lng: request.DropLng}
	switch {
	case request.Type == api.JobTypeFood && request.Food == nil:
		return pricedJob{}, apperror.NewFieldError("food")
	case request.Type == api.JobTypeFood:
		return s.priceOrder(ctx, *request.Food, drop)
	case request.Type == api.JobTypeParcel && request.Parcel == nil:
		return pricedJob{}, apperror.NewFieldError("parcel")
	case request.PickupLat == nil:
		return pricedJob{}, apperror.NewFieldError("pickupLat")
	case request.PickupLng == nil:
		return pricedJob{}, apperror.NewFieldError("pickupLng")
	}

	pickup := geo.Point{Lat: *request.PickupLat, Lng: *request.PickupLng}
	route, err := s.calculateRoute(ctx, pickup, drop)
	if err != nil {
		return pricedJob{}, err
	}
	priced := pricedJob{pickup: pickup, route: route}
	if request.Type == api.JobTypeParcel {
		priced.options = []api.QuoteOption{s.priceOption(s.Config.Fares.GetParcelRate(string(request.Parcel.Size)), route)}
		return priced, nil
	}
	priced.options, err = s.priceRideOptions(request.RideClass, route)
	return priced, err
}

// priceRideOptions prices requestedClass, or every class if it is nil.
func (s *Service) priceRideOptions(requestedClass *api.RideClass, route geo.Route) ([]api.QuoteOption, error) {
	rideClasses := RideClasses
	if requestedClass != nil {
		rideClasses = []api.RideClass{*requestedClass}
	}
	options := make([]api.QuoteOption, len(rideClasses))
	for index, rideClass := range rideClasses {
		rate, servesRides := s.Config.Fares.GetRideRate(string(rideClass))
		if !servesRides {
			return nil, apperror.NewFieldError("rideClass")
		}
		options[index] = s.priceOption(rate, route)
		options[index].RideClass, options[index].Seats = &rideClass, new(passengerSeatCounts[rideClass])
	}
	return options, nil
}

func (s *Service) priceOption(rate pricing.Rate, route geo.Route) api.QuoteOption {
	fare := pricing.CalculateFare(rate, s.Config.Currency, route.DistanceM, route.DurationS)
	return api.QuoteOption{FareEstimate: fare, Total: fare}
}

// calculateRoute returns the route that a fare is based on.
func (s *Service) calculateRoute(ctx context.Context, pickup, drop geo.Point) (geo.Route, error) {
	if pickup.IsValid() && math.Round(geo.CalculateDistanceM(pickup, drop)) <= minDistanceM {
		return geo.Route{}, ErrPointsTooClose
	}
	return s.Router.CalculateRoute(ctx, pickup, drop)
}
