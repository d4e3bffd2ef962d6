package main

import (
	"context"

	"github.com/urfave/cli/v3"

	"vaiven/internal/app"
)

func newServeCommand() *cli.Command {
	return &cli.Command{Name: "serve", Usage: "serve the API until SIGINT or SIGTERM", Action: runServer}
}

func runServer(ctx context.Context, _ *cli.Command) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := settings.ValidateForServing(); err != nil {
		return err
	}
	application, err := app.New(ctx, settings, app.Dependencies{})
	if err != nil {
		return err
	}
	defer application.Close()
	return application.Run(ctx)
}
