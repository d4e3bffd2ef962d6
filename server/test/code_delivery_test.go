package test

import (
	"encoding/json"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http"
	"net/http/httptest"
	"net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"

	"vaiven/api"
	"vaiven/internal/app"
)

const existingMailbox = "ana@example.com"

var withProductionSenders = withDependencies(func(d *app.Dependencies) { d.SMSSender, d.MailSender = nil, nil })

// mailSession requires the password "p@ss", accepts mail for existingMailbox and passes on its body.
type mailSession struct {
	bodies          chan<- string
	isAuthenticated bool
}

func (s *mailSession) Reset()                   {}
func (s *mailSession) Logout() error            { return nil }
func (s *mailSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *mailSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == "vaiven" && password == "p@ss"
		return nil
	}), nil
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *mailSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to != existingMailbox {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + to}
	}
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	message := must(mail.ReadMessage(reader))
	s.bodies <- string(must(io.ReadAll(quotedprintable.NewReader(message.Body))))
	return nil
}

func createServerWithSMTP(t *testing.T) (*testServer, <-chan string) {
	bodies := make(chan string, 1)
	mailServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &mailSession{bodies: bodies}, nil }))
	mailServer.AllowInsecureAuth = true
	listener := must(net.Listen("tcp", "127.0.0.1:0"))
	go func() { _ = mailServer.Serve(listener) }()
	t.Cleanup(func() { mailServer.Close() })

	return createTestServer(t, withProductionSenders,
		withSetting("SMTP_URL", "smtp://vaiven:p%40ss@"+listener.Addr().String()),
		withSetting("SMTP_FROM", "Vaiven <codes@example.com>"),
	), bodies
}

func createServerWithSMSGateway(t *testing.T, handleRequest http.HandlerFunc) *testServer {
	gateway := httptest.NewServer(handleRequest)
	t.Cleanup(gateway.Close)
	return createTestServer(t, withProductionSenders,
		withSetting("SMS_GATEWAY_URL", gateway.URL),
		withSetting("SMS_GATEWAY_TOKEN", "gateway-token"),
	)
}

func TestSMTP_DeliversCodeThatSignsIn(t *testing.T) {
	t.Parallel()
	server, bodies := createServerWithSMTP(t)

	requireSuccess(t, must(server.anonymous.RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Email: new(existingMailbox)})))

	verification := api.CodeVerification{Email: new(existingMailbox), Code: codePattern.FindString(<-bodies)}
	requireSuccess(t, must(server.anonymous.VerifySignInCodeWithResponse(t.Context(), verification)))
}

func TestSMTP_LogsRejectionWithoutRecipient(t *testing.T) {
	t.Parallel()
	server, _ := createServerWithSMTP(t)

	response := must(server.anonymous.RequestSignInCodeWithResponse(t.Context(), api.CodeRequest{Email: new("eva@example.com")}))

	requireError(t, response, http.StatusServiceUnavailable, "code_delivery_failed")
	assert.Contains(t, server.logOutput.String(), "no mailbox")
	assert.NotContains(t, server.logOutput.String(), "eva@example.com")
}

func TestSMSGateway_DeliversCodeThatSignsIn(t *testing.T) {
	t.Parallel()
	messages := make(chan map[string]string, 1)
	server := createServerWithSMSGateway(t, func(_ http.ResponseWriter, r *http.Request) {
		var message map[string]string
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&message))
		assert.Equal(t, "Bearer gateway-token", r.Header.Get("Authorization"))
		messages <- message
	})

	requireSuccess(t, server.sendCodeRequest(signInPhone))

	message := <-messages
	assert.Equal(t, signInPhone, message["to"])
	requireSuccess(t, server.verifyPhoneCode(signInPhone, codePattern.FindString(message["text"])))
}

func TestSMSGateway_ReportsErrorStatus(t *testing.T) {
	t.Parallel()
	server := createServerWithSMSGateway(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusBadGateway) })

	requireError(t, server.sendCodeRequest(signInPhone), http.StatusServiceUnavailable, "code_delivery_failed")
}

func TestSMSGateway_TreatsRedirectAsFailure(t *testing.T) {
	t.Parallel()
	server := createServerWithSMSGateway(t, func(w http.ResponseWriter, r *http.Request) {
		if r.Method == http.MethodPost {
			http.Redirect(w, r, "/login", http.StatusFound)
		}
	})

	requireError(t, server.sendCodeRequest(signInPhone), http.StatusServiceUnavailable, "code_delivery_failed")
}
