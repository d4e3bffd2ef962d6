package main

import (
	"context"
	"maps"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/internal/config"
	"vaiven/test/testdb"
)

type seededServer struct {
	devServer
	config config.Config
}

// createSeededServer starts the dev server. Its simulation advances only in runTicksUntil.
func createSeededServer(t *testing.T) seededServer {
	t.Helper()
	environment := maps.Clone(defaultEnvironment)
	environment["DATABASE_URL"], environment["UPLOAD_DIRECTORY"] = testdb.CreateMigrated(t), t.TempDir()
	serverConfig := must(config.Load(environment))
	listener := must(net.Listen("tcp", "127.0.0.1:0"))
	server := must(newDevServer(t.Context(), serverConfig, listener, true))

	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		assert.NoError(t, <-serveResult)
		server.Close()
	})
	require.NoError(t, seed.Apply(t.Context(), server.authenticator, server.Store, serverConfig))
	return seededServer{devServer: server, config: serverConfig}
}

// signInUser signs in and sends one request as the app, so that the simulation treats the account as a user.
func (s seededServer) signInUser(t *testing.T, phone string) *account.Account {
	t.Helper()
	user := must(s.authenticator.SignIn(t.Context(), phone))
	must(user.UpdateProfileWithResponse(t.Context(), api.ProfileUpdate{Name: new("Test User")}, func(_ context.Context, request *http.Request) error {
		request.Header.Set("User-Agent", "app")
		return nil
	}))
	t.Cleanup(func() { must(user.SignOutWithResponse(context.WithoutCancel(t.Context()))) })
	return user
}

// runTicksUntil fails unless condition holds within maxTickCount ticks of two simulated seconds.
func (s seededServer) runTicksUntil(t *testing.T, maxTickCount int, condition func() bool) {
	t.Helper()
	for range maxTickCount {
		require.NoError(t, s.endpoints.simulation.RunTick(t.Context()))
		require.NoError(t, s.RunScheduledTasks(t.Context()))
		if condition() {
			return
		}
	}
	t.Fatalf("condition is false after %d ticks", maxTickCount)
}

func must[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}
