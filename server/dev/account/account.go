// Package account signs in to the public API, for the seed and the simulation.
package account

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"vaiven/api"
)

// UserAgent distinguishes this package's requests from those of the app.
const UserAgent = "vaiven-simulation"

// Account is a signed-in API client. Its methods return a *ResponseError for a status of 400 or above.
type Account struct {
	*api.ClientWithResponses
	// Profile is the profile at the time of sign-in.
	Profile api.Profile
}

// ResponseError is an error response of the API.
type ResponseError struct {
	Operation  string
	StatusCode int
	Body       api.Error
}

func (e *ResponseError) Error() string {
	return fmt.Sprintf("%s: status %d, code %s: %s", e.Operation, e.StatusCode, e.Body.Code, e.Body.Message)
}

// Authenticator creates accounts on one server.
type Authenticator struct {
	APIURL string
	// GetCode returns the latest sign-in code that was sent to a phone or an e-mail address.
	GetCode func(recipient string) string
}

// SignIn requests and verifies a code for phone.
func (a Authenticator) SignIn(ctx context.Context, phone string) (*Account, error) {
	anonymous := a.createClient("")
	if _, err := anonymous.RequestSignInCodeWithResponse(ctx, api.CodeRequest{Phone: &phone}); err != nil {
		return nil, err
	}
	session, err := anonymous.VerifySignInCodeWithResponse(ctx, api.CodeVerification{Phone: &phone, Code: a.GetCode(phone)})
	if err != nil {
		return nil, err
	}
	return &Account{ClientWithResponses: a.createClient(session.JSON200.Token), Profile: session.JSON200.Profile}, nil
}

// VerifyEmail adds email to the verified identifiers of user.
func (a Authenticator) VerifyEmail(ctx context.Context, user *Account, email string) error {
	if _, err := user.RequestIdentifierCodeWithResponse(ctx, api.CodeRequest{Email: &email}); err != nil {
		return err
	}
	_, err := user.VerifyIdentifierWithResponse(ctx, api.CodeVerification{Email: &email, Code: a.GetCode(email)})
	return err
}

// ResumeSession returns the account of an existing token.
func (a Authenticator) ResumeSession(ctx context.Context, token string) (*Account, error) {
	client := a.createClient(token)
	profile, err := client.GetProfileWithResponse(ctx)
	if err != nil {
		return nil, err
	}
	return &Account{ClientWithResponses: client, Profile: *profile.JSON200}, nil
}

func (a Authenticator) createClient(token string) *api.ClientWithResponses {
	return &api.ClientWithResponses{ClientInterface: &api.Client{Server: a.APIURL + "/", Client: requestSender{token: token}}}
}

var httpClient = &http.Client{Timeout: time.Minute}

type requestSender struct {
	token string
}

func (s requestSender) Do(request *http.Request) (*http.Response, error) {
	request.Header.Set("User-Agent", cmp.Or(request.UserAgent(), UserAgent))
	request.Header.Set("Idempotency-Key", uuid.NewString())
	if s.token != "" {
		request.Header.Set("Authorization", "Bearer "+s.token)
	}
	response, err := httpClient.Do(request)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return response, err
	}
	defer response.Body.Close()
	responseError := &ResponseError{Operation: request.Method + " " + request.URL.Path, StatusCode: response.StatusCode}
	if err := json.NewDecoder(response.Body).Decode(&responseError.Body); err != nil {
		return nil, fmt.Errorf("decode status %d response of %s: %w", response.StatusCode, responseError.Operation, err)
	}
	return nil, responseError
}
