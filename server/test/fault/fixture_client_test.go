package fault

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptrace"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"vaiven/api"
)

// requestFault is a network fault that is injected into a request.
type requestFault int

const (
	requestFaultNone requestFault = iota
	// requestFaultDuplicate sends the request twice at once.
	requestFaultDuplicate
	// requestFaultAbort closes the connection once the request is written, and then repeats the request.
	requestFaultAbort
)

var errNoReplica = errors.New("no replica is listening")

type request struct {
	method, path string
	body         any
	fault        requestFault
}

func buildPost(path string, body any) request {
	return request{method: http.MethodPost, path: path, body: body}
}

func buildGet(path string) request {
	return request{method: http.MethodGet, path: path}
}

// responseError is a response with a 4xx or 5xx status.
type responseError struct {
	status int
	code   string
}

func (e responseError) Error() string {
	return fmt.Sprintf("status %d, code %s", e.status, e.code)
}

func hasErrorCode(err error, codes ...string) bool {
	response, isResponse := errors.AsType[responseError](err)
	return isResponse && slices.Contains(codes, response.code)
}

// ignoreErrorCode returns nil if err is a response with code, and otherwise err.
func ignoreErrorCode(err error, code string) error {
	if hasErrorCode(err, code) {
		return nil
	}
	return err
}

// hasKnownOutcome reports whether err is a final result, after which the app discards its idempotency key.
func hasKnownOutcome(err error) bool {
	response, isResponse := errors.AsType[responseError](err)
	return err == nil || (isResponse && response.status < http.StatusInternalServerError && response.code != "request_in_progress")
}

// sendRequest performs one user action under one idempotency key, and decodes the response into result
// unless that is nil.
func (a *account) sendRequest(ctx context.Context, action request, result any) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	send := a.sendUntilResolved
	switch action.fault {
	case requestFaultDuplicate:
		send = a.sendDuplicates
	case requestFaultAbort:
		send = a.abortAndResend
	}
	body, err := send(ctx, action, uuid.NewString())
	if err != nil {
		return fmt.Errorf("%s %s: %w", action.method, action.path, err)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(body, result)
}

// sendDuplicates fails unless both copies of the request have the same outcome.
func (a *account) sendDuplicates(ctx context.Context, action request, key string) ([]byte, error) {
	a.cluster.recorder.incrementCounter(counterDuplicatedRequests)
	var duplicate errgroup.Group
	duplicate.Go(func() error {
		_, err := a.sendUntilResolved(ctx, action, key)
		return err
	})
	body, err := a.sendUntilResolved(ctx, action, key)
	if duplicateErr := duplicate.Wait(); !errors.Is(duplicateErr, err) {
		return nil, errors.New(fmt.Sprint("requests with one idempotency key have two outcomes: ", err, " and ", duplicateErr))
	}
	return body, err
}

func (a *account) abortAndResend(ctx context.Context, action request, key string) ([]byte, error) {
	a.cluster.recorder.incrementCounter(counterAbortedRequests)
	abortedCtx, abort := context.WithCancel(ctx)
	defer abort()
	trace := &httptrace.ClientTrace{WroteRequest: func(httptrace.WroteRequestInfo) { abort() }}
	_, _ = a.sendOnce(httptrace.WithClientTrace(abortedCtx, trace), action, key)
	return a.sendUntilResolved(ctx, action, key)
}

// sendUntilResolved repeats the request until its outcome is known.
func (a *account) sendUntilResolved(ctx context.Context, action request, key string) ([]byte, error) {
	for {
		body, err := a.sendOnce(ctx, action, key)
		if hasKnownOutcome(err) {
			return body, err
		}
		if waitErr := waitForDuration(ctx, retryInterval); waitErr != nil {
			return nil, fmt.Errorf("%w; last attempt: %w", waitErr, err)
		}
	}
}

func (a *account) sendOnce(ctx context.Context, action request, key string) ([]byte, error) {
	httpRequest, err := a.buildHTTPRequest(ctx, action, key)
	if err != nil {
		return nil, err
	}
	response, err := a.cluster.httpClient.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusBadRequest {
		return io.ReadAll(response.Body)
	}
	var apiError api.Error
	if err := json.NewDecoder(response.Body).Decode(&apiError); err != nil {
		return nil, err
	}
	a.cluster.recorder.incrementCounter(fmt.Sprintf("responses %d %s", response.StatusCode, apiError.Code))
	return nil, responseError{status: response.StatusCode, code: apiError.Code}
}

func (a *account) buildHTTPRequest(ctx context.Context, action request, key string) (*http.Request, error) {
	address, err := a.selectAddress()
	if err != nil {
		return nil, err
	}
	var body bytes.Buffer
	if action.body != nil {
		if err := json.NewEncoder(&body).Encode(action.body); err != nil {
			return nil, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, action.method, "http://"+address+action.path, &body)
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Authorization", "Bearer "+a.token)
	httpRequest.Header.Set("Idempotency-Key", key)
	return httpRequest, nil
}

// selectAddress acts as a round-robin load balancer over the account's listening replicas.
func (a *account) selectAddress() (string, error) {
	for range a.replicas {
		index := a.requestCount.Add(1) % uint64(len(a.replicas))
		if listening := a.replicas[index].listening.Load(); listening != nil {
			return listening.Address, nil
		}
	}
	return "", errNoReplica
}
