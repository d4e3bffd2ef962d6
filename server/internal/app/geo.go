package app

import (
	"context"
	"time"

	"vaiven/internal/geo"
)

const addressReloadInterval = 5 * time.Second

func (a *App) wireGeo(ctx context.Context) error {
	a.Geocoder = a.dependencies.Geocoder
	if a.Geocoder == nil {
		geocoder := geo.NewLocalGeocoder(a.Store, a.createGeoRouter())
		if err := geocoder.ReloadAddresses(ctx); err != nil {
			return err
		}
		a.schedule("reload addresses", addressReloadInterval, geocoder.ReloadAddresses)
		a.Geocoder = geocoder
	}
	a.Geo = &geo.Service{Geocoder: a.Geocoder}
	return nil
}

func (a *App) createGeoRouter() geo.Router {
	if a.config.ValhallaURL == "" {
		return geo.StraightLineRouter{}
	}
	return geo.NewValhallaRouter(a.config.ValhallaURL, a.logger)
}
