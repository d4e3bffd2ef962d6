package httpapi

import (
	"bytes"
	"context"
	"errors"

	"vaiven/api"
	"vaiven/internal/apperror"
	"vaiven/internal/share"
)

// CreateShareLink handles POST /jobs/{id}/share.
func (h *Handler) CreateShareLink(ctx context.Context, request api.CreateShareLinkRequestObject) (api.CreateShareLinkResponseObject, error) {
	link, err := h.Shares.CreateLink(ctx, getProfileID(ctx), request.ID)
	return api.CreateShareLink201JSONResponse(link), err
}

// GetSharePage handles GET /share/{token}. A browser opens it, so its 404 is a page too.
func (h *Handler) GetSharePage(ctx context.Context, request api.GetSharePageRequestObject) (api.GetSharePageResponseObject, error) {
	headers := api.GetSharePage200ResponseHeaders{CacheControl: "no-store", ContentSecurityPolicy: share.ContentSecurityPolicy}
	html, err := h.Shares.RenderPage(ctx, request.Token)
	if errors.Is(err, apperror.ErrNotFound) {
		html, err = share.RenderExpiredPage(ctx)
		return api.GetSharePage404TextHTMLResponse{Body: bytes.NewReader(html), Headers: api.GetSharePage404ResponseHeaders(headers)}, err
	}
	return api.GetSharePage200TextHTMLResponse{Body: bytes.NewReader(html), Headers: headers}, err
}
