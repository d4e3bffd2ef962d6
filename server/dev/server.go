package main

import (
	"context"
	"log/slog"
	"net"
	"os"

	"vaiven/dev/account"
	"vaiven/dev/simulation"
	"vaiven/internal/app"
	"vaiven/internal/config"
)

// devServer is the production server with fakes at its edges and the /dev endpoints in front.
type devServer struct {
	*app.App
	authenticator account.Authenticator
	endpoints     *devEndpoints
}

func newDevServer(ctx context.Context, serverConfig config.Config, listener net.Listener, isSimulationEnabled bool) (devServer, error) {
	codes := &fakeCodeSender{}
	authenticator := account.Authenticator{APIURL: buildLocalURL(listener), GetCode: codes.getLatestCode}
	endpoints := &devEndpoints{codes: codes, clock: &offsetClock{}, simulation: simulation.New(authenticator, isSimulationEnabled)}
	server, err := app.New(ctx, serverConfig, app.Dependencies{
		Clock:          endpoints.clock,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: serverConfig.LogLevel})),
		SMSSender:      codes,
		MailSender:     codes,
		WrapPushSender: endpoints.pushes.wrapSender,
		WrapHandler:    endpoints.wrapHandler,
		AllowedOrigins: []string{"*"},
	})
	return devServer{App: server, authenticator: authenticator, endpoints: endpoints}, err
}

// buildLocalURL returns the URL at which this process reaches listener.
func buildLocalURL(listener net.Listener) string {
	host, port, _ := net.SplitHostPort(listener.Addr().String())
	if net.ParseIP(host).IsUnspecified() {
		host = "127.0.0.1"
	}
	return "http://" + net.JoinHostPort(host, port)
}
