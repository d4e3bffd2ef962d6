// Package testdb gives each test its own PostgreSQL database, on the server that DATABASE_URL names.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib" // pgtestdb connects through database/sql.
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"vaiven/internal/db"
	"vaiven/migrations"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432"

// CreateMigrated returns the URL of a new database, copied from a migrated template.
// The database is dropped when the test passes, and kept for inspection when it fails.
func CreateMigrated(t testing.TB) string {
	t.Helper()
	return createDatabase(t, templateMigrator{})
}

// CreateEmpty is like CreateMigrated, but the database has no tables.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "parse DATABASE_URL")
	password, _ := server.User.Password()
	database := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  url.QueryEscape(password),
		Database:                  "postgres",
		Options:                   cmp.Or(server.RawQuery, "sslmode=disable"),
		ForceTerminateConnections: true,
	}, migrator)
	// Small pools keep parallel tests within PostgreSQL's default of 100 connections.
	return database.URL() + "&pool_max_conns=4"
}

type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	store, err := db.Open(ctx, template.URL())
	if err != nil {
		return err
	}
	defer store.Close()
	return store.Migrate(ctx)
}
