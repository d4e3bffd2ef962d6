package test

import (
	"bytes"
	"context"
	"regexp"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/notification"
)

// fakeClock moves only when a test moves it.
type fakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

func (c *fakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

func (c *fakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

func (c *fakeClock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// fakeCodeSender is an SMSSender and a MailSender that keeps the latest text for each recipient.
type fakeCodeSender struct {
	textByRecipient sync.Map
}

func (f *fakeCodeSender) SendSMS(_ context.Context, to, text string) error {
	f.textByRecipient.Store(to, text)
	return nil
}

func (f *fakeCodeSender) SendMail(ctx context.Context, to, _, text string) error {
	return f.SendSMS(ctx, to, text)
}

func (f *fakeCodeSender) getLatestText(recipient string) string {
	value, _ := f.textByRecipient.Load(recipient)
	text, _ := value.(string)
	return text
}

func (f *fakeCodeSender) getLatestCode(recipient string) string {
	return codePattern.FindString(f.getLatestText(recipient))
}

// fakePushSender records each message, then forwards it to the production sender or fails.
type fakePushSender struct {
	next notification.PushSender

	mutex             sync.Mutex
	messagesByProfile map[uuid.UUID][]api.Notification
	failure           error
}

func (f *fakePushSender) wrapSender(next notification.PushSender) notification.PushSender {
	f.next = next
	f.messagesByProfile = map[uuid.UUID][]api.Notification{}
	return f
}

func (f *fakePushSender) Send(ctx context.Context, profileID uuid.UUID, message api.Notification) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.messagesByProfile[profileID] = append(f.messagesByProfile[profileID], message)
	if f.failure != nil {
		return f.failure
	}
	return f.next.Send(ctx, profileID, message)
}

func (f *fakePushSender) setFailure(failure error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.failure = failure
}

// getMessages returns the profile's messages, oldest first.
func (f *fakePushSender) getMessages(profileID uuid.UUID) []api.Notification {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.messagesByProfile[profileID])
}

type synchronizedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *synchronizedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *synchronizedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
