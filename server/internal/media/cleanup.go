package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"vaiven/internal/db"
)

// unclaimedRetention is the time that a user has to save the form in which a photo was chosen.
const unclaimedRetention = 24 * time.Hour

// RemoveUnreferencedUploads removes the uploads that lost their last reference or their owner,
// and those that no record claimed within a day.
func (s *Service) RemoveUnreferencedUploads(ctx context.Context) error {
	// Files are removed before the commit, so that the next run repeats an interrupted one.
	return s.store.WithTx(ctx, func(tx *db.Tx) error {
		urls, err := tx.DeleteUnreferencedUploads(ctx, s.clock.Now().Add(-unclaimedRetention))
		if err != nil {
			return fmt.Errorf("delete unreferenced uploads: %w", err)
		}
		for _, url := range urls {
			if err := os.Remove(s.getFilePath(url)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
		return nil
	})
}
