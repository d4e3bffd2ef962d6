package db

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"vaiven/migrations"
)

// Migrate applies River's migrations and the application's. Concurrent calls run one at a time.
func (s *Store) Migrate(ctx context.Context) error {
	// River's migrator takes no lock of its own. Closing the connection releases this one.
	lockConnection, err := s.OpenConnection(ctx)
	if err != nil {
		return fmt.Errorf("open migration lock connection: %w", err)
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('vaiven.migrate'))"); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	riverMigrator, err := rivermigrate.New(riverpgxv5.New(s.Pool), nil)
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}

	migrator, err := s.OpenMigrator()
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// OpenMigrator returns a migrator of the embedded migrations. The caller closes it.
func (s *Store) OpenMigrator() (*migrate.Migrate, error) {
	sourceDriver, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	databaseDriver, err := migratepgx.WithInstance(stdlib.OpenDB(*s.Pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return nil, fmt.Errorf("open migration connection: %w", err)
	}
	return migrate.NewWithInstance("iofs", sourceDriver, "pgx5", databaseDriver)
}

// CheckSchemaVersion fails if an embedded migration has not been applied.
// It accepts a newer schema, so that old replicas can restart during an upgrade.
func (s *Store) CheckSchemaVersion(ctx context.Context) error {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	latestMigration, err := source.Parse(fileNames[len(fileNames)-1])
	if err != nil {
		return fmt.Errorf("parse migration file name: %w", err)
	}
	var version uint
	if err := s.Pool.QueryRow(ctx, "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version); err != nil {
		return fmt.Errorf("read schema version (run `vaiven migrate`): %w", err)
	}
	if version < latestMigration.Version {
		return fmt.Errorf("schema version is %d, expected %d: run `vaiven migrate`", version, latestMigration.Version)
	}
	return nil
}
