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

	"vaiven/dev/seed"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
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

	server, err := newDevServer(ctx, serverConfig, listener, options.Simulation)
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
			if err := seed.Apply(serverCtx, server.authenticator, server.Store, serverConfig); err != nil {
				return fmt.Errorf("seed database: %w", err)
			}
		}
		server.endpoints.isReady.Store(true)
		slog.Info("API ready", "url", server.authenticator.APIURL)
		server.endpoints.simulation.Run(tasksCtx)
		return nil
	})
	return tasks.Wait()
}
