package httpapi

import (
	"bytes"
	"context"
	"io"
	"mime"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"vaiven/internal/i18n"
	"vaiven/internal/text"
)

const (
	jsonContentType      = "application/json"
	multipartContentType = "multipart/form-data"

	maxJSONBodyBytes = 1 << 20
	// maxUploadBodyBytes leaves room for multipart framing around the largest accepted file.
	maxUploadBodyBytes = 11 << 20
)

type requestBodyContextKey struct{}

// getRequestBody returns the bytes that validateRequest read. It is nil for an upload.
func getRequestBody(ctx context.Context) []byte {
	body, _ := ctx.Value(requestBodyContextKey{}).([]byte)
	return body
}

// validateRequest limits the body's size and checks the parameters and the JSON body against the contract.
// An upload is not buffered: its handler reads and checks it.
func (h *Handler) validateRequest(operation operation) middlewareFunc {
	options := &openapi3filter.Options{
		ExcludeRequestBody:  !operation.acceptsContentType(jsonContentType),
		SkipSettingDefaults: true,
		// Handlers receive the validated value. Decoding again would also bind an unvalidated "NAME" to name.
		KeepValidatedValue: true,
	}
	route := operation.getRouteWithoutSecurity()
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			body, err := readBody(w, r, operation)
			if err != nil {
				h.writeRequestError(w, r, err)
				return
			}
			if !isValidURLText(r.URL) || !text.IsStorableJSON(body) {
				h.writeError(w, r, errInvalidCharacters)
				return
			}
			r = r.WithContext(context.WithValue(r.Context(), requestBodyContextKey{}, body))
			input := &openapi3filter.RequestValidationInput{Request: r, PathParams: getPathParams(r), Route: route, Options: options}
			if err := openapi3filter.ValidateRequest(r.Context(), input); err != nil {
				h.writeRequestError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// readBody returns the body, and leaves r.Body ready to be read again. It returns nil for an upload.
func readBody(w http.ResponseWriter, r *http.Request, operation operation) ([]byte, error) {
	if operation.acceptsContentType(multipartContentType) {
		r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
		return nil, requireContentType(r, multipartContentType)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if err != nil {
		return nil, err
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	if len(body) > 0 && operation.acceptsContentType(jsonContentType) {
		return body, requireContentType(r, jsonContentType)
	}
	return body, nil
}

func requireContentType(r *http.Request, expectedType string) error {
	if mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type")); mediaType != expectedType {
		return errUnsupportedContentType.WithParams(i18n.Params{"contentType": expectedType})
	}
	return nil
}

func getPathParams(r *http.Request) map[string]string {
	routeParams := chi.RouteContext(r.Context()).URLParams
	pathParams := make(map[string]string, len(routeParams.Keys))
	for index, name := range routeParams.Keys {
		pathParams[name] = routeParams.Values[index]
	}
	return pathParams
}

// isValidURLText reports whether the decoded path and query are UTF-8 without NUL, as PostgreSQL requires.
func isValidURLText(requestURL *url.URL) bool {
	query, err := url.QueryUnescape(requestURL.RawQuery)
	decoded := requestURL.Path + "?" + query
	return err == nil && utf8.ValidString(decoded) && !strings.ContainsRune(decoded, 0)
}
