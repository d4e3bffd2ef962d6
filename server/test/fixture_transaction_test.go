package test

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// blockedRequest is a request that waits for a lock held by the test's transaction.
type blockedRequest struct {
	server   *testServer
	tx       pgx.Tx
	response chan apiResponse
}

// blockRequest runs lockingStatement in a transaction, calls sendRequest, and returns once it is blocked.
func (s *testServer) blockRequest(lockingStatement string, sendRequest func() apiResponse) blockedRequest {
	s.t.Helper()
	connection := must(s.app.Store.OpenConnection(s.t.Context()))
	s.t.Cleanup(func() { connection.Close(context.Background()) })
	request := blockedRequest{server: s, tx: must(connection.Begin(s.t.Context())), response: make(chan apiResponse, 1)}
	request.executeSQL(lockingStatement)

	go func() { request.response <- sendRequest() }()
	s.waitForBlockedStatements(1)
	return request
}

func (s *testServer) waitForBlockedStatements(statementCount int) {
	waitUntil(s.t, func() bool {
		return s.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == statementCount
	})
}

func (r blockedRequest) executeSQL(statement string) {
	r.server.t.Helper()
	_, err := r.tx.Exec(r.server.t.Context(), statement)
	require.NoError(r.server.t, err)
}

func (r blockedRequest) commitAndGetResponse() apiResponse {
	r.server.t.Helper()
	require.NoError(r.server.t, r.tx.Commit(r.server.t.Context()))
	return <-r.response
}
