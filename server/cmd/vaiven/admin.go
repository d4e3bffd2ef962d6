package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"

	"vaiven/internal/admin"
	"vaiven/internal/app"
	"vaiven/internal/apperror"
	"vaiven/internal/geo"
	"vaiven/internal/i18n"
)

// adminAction returns the value to print as JSON.
type adminAction[Result any] func(service *admin.Service, ctx context.Context, argument string) (Result, error)

func newAdminCommand() *cli.Command {
	return &cli.Command{
		Name:  "admin",
		Usage: "support commands; each stores an audit record and prints JSON",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "operator", Usage: "`NAME` to store in the audit record", Sources: cli.EnvVars("USER"), Value: "unknown"},
		},
		Commands: []*cli.Command{
			newSubcommand("find-job", "JOB_ID|REFERENCE", "show the matching jobs with their events", (*admin.Service).FindJobs),
			newSubcommand("find-account", "PROFILE_ID|PHONE|EMAIL", "show an account with its latest jobs", (*admin.Service).FindAccount),
			newSubcommand("reset-drop-code", "JOB_ID", "allow three more drop-off code attempts", parseIDArgument((*admin.Service).ResetDropCode)),
			newCancelJobCommand(),
			newSubcommand("suspend-account", "PROFILE_ID", "block new jobs in every role", parseIDArgument((*admin.Service).SuspendAccount)),
			newSubcommand("reinstate-account", "PROFILE_ID", "end an account's suspension", parseIDArgument((*admin.Service).ReinstateAccount)),
			newSubcommand("suspend-restaurant", "RESTAURANT_ID", "close and unlist a restaurant", parseIDArgument((*admin.Service).SuspendRestaurant)),
			newSubcommand("reinstate-restaurant", "RESTAURANT_ID", "end a restaurant's suspension", parseIDArgument((*admin.Service).ReinstateRestaurant)),
		},
	}
}

func newCancelJobCommand() *cli.Command {
	var reason string
	cancelJob := func(service *admin.Service, ctx context.Context, jobID uuid.UUID) (admin.AuditRecord, error) {
		return service.CancelJob(ctx, jobID, reason)
	}
	command := newSubcommand("cancel-job", "JOB_ID", "cancel an active job without a fee", parseIDArgument(cancelJob))
	command.Flags = []cli.Flag{&cli.StringFlag{Name: "reason", Usage: "`TEXT` that the job's parties see", Destination: &reason}}
	return command
}

func parseIDArgument(action func(*admin.Service, context.Context, uuid.UUID) (admin.AuditRecord, error)) adminAction[admin.AuditRecord] {
	return func(service *admin.Service, ctx context.Context, argument string) (admin.AuditRecord, error) {
		id, err := uuid.Parse(argument)
		if err != nil {
			return admin.AuditRecord{}, fmt.Errorf("%q is not a UUID; find-job and find-account print the ids", argument)
		}
		return action(service, ctx, id)
	}
}

func newSubcommand[Result any](name, argumentName, usage string, action adminAction[Result]) *cli.Command {
	run := func(ctx context.Context, command *cli.Command) error { return runAdminAction(ctx, command, action) }
	return &cli.Command{Name: name, ArgsUsage: argumentName, Usage: usage, Action: run}
}

func runAdminAction[Result any](ctx context.Context, command *cli.Command, action adminAction[Result]) error {
	argument, err := getSingleArgument(command)
	if err != nil {
		return err
	}
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	// No support command looks up an address, and indexing the addresses takes seconds.
	emptyGeocoder := geo.NewLocalGeocoder(geo.StraightLineRouter{})
	application, err := app.New(ctx, settings, app.Dependencies{Geocoder: emptyGeocoder})
	if err != nil {
		return err
	}
	defer application.Close()

	result, err := action(application.NewAdminService(command.String("operator")), ctx, strings.TrimSpace(argument))
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return fmt.Errorf("%s %s: %w: %s", command.Name, argument, appError, appError.FormatMessage(i18n.English))
	}
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(command.Root().Writer)
	encoder.SetIndent("", "  ")
	return encoder.Encode(result)
}
