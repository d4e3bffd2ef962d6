package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"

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

// EraseAccount removes the account's uploads and the pickup photos of its jobs, once tx has
// committed the removal of their references. If that fails, the scheduled cleanup removes them.
func (s *Service) EraseAccount(_ context.Context, tx *db.Tx, profileID uuid.UUID) error {
	tx.AfterCommit(func(ctx context.Context) {
		if err := s.RemoveUnreferencedUploads(ctx); err != nil {
			s.logger.ErrorContext(ctx, "remove uploads of deleted account", "profile_id", profileID, "error", err)
		}
	})
	return nil
}
