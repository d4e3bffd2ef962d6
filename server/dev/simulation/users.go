package simulation

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"vaiven/dev/account"
)

// activityWindow is twice the interval at which the app polls while it is online or open.
const activityWindow = 30 * time.Second

// user is an account that the app has used since the server started.
type user struct {
	*account.Account
	// isActive is true if the app sent a request within activityWindow.
	isActive bool
}

// sessionRegistry keeps the app's tokens, with which the simulation reads what its users are doing.
type sessionRegistry struct {
	lastRequestTimeByToken sync.Map
}

// ObserveUsers records the token of each request that the app sends to next.
func (s *Simulation) ObserveUsers(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		token, hasToken := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
		if hasToken && r.UserAgent() != account.UserAgent {
			s.sessions.lastRequestTimeByToken.Store(token, time.Now())
		}
		next.ServeHTTP(w, r)
	})
}

// listUsers returns each account once, and forgets the tokens that the server rejects.
func (r *sessionRegistry) listUsers(ctx context.Context, authenticator account.Authenticator) []*user {
	var users []*user
	for token, lastRequestTime := range r.lastRequestTimeByToken.Range {
		session, err := authenticator.ResumeSession(ctx, token.(string))
		if _, isRejected := errors.AsType[*account.ResponseError](err); isRejected {
			r.lastRequestTimeByToken.Delete(token)
		}
		if err != nil {
			continue
		}
		sessionUser := findUser(users, session.Profile.ID)
		if sessionUser == nil {
			sessionUser = &user{Account: session}
			users = append(users, sessionUser)
		}
		sessionUser.isActive = sessionUser.isActive || time.Since(lastRequestTime.(time.Time)) < activityWindow
	}
	return users
}

func findUser(users []*user, profileID uuid.UUID) *user {
	index := slices.IndexFunc(users, func(candidate *user) bool { return candidate.Profile.ID == profileID })
	if index < 0 {
		return nil
	}
	return users[index]
}
