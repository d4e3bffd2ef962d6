package test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/db"
	"vaiven/test/testdb"
)

func openStore(t *testing.T, databaseURL string) *db.Store {
	store := must(db.Open(t.Context(), databaseURL))
	t.Cleanup(store.Close)
	return store
}

func TestMigrate_SucceedsOnSeveralReplicasAtOnce(t *testing.T) {
	t.Parallel()
	store := openStore(t, testdb.CreateEmpty(t))

	failures := runConcurrently(3, func(int) error { return store.Migrate(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	assert.NoError(t, store.CheckSchemaVersion(t.Context()))
}

func TestMigrate_KeepsDataWhenRepeated(t *testing.T) {
	t.Parallel()
	server := createTestServer(t)
	customer := server.createAccount("Ana")

	require.NoError(t, server.app.Store.Migrate(t.Context()))

	assert.Equal(t, "Ana", customer.getProfile().Name)
}

func TestMigrations_ApplyAgainAfterFullRollback(t *testing.T) {
	t.Parallel()
	migrator := must(openStore(t, testdb.CreateMigrated(t)).OpenMigrator())
	defer migrator.Close()

	require.NoError(t, migrator.Down())

	assert.NoError(t, migrator.Up())
}

func TestCheckSchemaVersion_RejectsOutdatedSchema(t *testing.T) {
	t.Parallel()
	store := openStore(t, testdb.CreateMigrated(t))
	migrator := must(store.OpenMigrator())
	defer migrator.Close()

	require.NoError(t, migrator.Steps(-1))

	assert.ErrorContains(t, store.CheckSchemaVersion(t.Context()), "vaiven migrate")
}
