package app

import "vaiven/internal/restaurant"

func (a *App) wireRestaurant() error {
	a.Restaurants = &restaurant.Service{
		Store:          a.Store,
		Media:          a.Media,
		Notifications:  a.Notifications,
		Currency:       a.config.Currency,
		DeliveryRate:   a.config.Fares.Food,
		SupportContact: a.config.SupportContact,
	}
	return nil
}
