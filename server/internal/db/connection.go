package db

import (
	"context"
	"errors"
	"io"
	"net"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
)

const statementRetryInterval = 50 * time.Millisecond

// IsConnectionError reports whether err means that a connection could not be opened or was lost.
// A statement that fails this way may have committed.
func IsConnectionError(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || (isPostgresError && postgresError.SeverityUnlocalized == "FATAL") ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

// RetryStatement repeats an idempotent statement after connection errors, for at most timeout and even
// if ctx is cancelled. After a database restart, each recently used connection of the pool fails once.
func RetryStatement(ctx context.Context, timeout time.Duration, runStatement func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), timeout)
	defer cancel()
	for {
		err := runStatement(ctx)
		if !IsConnectionError(err) {
			return err
		}
		select {
		case <-ctx.Done():
			return err
		case <-time.After(statementRetryInterval):
		}
	}
}
