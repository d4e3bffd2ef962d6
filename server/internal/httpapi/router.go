package httpapi

import (
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"

	"vaiven/api"
	"vaiven/internal/apperror"
)

type middlewareFunc = func(next http.Handler) http.Handler

// NewRouter serves every operation of the contract, each behind the middleware that it needs.
func NewRouter(h *Handler) (http.Handler, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	strictHandler := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeRequestError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	// The generated routes run their own middleware option after parsing parameters. Copying them
	// to a second router puts authentication and limits first.
	generatedRoutes := chi.NewRouter()
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: generatedRoutes, ErrorHandlerFunc: h.writeRequestError})

	router := chi.NewRouter()
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { h.writeError(w, r, apperror.ErrNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { h.writeError(w, r, errMethodNotAllowed) })

	limiters := h.newRateLimiters()
	err = chi.Walk(generatedRoutes, func(method, path string, endpoint http.Handler, _ ...middlewareFunc) error {
		operation := findOperation(contract, method, path)
		if operation.ID == "reportLocation" {
			endpoint = http.HandlerFunc(h.serveLocationReport)
		}
		router.With(h.selectMiddleware(operation, limiters)...).Method(method, path, endpoint)
		return nil
	})
	return router, err
}

// selectMiddleware returns the middleware of one operation, outermost first.
func (h *Handler) selectMiddleware(operation operation, limiters rateLimiters) []middlewareFunc {
	switch operation.ID {
	case "getHealth", "probeHealth", "getReadiness":
		return []middlewareFunc{h.recordMetrics(operation)}
	case "reportLocation":
		// Every online driver calls this every 5 s, so it makes no query and writes no log line.
		return []middlewareFunc{h.recordMetrics(operation), h.verifyTokenOnly}
	}

	chain := []middlewareFunc{
		h.recordMetrics(operation),
		h.logRequest(operation),
		h.recoverPanic,
		prepareRequest(operation),
		h.authenticateCaller(operation),
		limiters.resolveClientIP,
		limiters.limitRequests,
		h.validateRequest(operation),
	}
	switch {
	case operation.ID == "requestSignInCode" || operation.ID == "requestIdentifierCode":
		return append(chain, limiters.limitCodeRequests)
	case operation.ID == "openSocket":
		return append(chain, exposeRequest)
	case operation.storesIdempotencyKey():
		// Recovering inside the claim turns a handler's panic into a 500, which releases the key.
		return append(chain, h.enforceIdempotency(operation), h.recoverPanic)
	default:
		return chain
	}
}
