package test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vaiven/api"
)

var (
	contract       = must(api.LoadContract())
	contractRouter = must(legacy.NewRouter(contract))
)

// contractTransport fails the test when the response of an operation violates openapi.yaml.
type contractTransport struct {
	http.Transport
	t *testing.T
}

func (c *contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := c.Transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, err
	}
	if route, _, err := contractRouter.FindRoute(request); err == nil {
		contentType := response.Header.Get("Content-Type")
		isOtherFormat := contentType != "" && !strings.HasPrefix(contentType, "application/json")
		err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.StatusCode,
			Header:                 response.Header,
			Body:                   io.NopCloser(bytes.NewReader(body)),
			Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isOtherFormat},
		})
		assert.NoError(c.t, err, "response of %s %s violates the contract", request.Method, request.URL.Path)
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}

// createClient returns a client that sends token, unless it is empty, and a new Idempotency-Key per request.
func (s *testServer) createClient(token string) *api.ClientWithResponses {
	addHeaders := func(_ context.Context, request *http.Request) error {
		setDefaultHeaders(request, token)
		return nil
	}
	return must(api.NewClientWithResponses(s.url, api.WithHTTPClient(s.httpClient), api.WithRequestEditorFn(addHeaders)))
}

func setDefaultHeaders(request *http.Request, token string) {
	request.Header.Set("Idempotency-Key", uuid.NewString())
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
}

func withHeader(name, value string) api.RequestEditorFn {
	return func(_ context.Context, request *http.Request) error {
		request.Header.Set(name, value)
		return nil
	}
}

func withIdempotencyKey(key string) api.RequestEditorFn {
	return withHeader("Idempotency-Key", key)
}

func withAcceptLanguage(language string) api.RequestEditorFn {
	return withHeader("Accept-Language", language)
}

type apiResponse interface {
	StatusCode() int
	GetBody() []byte
}

type rawResponse struct {
	status int
	header http.Header
	body   []byte
}

func (r rawResponse) StatusCode() int { return r.status }
func (r rawResponse) GetBody() []byte { return r.body }

// sendRawRequest sends a request that the generated client cannot express. The body is labelled as JSON.
func (s *testServer) sendRawRequest(token, method, path, body string, editors ...api.RequestEditorFn) rawResponse {
	request := must(http.NewRequestWithContext(s.t.Context(), method, s.url+path, strings.NewReader(body)))
	request.Header.Set("Content-Type", "application/json")
	setDefaultHeaders(request, token)
	for _, editRequest := range editors {
		require.NoError(s.t, editRequest(s.t.Context(), request))
	}
	response, err := s.httpClient.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	return rawResponse{status: response.StatusCode, header: response.Header, body: must(io.ReadAll(response.Body))}
}

// must panics on an error that is not the test's subject, such as a failed loopback connection.
func must[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}

func requireSuccess[Response apiResponse](t *testing.T, response Response) Response {
	t.Helper()
	require.Less(t, response.StatusCode(), http.StatusMultipleChoices, "response body: %s", response.GetBody())
	return response
}

func requireError(t *testing.T, response apiResponse, expectedStatus int, expectedCode string) api.Error {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode(), "response body: %s", response.GetBody())
	var apiError api.Error
	require.NoError(t, json.Unmarshal(response.GetBody(), &apiError))
	require.Equal(t, expectedCode, apiError.Code)
	require.NotRegexp(t, `\{\w+\}`, apiError.Message, "message has an unfilled placeholder")
	return apiError
}
