package app

import "vaiven/internal/chat"

func (a *App) wireChat() error {
	a.Chat = &chat.Service{}
	return nil
}
