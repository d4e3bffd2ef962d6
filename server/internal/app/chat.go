package app

import "vaiven/internal/chat"

func (a *App) wireChat() error {
	a.Chat = &chat.Service{Store: a.Store, Clock: a.clock, Jobs: a.Jobs, Publisher: a.publisher, Notifications: a.Notifications}
	return nil
}
