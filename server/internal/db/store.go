// Package db holds the SQL queries, the code that sqlc generates from them, and transactions.
package db

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultConnectTimeout = 5 * time.Second
	afterCommitTimeout    = 10 * time.Second
	// minDefaultPoolSize replaces pgx's minimum of 4, which a few commits that wait for the disk can exhaust.
	minDefaultPoolSize = 10
)

// Store runs queries on the connection pool.
type Store struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open connects to databaseURL. Its pool_max_conns parameter sets the pool size.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	// A unique name lets other replicas see in pg_stat_activity that this process has died.
	poolConfig.ConnConfig.RuntimeParams["application_name"] = "vaiven-" + rand.Text()
	// At the default of 4, which assumes a spinning disk, a fleet's lists scan the drivers of all fleets.
	poolConfig.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	poolConfig.AfterConnect = configureConnection
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = max(poolConfig.MaxConns, minDefaultPoolSize)
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return &Store{Queries: New(pool), Pool: pool}, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// Responses must not depend on the process's time zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	registerUUIDEncoding(connection.TypeMap())
	// A replica that freezes or loses power in a transaction would otherwise hold its row locks for hours.
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '15s'")
	return err
}

// OpenConnection opens a connection outside the pool, for session state such as LISTEN or a lock.
func (s *Store) OpenConnection(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, s.Pool.Config().ConnConfig)
}

// Close waits for running queries and closes the pool.
func (s *Store) Close() {
	s.Pool.Close()
}

// Tx runs queries in one transaction.
type Tx struct {
	*Queries
	Pgx pgx.Tx

	afterCommitHooks []func(context.Context)
}

// AfterCommit registers hook to run after a successful commit, before WithTx returns.
// Hooks run in registration order, and the caller's cancellation does not stop them.
func (tx *Tx) AfterCommit(hook func(ctx context.Context)) {
	tx.afterCommitHooks = append(tx.afterCommitHooks, hook)
}

// WithTx calls run in a transaction, which commits if run returns nil. run must not use the Store:
// waiting for a second connection while holding one can deadlock the pool.
func (s *Store) WithTx(ctx context.Context, run func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginFunc(ctx, s.Pool, func(pgxTx pgx.Tx) error {
		tx = Tx{Queries: New(pgxTx), Pgx: pgxTx}
		return run(&tx)
	})
	if err != nil {
		return err
	}
	hookCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), afterCommitTimeout)
	defer cancel()
	for _, hook := range tx.afterCommitHooks {
		hook(hookCtx)
	}
	return nil
}

// IsConstraintViolation reports whether err was caused by the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}

// HasErrorCode reports whether err is a PostgreSQL error with code, a constant of package pgerrcode.
func HasErrorCode(err error, code string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == code
}

// ReplaceNoRows returns replacement if err is pgx.ErrNoRows, and otherwise err.
func ReplaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}
