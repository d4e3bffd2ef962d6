package app

import "vaiven/internal/share"

func (a *App) wireShare() error {
	a.Shares = &share.Service{Store: a.Store, Clock: a.clock, Jobs: a.Jobs, PublicURL: a.config.PublicURL}
	return nil
}
