package httpapi

import (
	"context"

	"vaiven/api"
)

// RequestSignInCode handles POST /auth/request-code.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Auth.RequestSignInCode(ctx, *request.Body)
}

// VerifySignInCode handles POST /auth/verify.
func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.Auth.SignIn(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(session), err
}

// RefreshSession handles POST /auth/refresh.
func (h *Handler) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, getCaller(ctx))
	return api.RefreshSession200JSONResponse(session), err
}

// SignOut handles POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.SignOut(ctx, getCaller(ctx))
}

// RequestIdentifierCode handles POST /me/identifiers/request-code.
func (h *Handler) RequestIdentifierCode(ctx context.Context, request api.RequestIdentifierCodeRequestObject) (api.RequestIdentifierCodeResponseObject, error) {
	return api.RequestIdentifierCode204Response{}, h.Auth.RequestIdentifierCode(ctx, getProfileID(ctx), *request.Body)
}

// VerifyIdentifier handles POST /me/identifiers/verify.
func (h *Handler) VerifyIdentifier(ctx context.Context, request api.VerifyIdentifierRequestObject) (api.VerifyIdentifierResponseObject, error) {
	profile, err := h.Auth.VerifyIdentifier(ctx, getProfileID(ctx), *request.Body)
	return api.VerifyIdentifier200JSONResponse(profile), err
}
