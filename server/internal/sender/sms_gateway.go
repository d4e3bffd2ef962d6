// Package sender holds the production senders of sign-in codes.
package sender

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
)

// gatewayClient follows no redirect: a redirected POST becomes a GET, which would succeed without sending.
var gatewayClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// SMSGateway posts {to, text} to the host's HTTP gateway.
type SMSGateway struct {
	URL string
	// Token is sent as a bearer token unless it is empty.
	Token string
}

// SendSMS succeeds when the gateway responds with a 2xx status.
func (g SMSGateway) SendSMS(ctx context.Context, to, text string) error {
	body, err := json.Marshal(map[string]string{"to": to, "text": text})
	if err != nil {
		return fmt.Errorf("encode SMS gateway request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.URL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create SMS gateway request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if g.Token != "" {
		request.Header.Set("Authorization", "Bearer "+g.Token)
	}

	response, err := gatewayClient.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, whose query may contain a key.
		return fmt.Errorf("call SMS gateway: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway responded with status %d", response.StatusCode)
	}
	return nil
}
