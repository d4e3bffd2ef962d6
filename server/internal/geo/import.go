package geo

import (
	"bytes"
	"context"
	_ "embed" // Embeds the bundled addresses.
	"errors"
	"fmt"
	"io"

	"vaiven/internal/db"
)

const importBatchSize = 20_000

//go:embed data/montevideo.geojsonseq.gz
var bundledAddresses []byte

// ImportAddresses replaces all addresses with those of input, the output of
// `osmium export -f geojsonseq`, plain or gzip-compressed. On error nothing changes.
// onProgress receives the running address count after each batch.
func ImportAddresses(ctx context.Context, store *db.Store, input io.Reader, onProgress func(addressCount int)) error {
	return store.WithTx(ctx, func(tx *db.Tx) error {
		return replaceAddresses(ctx, tx, input, onProgress)
	})
}

// LoadBundledAddresses imports Montevideo's addresses if the address table is empty.
func LoadBundledAddresses(ctx context.Context, store *db.Store) error {
	return store.WithTx(ctx, func(tx *db.Tx) error {
		if err := tx.LockAddressDataset(ctx); err != nil {
			return fmt.Errorf("lock address dataset: %w", err)
		}
		hasAddresses, err := tx.HasAddresses(ctx)
		if err != nil {
			return fmt.Errorf("check for addresses: %w", err)
		}
		if hasAddresses {
			return nil
		}
		return replaceAddresses(ctx, tx, bytes.NewReader(bundledAddresses), func(int) {})
	})
}

func replaceAddresses(ctx context.Context, tx *db.Tx, input io.Reader, onProgress func(addressCount int)) error {
	// A slow input leaves the transaction idle between batches.
	if _, err := tx.Pgx.Exec(ctx, "SET LOCAL idle_in_transaction_session_timeout = 0"); err != nil {
		return fmt.Errorf("disable idle transaction timeout: %w", err)
	}
	// The row lock of this update serializes concurrent imports.
	if err := tx.IncrementAddressVersion(ctx); err != nil {
		return fmt.Errorf("increment address version: %w", err)
	}
	if err := tx.DeleteAddresses(ctx); err != nil {
		return fmt.Errorf("delete addresses: %w", err)
	}

	addressCount := 0
	batch := make([]db.CopyAddressesParams, 0, importBatchSize)
	flushBatch := func() error {
		if _, err := tx.CopyAddresses(ctx, batch); err != nil {
			return fmt.Errorf("copy addresses: %w", err)
		}
		addressCount += len(batch)
		batch = batch[:0]
		onProgress(addressCount)
		return nil
	}
	err := readAddresses(input, func(address db.Address) (err error) {
		if len(batch) == importBatchSize {
			err = flushBatch()
		}
		batch = append(batch, db.CopyAddressesParams(address))
		return err
	})
	if err != nil {
		return err
	}
	if len(batch) == 0 {
		return errors.New("no feature has a name, or addr:street and addr:housenumber")
	}
	return flushBatch()
}
