// Command failingpush is `vaiven serve` with a PushSender that always fails.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/app"
	"vaiven/internal/config"
	"vaiven/internal/notification"
)

type failingPushSender struct{}

func (failingPushSender) Send(context.Context, uuid.UUID, api.Notification) error {
	return errors.New("injected push failure")
}

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runServer(context.Background()); err != nil {
		slog.Error("run server", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	application, err := app.New(ctx, settings, app.Dependencies{
		WrapPushSender: func(notification.PushSender) notification.PushSender { return failingPushSender{} },
	})
	if err != nil {
		return err
	}
	defer application.Close()
	return application.Run(ctx)
}
