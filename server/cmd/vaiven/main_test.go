package main

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/internal/db"
	"vaiven/test/testdb"
)

const casinoFeature = `{"type":"Feature","geometry":{"type":"Point","coordinates":[7.428,43.739]},"properties":{"name":"Casino"}}` + "\n"

// executeCommand runs the command line in this process and returns its standard output.
func executeCommand(t *testing.T, arguments ...string) (string, error) {
	var output bytes.Buffer
	root := newRootCommand()
	root.Writer, root.ErrWriter = &output, io.Discard
	err := root.Run(t.Context(), append([]string{"vaiven"}, arguments...))
	return output.String(), err
}

// selectDatabase points the commands at databaseURL and returns a store on it.
func selectDatabase(t *testing.T, databaseURL string) *db.Store {
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("UPLOAD_DIRECTORY", t.TempDir())
	store, err := db.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

func countAddresses(t *testing.T, store *db.Store) (addressCount int) {
	require.NoError(t, store.Pool.QueryRow(t.Context(), "SELECT count(*) FROM addresses").Scan(&addressCount))
	return addressCount
}

func importFeatures(t *testing.T, content string) error {
	path := filepath.Join(t.TempDir(), "city.geojsonseq")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	_, err := executeCommand(t, "import-addresses", path)
	return err
}

func TestMigrate_LoadsBundledAddressesIntoEmptyDatabase(t *testing.T) {
	store := selectDatabase(t, testdb.CreateEmpty(t))

	_, err := executeCommand(t, "migrate")

	require.NoError(t, err)
	assert.Greater(t, countAddresses(t, store), 200_000)
}

func TestMigrate_KeepsImportedAddresses(t *testing.T) {
	store := selectDatabase(t, testdb.CreateMigrated(t))
	require.NoError(t, importFeatures(t, casinoFeature))

	_, err := executeCommand(t, "migrate")

	require.NoError(t, err)
	assert.Equal(t, 1, countAddresses(t, store))
}

func TestImportAddresses_NamesLineOfTruncatedFile(t *testing.T) {
	selectDatabase(t, testdb.CreateMigrated(t))

	assert.ErrorContains(t, importFeatures(t, casinoFeature+casinoFeature[:40]), "line 2")
}

func TestServe_FailsWithoutSecret(t *testing.T) {
	selectDatabase(t, testdb.CreateMigrated(t))
	t.Setenv("JWT_SECRET", "")

	_, err := executeCommand(t, "serve")

	assert.ErrorContains(t, err, "JWT_SECRET")
}
