package httpapi

import (
	"context"
	"net/http"
	"time"

	"vaiven/internal/i18n"
)

const (
	// requestTimeout is below the app's 15 s, so that a retry finds the first request finished.
	requestTimeout = 12 * time.Second
	// UploadTimeout is the longest time that any request may take.
	UploadTimeout = time.Minute
)

// prepareRequest adds the language and the timeout to the context, and sets the default response headers.
func prepareRequest(operation operation) middlewareFunc {
	timeout := requestTimeout
	if operation.acceptsContentType(multipartContentType) {
		timeout = UploadTimeout
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			w.Header().Set("Cache-Control", "no-store")
			w.Header().Set("X-Content-Type-Options", "nosniff")

			ctx := i18n.WithLanguage(r.Context(), i18n.MatchLanguage(r.Header.Get("Accept-Language")))
			if operation.changesState() {
				// A disconnect during COMMIT would leave the outcome unknown and the response unstored.
				ctx = context.WithoutCancel(ctx)
			}
			ctx, cancel := context.WithTimeout(ctx, timeout)
			defer cancel()
			next.ServeHTTP(w, r.WithContext(ctx))
		})
	}
}
