package app

import "vaiven/internal/rating"

func (a *App) wireRating() error {
	a.Ratings = &rating.Service{Store: a.Store, Clock: a.clock, Jobs: a.Jobs}
	return nil
}
