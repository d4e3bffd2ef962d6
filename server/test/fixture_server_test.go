// Package test holds the API and acceptance tests. Each runs the real server on its own database.
package test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/app"
	"vaiven/internal/config"
	"vaiven/test/testdb"
)

const waitTimeout = 20 * time.Second

var testStartTime = time.Date(2030, time.June, 3, 15, 0, 0, 0, time.UTC)

type testServer struct {
	t          *testing.T
	app        *app.App
	config     config.Config
	url        string
	httpClient *http.Client
	anonymous  *api.ClientWithResponses
	// stop shuts the server down. The test's cleanup also calls it.
	stop func()

	clock      *fakeClock
	codeSender *fakeCodeSender
	pushSender *fakePushSender
	logOutput  *synchronizedBuffer

	phoneCount atomic.Int64
}

type serverOptions struct {
	environment  map[string]string
	dependencies app.Dependencies
}

type serverOption func(*serverOptions)

func withSetting(name, value string) serverOption {
	return func(options *serverOptions) { options.environment[name] = value }
}

func withDependencies(modify func(*app.Dependencies)) serverOption {
	return func(options *serverOptions) { modify(&options.dependencies) }
}

// createTestServer starts a server with a frozen clock and fake senders.
// It creates a database unless an option sets DATABASE_URL.
func createTestServer(t *testing.T, options ...serverOption) *testServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &testServer{
		t:          t,
		url:        "http://" + listener.Addr().String(),
		httpClient: &http.Client{Transport: &contractTransport{t: t}},
		clock:      &fakeClock{now: testStartTime},
		codeSender: &fakeCodeSender{},
		pushSender: &fakePushSender{},
		logOutput:  &synchronizedBuffer{},
	}
	server.anonymous = server.createClient("")

	resolved := server.resolveOptions(options)
	server.config, err = config.Load(resolved.environment)
	require.NoError(t, err)
	server.app, err = app.New(t.Context(), server.config, resolved.dependencies)
	require.NoError(t, err)
	server.startServing(listener)
	return server
}

func (s *testServer) resolveOptions(options []serverOption) serverOptions {
	resolved := serverOptions{
		environment: map[string]string{
			"JWT_SECRET":               "test-secret-with-at-least-32-bytes",
			"SUPPORT_CONTACT":          "support@example.com",
			"PUBLIC_URL":               s.url,
			"UPLOAD_DIRECTORY":         s.t.TempDir(),
			"REQUESTS_PER_MINUTE":      "1000000",
			"CODE_REQUESTS_PER_MINUTE": "1000000",
		},
		dependencies: app.Dependencies{
			Clock:          s.clock,
			Logger:         createTestLogger(s.t, s.logOutput),
			SMSSender:      s.codeSender,
			MailSender:     s.codeSender,
			WrapPushSender: s.pushSender.wrapSender,
		},
	}
	for _, applyOption := range options {
		applyOption(&resolved)
	}
	if resolved.environment["DATABASE_URL"] == "" {
		resolved.environment["DATABASE_URL"] = testdb.CreateMigrated(s.t)
	}
	return resolved
}

// createTestLogger writes every record to output, and errors also to the test's log.
func createTestLogger(t *testing.T, output io.Writer) *slog.Logger {
	return slog.New(slog.NewMultiHandler(
		slog.NewJSONHandler(output, &slog.HandlerOptions{Level: slog.LevelDebug}),
		slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}),
	))
}

func (s *testServer) startServing(listener net.Listener) {
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.app.Serve(ctx, listener) }()
	s.stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.t, <-serveResult)
		s.app.Close()
	})
	s.t.Cleanup(s.stop)
}

// advanceClock moves the clock forward and runs the work that has become due.
func (s *testServer) advanceClock(duration time.Duration) {
	s.t.Helper()
	s.clock.Advance(duration)
	s.runScheduledTasks()
}

// runScheduledTasks also waits for the runs in progress. A sweep that dispatches a job before the request
// that created it can send its pushes and record its metrics after that request's response.
func (s *testServer) runScheduledTasks() {
	s.t.Helper()
	require.NoError(s.t, s.app.RunScheduledTasks(s.t.Context()))
}

func (s *testServer) executeSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.app.Store.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// countRows counts the rows of source: a table name, optionally followed by a WHERE clause.
func (s *testServer) countRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.app.Store.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, 5*time.Millisecond)
}

// runConcurrently calls operation callCount times at once and returns the results by index.
func runConcurrently[Result any](callCount int, operation func(index int) Result) []Result {
	results := make([]Result, callCount)
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() { results[index] = operation(index) })
	}
	calls.Wait()
	return results
}
