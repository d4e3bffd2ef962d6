package notification

import (
	"context"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/realtime"
)

// PushSender delivers a stored notification to the devices of a profile.
type PushSender interface {
	// Send delivers the title, the body and the link data of message. A failure is only logged.
	Send(ctx context.Context, profileID uuid.UUID, message api.Notification) error
}

// SocketPushSender delivers notifications as notification:new events. The app updates its inbox from
// every event, and applies the profile's notification toggle to the alert that it raises.
type SocketPushSender struct {
	Publisher *realtime.Publisher
}

// Send implements PushSender.
func (s SocketPushSender) Send(_ context.Context, profileID uuid.UUID, message api.Notification) error {
	s.Publisher.Publish(realtime.Event{Type: "notification:new", Data: message}, profileID)
	return nil
}
