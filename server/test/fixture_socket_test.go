package test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type socketEvent struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// testSocket records every event of one connection, and checks it against the contract.
type testSocket struct {
	t          *testing.T
	connection *websocket.Conn

	mutex        sync.Mutex
	receivedText strings.Builder
	unreadEvents []socketEvent
	readError    error
}

// dialSocket returns the handshake's status, and the connection if the status is 101.
func (s *testServer) dialSocket(token string) (*websocket.Conn, int) {
	s.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"vaiven.v1", "bearer." + token}}
	connection, response, err := dialer.DialContext(s.t.Context(), "ws"+strings.TrimPrefix(s.url, "http")+"/ws", nil)
	require.NotNil(s.t, response, "dial socket: %v", err)
	defer response.Body.Close()
	return connection, response.StatusCode
}

func (s *testServer) getHandshakeStatus(token string) int {
	connection, status := s.dialSocket(token)
	if connection != nil {
		connection.Close()
	}
	return status
}

func (a *account) openSocket() *testSocket {
	return a.server.openSocket(a.Token)
}

func (s *testServer) openSocket(token string) *testSocket {
	s.t.Helper()
	connection, status := s.dialSocket(token)
	require.Equal(s.t, http.StatusSwitchingProtocols, status)
	socket := &testSocket{t: s.t, connection: connection}
	var reader sync.WaitGroup
	reader.Go(socket.readEvents)
	s.t.Cleanup(func() {
		connection.Close()
		reader.Wait()
	})
	return socket
}

func (s *testSocket) readEvents() {
	for {
		_, message, err := s.connection.ReadMessage()
		if err != nil {
			s.mutex.Lock()
			s.readError = err
			s.mutex.Unlock()
			return
		}
		s.recordEvent(message)
	}
}

func (s *testSocket) recordEvent(message []byte) {
	var event socketEvent
	var value any
	assert.NoError(s.t, json.Unmarshal(message, &event))
	assert.NoError(s.t, json.Unmarshal(message, &value))
	assert.NoError(s.t, contract.Components.Schemas["SocketEvent"].Value.VisitJSON(value), "event violates the contract")

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.receivedText.Write(message)
	s.unreadEvents = append(s.unreadEvents, event)
}

// getReceivedText returns the JSON of all events so far, including those that waitForEvent returned.
func (s *testSocket) getReceivedText() string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.receivedText.String()
}

// waitForClose returns the close code that the server sent.
func (s *testSocket) waitForClose() int {
	s.t.Helper()
	waitUntil(s.t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return s.readError != nil
	})
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, s.readError, &closeError)
	return closeError.Code
}

// waitForEvent returns the data of the oldest event of eventType that no earlier call returned.
func waitForEvent[Data any](socket *testSocket, eventType string) Data {
	socket.t.Helper()
	var dataJSON json.RawMessage
	waitUntil(socket.t, func() bool {
		socket.mutex.Lock()
		defer socket.mutex.Unlock()
		index := slices.IndexFunc(socket.unreadEvents, func(event socketEvent) bool { return event.Type == eventType })
		if index >= 0 {
			dataJSON = socket.unreadEvents[index].Data
			socket.unreadEvents = slices.Delete(socket.unreadEvents, index, index+1)
		}
		return index >= 0
	})
	var data Data
	require.NoError(socket.t, json.Unmarshal(dataJSON, &data))
	return data
}
