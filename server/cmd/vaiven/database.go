package main

import (
	"context"
	"fmt"
	"os"

	"github.com/urfave/cli/v3"

	"vaiven/internal/db"
	"vaiven/internal/geo"
)

func newMigrateCommand() *cli.Command {
	return &cli.Command{
		Name:   "migrate",
		Usage:  "apply the database migrations, and load the bundled addresses if there are none",
		Action: migrateDatabase,
	}
}

func newImportAddressesCommand() *cli.Command {
	return &cli.Command{
		Name:      "import-addresses",
		Usage:     "replace the addresses with the output of `osmium export -f geojsonseq`, plain or gzipped",
		ArgsUsage: "FILE",
		Action:    importAddresses,
	}
}

func openStore(ctx context.Context) (*db.Store, error) {
	settings, err := loadSettings()
	if err != nil {
		return nil, err
	}
	return db.Open(ctx, settings.DatabaseURL)
}

func migrateDatabase(ctx context.Context, command *cli.Command) error {
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()
	if err := store.Migrate(ctx); err != nil {
		return err
	}
	if err := geo.LoadBundledAddresses(ctx, store); err != nil {
		return fmt.Errorf("load bundled addresses: %w", err)
	}
	fmt.Fprintln(command.Root().Writer, "The database is up to date.")
	return nil
}

func importAddresses(ctx context.Context, command *cli.Command) error {
	path, err := getSingleArgument(command)
	if err != nil {
		return err
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()
	if err := store.CheckSchemaVersion(ctx); err != nil {
		return err
	}

	printProgress := func(addressCount int) { fmt.Fprintf(command.Root().ErrWriter, "%d addresses read\n", addressCount) }
	if err := geo.ImportAddresses(ctx, store, file, printProgress); err != nil {
		return fmt.Errorf("import %s (the addresses are unchanged): %w", path, err)
	}
	fmt.Fprintln(command.Root().Writer, "The addresses were replaced.")
	return nil
}
