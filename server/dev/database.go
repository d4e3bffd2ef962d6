package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"vaiven/internal/db"
	"vaiven/internal/geo"
)

const connectTimeout = 5 * time.Second

// prepareDatabase creates the database if it is missing, migrates it and loads the bundled addresses.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig := poolConfig.ConnConfig
	connectionConfig.ConnectTimeout = connectTimeout
	if err := createMissingDatabase(ctx, connectionConfig); err != nil {
		return describeConnectionError(err, connectionConfig)
	}

	store, err := db.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	if err := store.Migrate(ctx); err != nil {
		return err
	}
	return geo.LoadBundledAddresses(ctx, store)
}

func createMissingDatabase(ctx context.Context, connectionConfig *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !db.HasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return err
	}

	maintenanceConfig := connectionConfig.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connectionConfig.Database}.Sanitize())
	return err
}

// describeConnectionError replaces pgx's line per connection attempt with one line.
func describeConnectionError(err error, connectionConfig *pgx.ConnConfig) error {
	address := fmt.Sprintf("%s:%d", connectionConfig.Host, connectionConfig.Port)
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return fmt.Errorf("cannot use PostgreSQL at %s: %s; set DATABASE_URL", address, serverError.Message)
	}
	return fmt.Errorf("cannot reach PostgreSQL at %s: start it, or set DATABASE_URL", address)
}
