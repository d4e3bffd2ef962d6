package sender

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
)

// smtpTimeout limits a stalled exchange; go-mail applies the context only while dialing.
const smtpTimeout = 10 * time.Second

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// SMTP sends mail through the host's server, on one connection per message.
type SMTP struct {
	client *mail.Client
	from   string
}

// NewSMTP reads smtp://[user:password@]host[:port] (STARTTLS) or smtps://... (implicit TLS).
// TLS is required, except for smtp:// on a loopback address.
func NewSMTP(serverURL, from string) (*SMTP, error) {
	server, err := url.Parse(serverURL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	port, err := strconv.Atoi(cmp.Or(server.Port(), defaultPortByScheme[server.Scheme]))
	if err != nil {
		return nil, fmt.Errorf("parse port of SMTP_URL: %w", err)
	}

	options := []mail.Option{mail.WithPort(port), mail.WithTimeout(smtpTimeout)}
	authType := mail.SMTPAuthAutoDiscover
	if server.Scheme == "smtps" {
		options = append(options, mail.WithSSL())
	} else if server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback() {
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		// Auto-discovery excludes PLAIN on an unencrypted connection.
		authType = mail.SMTPAuthPlainNoEnc
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options, mail.WithSMTPAuth(authType), mail.WithUsername(server.User.Username()), mail.WithPassword(password))
	}

	client, err := mail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_URL: %w", err)
	}
	return &SMTP{client: client, from: from}, nil
}

// SendMail succeeds when the server accepts the message.
func (s *SMTP) SendMail(ctx context.Context, to, subject, text string) error {
	message := mail.NewMsg()
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(to); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, text)
	return s.client.DialAndSendWithContext(ctx, message)
}
