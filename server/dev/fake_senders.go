package main

import (
	"context"
	"log/slog"
	"regexp"
	"sync"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/dev/seed"
	"vaiven/internal/notification"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// fakeCodeSender is an SMSSender and a MailSender that keeps each recipient's latest code.
type fakeCodeSender struct {
	codeByRecipient sync.Map
}

func (f *fakeCodeSender) SendSMS(ctx context.Context, to, text string) error {
	code := codePattern.FindString(text)
	f.codeByRecipient.Store(to, code)
	// Every seeded account signs in at each start; their codes would fill the terminal.
	if !seed.HasIdentifier(to) {
		slog.InfoContext(ctx, "sign-in code", "to", to, "code", code)
	}
	return nil
}

func (f *fakeCodeSender) SendMail(ctx context.Context, to, _, text string) error {
	return f.SendSMS(ctx, to, text)
}

// getLatestCode returns an empty string if recipient has received no code.
func (f *fakeCodeSender) getLatestCode(recipient string) string {
	value, _ := f.codeByRecipient.Load(recipient)
	code, _ := value.(string)
	return code
}

const maxRecordedPushCount = 200

type recordedPush struct {
	ProfileID uuid.UUID        `json:"profileId"`
	Message   api.Notification `json:"message"`
}

// fakePushSender records the latest messages in memory and mirrors each to the profile's sockets.
type fakePushSender struct {
	socketSender notification.PushSender

	mutex  sync.Mutex
	pushes []recordedPush
}

func (f *fakePushSender) wrapSender(socketSender notification.PushSender) notification.PushSender {
	f.socketSender = socketSender
	return f
}

func (f *fakePushSender) Send(ctx context.Context, profileID uuid.UUID, message api.Notification) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.pushes = append(f.pushes, recordedPush{ProfileID: profileID, Message: message})
	f.pushes = f.pushes[max(0, len(f.pushes)-maxRecordedPushCount):]
	return f.socketSender.Send(ctx, profileID, message)
}

func (f *fakePushSender) listPushes() []recordedPush {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return append([]recordedPush{}, f.pushes...)
}
