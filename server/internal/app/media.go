package app

import "vaiven/internal/media"

func (a *App) wireMedia() error {
	a.Media = &media.Service{}
	return nil
}
