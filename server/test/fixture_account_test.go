package test

import (
	"fmt"

	"github.com/google/uuid"

	"vaiven/api"
)

// account is a signed-in device.
type account struct {
	*api.ClientWithResponses
	server *testServer
	ID     uuid.UUID
	Phone  string
	Token  string
}

// generatePhone returns a number from the fictional +1 555-01xx ranges that no earlier call returned.
func (s *testServer) generatePhone() string {
	index := s.phoneCount.Add(1)
	return fmt.Sprintf("+1%d55501%02d", 301+index/100, index%100)
}

// createAccount signs in with a new phone number and sets the profile's name.
func (s *testServer) createAccount(name string) *account {
	s.t.Helper()
	created := s.signIn(s.generatePhone())
	created.updateProfile(api.ProfileUpdate{Name: &name})
	return created
}

// signIn creates a session for phone. A second call with the same phone acts as a second device.
func (s *testServer) signIn(phone string) *account {
	s.t.Helper()
	session := requireSuccess(s.t, s.verifyPhoneCode(phone, s.requestPhoneCode(phone))).JSON200
	return &account{ClientWithResponses: s.createClient(session.Token), server: s, ID: session.Profile.ID, Phone: phone, Token: session.Token}
}

// requestPhoneCode returns the code that the server sent to phone, which must be in E.164 format.
func (s *testServer) requestPhoneCode(phone string) string {
	s.t.Helper()
	requireSuccess(s.t, must(s.anonymous.RequestSignInCodeWithResponse(s.t.Context(), api.CodeRequest{Phone: &phone})))
	return s.codeSender.getLatestCode(phone)
}

func (s *testServer) verifyPhoneCode(phone, code string) *api.VerifySignInCodeResponse {
	return must(s.anonymous.VerifySignInCodeWithResponse(s.t.Context(), api.CodeVerification{Phone: &phone, Code: code}))
}

func (a *account) getProfile() *api.Profile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.GetProfileWithResponse(t.Context()))).JSON200
}

func (a *account) updateProfile(update api.ProfileUpdate) *api.Profile {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.UpdateProfileWithResponse(t.Context(), update))).JSON200
}

// getInbox returns the first page of notifications, newest first.
func (a *account) getInbox(editors ...api.RequestEditorFn) *api.NotificationList {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, must(a.ListNotificationsWithResponse(t.Context(), nil, editors...))).JSON200
}
