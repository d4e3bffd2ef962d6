package app

import "vaiven/internal/share"

func (a *App) wireShare() error {
	a.Shares = &share.Service{}
	return nil
}
