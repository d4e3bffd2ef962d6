// Package media stores uploaded images on disk and controls who reads them.
package media

import (
	"context"
	"fmt"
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
	directory   string
	conversions *semaphore.Weighted
}

// NewService returns a Service that keeps its files in directory. Replicas must share it.
func NewService(store *db.Store, clock clock.Clock, directory string) *Service {
	return &Service{store: store, clock: clock, directory: directory, conversions: semaphore.NewWeighted(maxConversionCount)}
}

// CreateDirectory creates the upload directory if it is missing.
func (s *Service) CreateDirectory() error {
	if err := os.MkdirAll(s.directory, 0o750); err != nil {
		return fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	return nil
}

// ClaimUpload lets a record of tx reference url. It returns ErrUnknownUpload unless ownerID uploaded it.
func (s *Service) ClaimUpload(ctx context.Context, tx *db.Tx, ownerID uuid.UUID, url string) error {
	_, err := tx.ClaimUpload(ctx, db.ClaimUploadParams{URL: url, OwnerID: ownerID})
	return db.ReplaceNoRows(err, ErrUnknownUpload)
}

func (s *Service) getFilePath(url string) string {
	return filepath.Join(s.directory, path.Base(url))
}
