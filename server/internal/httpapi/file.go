package httpapi

import (
	"bytes"
	"context"

	"vaiven/api"
)

// UploadFile handles POST /files.
func (h *Handler) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	file, err := h.Media.StoreUpload(ctx, getProfileID(ctx), request.Body)
	return api.UploadFile201JSONResponse(file), err
}

// GetFile handles GET /files/{name}.
func (h *Handler) GetFile(ctx context.Context, request api.GetFileRequestObject) (api.GetFileResponseObject, error) {
	file, err := h.Media.ReadFile(ctx, getProfileID(ctx), request.Name)
	return api.GetFile200ImageResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		ContentType:   file.ContentType,
		Headers:       api.GetFile200ResponseHeaders{CacheControl: file.CacheControl},
	}, err
}
