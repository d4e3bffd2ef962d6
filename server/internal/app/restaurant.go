package app

import "vaiven/internal/restaurant"

func (a *App) wireRestaurant() error {
	a.Restaurants = &restaurant.Service{}
	return nil
}
