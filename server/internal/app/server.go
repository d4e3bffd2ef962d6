package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/go-chi/cors"
	"golang.org/x/sync/errgroup"

	"vaiven/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 15 * time.Second
)

// Run serves HTTP_ADDR until ctx is cancelled.
func (a *App) Run(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve runs the API on listener, and the background work, until ctx is cancelled.
// It then lets running requests finish before it stops the background work and closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer listener.Close()
	if err := a.Media.CreateDirectory(); err != nil {
		return err
	}
	handler, err := a.buildHandler()
	if err != nil {
		return err
	}
	stopBackgroundWork, err := a.startBackgroundWork(ctx)
	if err != nil {
		return err
	}
	defer stopBackgroundWork()

	servers, serversCtx := errgroup.WithContext(ctx)
	if a.config.MetricsAddr != "" {
		metricsListener, err := net.Listen("tcp", a.config.MetricsAddr)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDR: %w", err)
		}
		servers.Go(func() error { return a.serveHTTP(serversCtx, "metrics", metricsListener, a.metrics.NewHandler()) })
	}
	servers.Go(func() error { return a.serveHTTP(serversCtx, "api", listener, handler) })
	return servers.Wait()
}

// startBackgroundWork returns once the hub accepts sockets. The work outlives ctx, until stop is called.
func (a *App) startBackgroundWork(ctx context.Context) (stop func(), err error) {
	workCtx, cancelWork := context.WithCancel(context.WithoutCancel(ctx))
	if err := a.queue.Start(workCtx); err != nil {
		cancelWork()
		return nil, fmt.Errorf("start River client: %w", err)
	}

	var work sync.WaitGroup
	hubListening := make(chan struct{})
	work.Go(func() { <-a.queue.Stopped() })
	work.Go(func() { a.runScheduler(workCtx) })
	work.Go(func() { a.publisher.Run(workCtx) })
	work.Go(func() { a.Hub.Run(workCtx, sync.OnceFunc(func() { close(hubListening) })) })
	select {
	case <-hubListening:
	case <-ctx.Done():
	}
	return func() {
		cancelWork()
		work.Wait()
	}, nil
}

func (a *App) buildHandler() (http.Handler, error) {
	handler, err := httpapi.NewRouter(&httpapi.Handler{
		Services: a.Services, Config: a.config, Store: a.Store, Clock: a.clock, Logger: a.logger, Metrics: a.metrics,
	})
	if err != nil {
		return nil, err
	}
	if a.dependencies.WrapHandler != nil {
		handler = a.dependencies.WrapHandler(handler)
	}
	if len(a.dependencies.AllowedOrigins) > 0 {
		handler = cors.New(cors.Options{
			AllowedOrigins: a.dependencies.AllowedOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
			AllowedHeaders: []string{"*"},
			ExposedHeaders: []string{"*"},
			MaxAge:         600,
		}).Handler(handler)
	}
	return handler, nil
}

func (a *App) serveHTTP(ctx context.Context, name string, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      2 * httpapi.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	a.logger.InfoContext(ctx, "listening", "server", name, "address", listener.Addr().String())
	go func() { serveResult <- server.Serve(listener) }()

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve %s: %w", name, err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
