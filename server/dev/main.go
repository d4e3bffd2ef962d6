// Command dev runs the server for development, with fake senders, seed data, test logins and a simulation.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"vaiven/dev/account"
	"vaiven/dev/seed"
	"vaiven/dev/simulation"
	"vaiven/internal/app"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	serverConfig, options, err := loadSettings()
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, serverConfig.DatabaseURL); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", serverConfig.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}

	codes := &fakeCodeSender{}
	authenticator := account.Authenticator{APIURL: buildLocalURL(listener), GetCode: codes.getLatestCode}
	endpoints := &devEndpoints{codes: codes, clock: &offsetClock{}, simulation: simulation.New(authenticator, options.Simulation)}
	server, err := app.New(ctx, serverConfig, app.Dependencies{
		Clock:          endpoints.clock,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: serverConfig.LogLevel})),
		SMSSender:      codes,
		MailSender:     codes,
		WrapPushSender: endpoints.pushes.wrapSender,
		WrapHandler:    endpoints.wrapHandler,
		AllowedOrigins: []string{"*"},
	})
	if err != nil {
		return err
	}
	defer server.Close()

	// The server outlives ctx until the seed has finished, so that an interrupt leaves no partial seed.
	serverCtx, stopServer := context.WithCancel(context.WithoutCancel(ctx))
	tasks, tasksCtx := errgroup.WithContext(ctx)
	tasks.Go(func() error { return server.Serve(serverCtx, listener) })
	tasks.Go(func() error {
		defer stopServer()
		if options.Seed {
			if err := seed.Apply(serverCtx, authenticator, server.Store, serverConfig); err != nil {
				return fmt.Errorf("seed database: %w", err)
			}
		}
		endpoints.isReady.Store(true)
		slog.Info("API ready", "url", authenticator.APIURL)
		endpoints.simulation.Run(tasksCtx)
		return nil
	})
	return tasks.Wait()
}

// buildLocalURL returns the URL at which this process reaches listener.
func buildLocalURL(listener net.Listener) string {
	host, port, _ := net.SplitHostPort(listener.Addr().String())
	if net.ParseIP(host).IsUnspecified() {
		host = "127.0.0.1"
	}
	return "http://" + net.JoinHostPort(host, port)
}
