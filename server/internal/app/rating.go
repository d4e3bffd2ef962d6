package app

import "vaiven/internal/rating"

func (a *App) wireRating() error {
	a.Ratings = &rating.Service{}
	return nil
}
