// Command vaiven is the production server and its maintenance commands.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"vaiven/internal/config"
)

func main() {
	if err := runCommand(); err != nil {
		fmt.Fprintln(os.Stderr, "vaiven:", err)
		os.Exit(1)
	}
}

func runCommand() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	return newRootCommand().Run(ctx, os.Args)
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:        "vaiven",
		Usage:       "server for rides, parcels, food orders and fleets",
		Description: "Settings are environment variables; see docs/hosting.md.",
		Commands:    []*cli.Command{newServeCommand(), newMigrateCommand(), newImportAddressesCommand(), newAdminCommand()},
	}
}

// loadSettings reads the environment and configures the default logger.
func loadSettings() (config.Config, error) {
	settings, err := config.Load(env.ToMap(os.Environ()))
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	return settings, err
}

func getSingleArgument(command *cli.Command) (string, error) {
	if command.NArg() != 1 {
		return "", fmt.Errorf("expected one argument, got %d; usage: %s %s", command.NArg(), command.FullName(), command.ArgsUsage)
	}
	return command.Args().First(), nil
}
