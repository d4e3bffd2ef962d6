// Package media stores uploaded images on disk and controls who reads them.
package media

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path"
	"path/filepath"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"vaiven/internal/clock"
	"vaiven/internal/db"
)

const (
	urlPrefix = "/files/"
	// maxConversionCount bounds memory: one 50-megapixel image needs several hundred megabytes.
	maxConversionCount = 2
)

// Service stores, serves and removes uploads.
type Service struct {
	store       *db.Store
	clock       clock.Clock
	logger      *slog.Logger
	directory   string
	conversions *semaphore.Weighted
}

// NewService creates directory if it is missing. Replicas must share it.
func NewService(store *db.Store, clock clock.Clock, logger *slog.Logger, directory string) (*Service, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	conversions := semaphore.NewWeighted(maxConversionCount)
	return &Service{store: store, clock: clock, logger: logger, directory: directory, conversions: conversions}, nil
}

// ClaimUpload lets a record of tx reference url. It returns ErrUnknownUpload unless ownerID uploaded it.
func (s *Service) ClaimUpload(ctx context.Context, tx *db.Tx, ownerID uuid.UUID, url string) error {
	_, err := tx.ClaimUpload(ctx, db.ClaimUploadParams{URL: url, OwnerID: ownerID})
	return db.ReplaceNoRows(err, ErrUnknownUpload)
}

func (s *Service) getFilePath(url string) string {
	return filepath.Join(s.directory, path.Base(url))
}
