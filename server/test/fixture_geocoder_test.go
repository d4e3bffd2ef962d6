package test

import (
	"context"
	"sync"

	"vaiven/internal/app"
	"vaiven/internal/geo"
)

// fakeGeocoder knows no addresses, and returns straight-line routes until a test changes them.
type fakeGeocoder struct {
	mutex   sync.Mutex
	failure error
	metric  geo.Metric
}

func withGeocoder(geocoder geo.Geocoder) serverOption {
	return withDependencies(func(dependencies *app.Dependencies) { dependencies.Geocoder = geocoder })
}

func (f *fakeGeocoder) SearchAddresses(string, geo.Point) []geo.Address { return nil }

func (f *fakeGeocoder) FindNearestAddress(geo.Point) (geo.Address, bool) { return geo.Address{}, false }

func (f *fakeGeocoder) GetMapCenter() geo.Point { return pickupPoint }

func (f *fakeGeocoder) CalculateRoute(ctx context.Context, from, to geo.Point) (geo.Route, error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.failure != nil {
		return geo.Route{}, f.failure
	}
	route, err := geo.StraightLineRouter{}.CalculateRoute(ctx, from, to)
	if f.metric != "" {
		route.Metric = f.metric
	}
	return route, err
}

func (f *fakeGeocoder) setFailure(failure error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.failure = failure
}

func (f *fakeGeocoder) setMetric(metric geo.Metric) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.metric = metric
}
