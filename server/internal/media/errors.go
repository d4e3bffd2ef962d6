package media

import "vaiven/internal/apperror"

// Errors of uploads.
var (
	ErrImageTooLarge    = apperror.New(apperror.TooLarge, "image_too_large")
	ErrUnsupportedImage = apperror.New(apperror.UnsupportedMedia, "unsupported_image")
	ErrTooManyUploads   = apperror.New(apperror.RateLimited, "too_many_uploads")
	ErrUnknownUpload    = apperror.New(apperror.Invalid, "unknown_upload")
)
