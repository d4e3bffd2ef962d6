package media

import (
	"context"
	"fmt"
	"mime"
	"os"
	"path"

	"github.com/google/uuid"

	"vaiven/internal/apperror"
	"vaiven/internal/db"
)

const (
	publicCacheControl  = "public, max-age=604800, immutable"
	privateCacheControl = "private, no-store"
)

// File is an upload with its response headers.
type File struct {
	Content      []byte
	ContentType  string
	CacheControl string
}

// ReadFile returns the upload called name. Restaurant and menu images are public; any other upload
// is readable by its owner and by the parties of the job that references it. viewerID is uuid.Nil for a
// request without a token.
func (s *Service) ReadFile(ctx context.Context, viewerID uuid.UUID, name string) (File, error) {
	url := urlPrefix + name
	access, err := s.store.GetUploadAccess(ctx, db.GetUploadAccessParams{URL: url, ViewerID: viewerID})
	if err != nil {
		return File{}, db.ReplaceNoRows(err, apperror.ErrNotFound)
	}

	file := File{ContentType: mime.TypeByExtension(path.Ext(url))}
	switch {
	case access.IsPublic:
		file.CacheControl = publicCacheControl
	case access.IsViewerAllowed:
		file.CacheControl = privateCacheControl
	case viewerID == uuid.Nil:
		return File{}, apperror.ErrUnauthenticated
	default:
		return File{}, apperror.ErrNotFound
	}
	if file.Content, err = os.ReadFile(s.getFilePath(url)); err != nil {
		return File{}, fmt.Errorf("read upload from UPLOAD_DIRECTORY: %w", err)
	}
	return file, nil
}
