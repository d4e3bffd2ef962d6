package app

import (
	"time"

	"vaiven/internal/notification"
	"vaiven/internal/realtime"
)

func (a *App) wireRealtime() error {
	a.publisher = realtime.NewPublisher(a.Store, a.logger)
	a.Hub = &realtime.Hub{Store: a.Store, Clock: a.clock, Logger: a.logger, Metrics: a.metrics, MaxSocketCount: a.config.MaxSocketCount}
	a.schedule("recheck socket tokens", time.Minute, a.Hub.CloseUnauthenticatedSockets)

	var pushSender notification.PushSender = notification.SocketPushSender{Publisher: a.publisher}
	if a.dependencies.WrapPushSender != nil {
		pushSender = a.dependencies.WrapPushSender(pushSender)
	}
	a.Notifications = &notification.Service{
		Store:      a.Store,
		Clock:      a.clock,
		Logger:     a.logger,
		PushSender: pushSender,
		Currency:   a.config.Currency,
		Region:     a.config.PhoneRegion,
	}
	return nil
}
