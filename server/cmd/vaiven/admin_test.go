package main

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
	"vaiven/internal/db"
	"vaiven/test/testdb"
)

func TestAdmin_PrintsAuditRecordWithOperator(t *testing.T) {
	store := selectDatabase(t, testdb.CreateMigrated(t))
	profile, err := store.CreateProfile(t.Context(), db.CreateProfileParams{Language: api.LanguageEn, CreatedAt: time.Now()})
	require.NoError(t, err)

	output, err := executeCommand(t, "admin", "suspend-account", "--operator", "marta", profile.ID.String())

	require.NoError(t, err)
	assert.Contains(t, output, `"operator": "marta"`)
	assert.Contains(t, output, `"action": "suspend-account"`)
}

func TestAdmin_ReportsUnknownIDInEveryCommand(t *testing.T) {
	selectDatabase(t, testdb.CreateMigrated(t))

	for _, subcommand := range newAdminCommand().Commands {
		_, err := executeCommand(t, "admin", subcommand.Name, uuid.NewString())
		assert.ErrorContains(t, err, "not_found", subcommand.Name)
	}
}

func TestAdmin_PrintsUsageWithoutArgument(t *testing.T) {
	_, err := executeCommand(t, "admin", "reset-drop-code")

	assert.ErrorContains(t, err, "usage: vaiven admin reset-drop-code JOB_ID")
}

func TestAdmin_CreatesNoUploadDirectory(t *testing.T) {
	selectDatabase(t, testdb.CreateMigrated(t))
	uploadDirectory := filepath.Join(t.TempDir(), "uploads")
	t.Setenv("UPLOAD_DIRECTORY", uploadDirectory)

	_, err := executeCommand(t, "admin", "find-job", "K7Q2")

	require.ErrorContains(t, err, "not_found")
	assert.NoDirExists(t, uploadDirectory)
}
