package fault

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

// account is one user's device.
type account struct {
	cluster *cluster
	// replicas are those that the device can reach.
	replicas     []*replica
	requestCount atomic.Uint64

	index uint64
	phone string
	id    uuid.UUID
	token string
}

// newAccount returns an account that has not signed in, with a number from the fictional +1 555-01xx ranges.
func (c *cluster) newAccount() *account {
	index := c.accountCount.Add(1)
	phone := fmt.Sprintf("+1%d55501%02d", 301+index/100, index%100)
	return &account{cluster: c, replicas: c.replicas, index: index, phone: phone}
}

// signIn requests another code if the first was consumed by an attempt whose response was lost.
func (a *account) signIn(ctx context.Context) error {
	for {
		if err := a.sendRequest(ctx, buildPost("/auth/request-code", api.CodeRequest{Phone: &a.phone}), nil); err != nil {
			return err
		}
		var session api.Session
		verification := api.CodeVerification{Phone: &a.phone, Code: a.cluster.gateway.getLatestCode(a.phone)}
		if err := a.sendRequest(ctx, buildPost("/auth/verify", verification), &session); !hasErrorCode(err, "code_expired") {
			a.id, a.token = session.Profile.ID, session.Token
			return err
		}
	}
}

func (c *cluster) createAccount(t *testing.T) *account {
	t.Helper()
	created := c.newAccount()
	require.NoError(t, created.signIn(t.Context()))
	return created
}

// requireResponse sends a request from the test's goroutine and returns the decoded response.
func requireResponse[Result any](t *testing.T, sender *account, action request) Result {
	t.Helper()
	var result Result
	require.NoError(t, sender.sendRequest(t.Context(), action, &result))
	return result
}
