package app

import "context"

func (a *App) wireGeo(ctx context.Context) error {
	a.Geocoder = a.dependencies.Geocoder
	return nil
}
