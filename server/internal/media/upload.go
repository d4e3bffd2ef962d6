package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/google/uuid"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

const (
	fileField         = "file"
	maxFileBytes      = 10 << 20
	maxUnclaimedCount = 100
)

// StoreUpload converts and stores the image in the field "file" of form. Only ownerID can read
// it until a record references it.
func (s *Service) StoreUpload(ctx context.Context, ownerID uuid.UUID, form *multipart.Reader) (api.UploadedFile, error) {
	original, err := readFileField(form)
	if err != nil {
		return api.UploadedFile{}, err
	}
	unclaimedCount, err := s.store.CountUnclaimedUploads(ctx, ownerID)
	if err != nil {
		return api.UploadedFile{}, fmt.Errorf("count unclaimed uploads: %w", err)
	}
	if unclaimedCount >= maxUnclaimedCount {
		return api.UploadedFile{}, ErrTooManyUploads.WithRetryAfter(unclaimedRetention)
	}
	converted, extension, err := s.convertWithinLimit(ctx, original)
	if err != nil {
		return api.UploadedFile{}, err
	}

	// The row precedes the file, so that the cleanup finds whatever a failed write leaves.
	url := urlPrefix + uuid.NewString() + extension
	if err := s.store.CreateUpload(ctx, db.CreateUploadParams{URL: url, OwnerID: ownerID, CreatedAt: s.clock.Now()}); err != nil {
		return api.UploadedFile{}, fmt.Errorf("create upload: %w", err)
	}
	if err := writeFileDurably(s.getFilePath(url), converted); err != nil {
		return api.UploadedFile{}, fmt.Errorf("write upload: %w", err)
	}
	return api.UploadedFile{URL: url}, nil
}

func (s *Service) convertWithinLimit(ctx context.Context, original []byte) (converted []byte, extension string, err error) {
	if err := s.conversions.Acquire(ctx, 1); err != nil {
		return nil, "", err
	}
	defer s.conversions.Release(1)
	return convertImage(original)
}

func readFileField(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	for err == nil && part.FormName() != fileField {
		part, err = form.NextPart()
	}
	var content []byte
	if err == nil {
		content, err = io.ReadAll(http.MaxBytesReader(nil, part, maxFileBytes))
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, ErrImageTooLarge
	}
	if err != nil {
		return nil, apperror.NewFieldError(fileField)
	}
	return content, nil
}

func writeFileDurably(filePath string, content []byte) error {
	file, err := os.OpenFile(filePath, os.O_WRONLY|os.O_CREATE|os.O_EXCL|os.O_SYNC, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Close())
}
