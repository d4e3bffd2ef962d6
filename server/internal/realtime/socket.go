package realtime

import (
	"time"

	"github.com/gorilla/websocket"
)

const (
	pingInterval = 25 * time.Second
	pongTimeout  = time.Minute
	writeTimeout = 10 * time.Second
	// maxClientMessageBytes is small because clients send only control frames.
	maxClientMessageBytes = 512
)

// socket is the queue of one connection. Only serveConnection writes data frames to the connection.
type socket struct {
	Subscriber
	events     chan []byte
	closeCodes chan int
}

func newSocket(subscriber Subscriber) *socket {
	return &socket{Subscriber: subscriber, events: make(chan []byte, socketQueueSize), closeCodes: make(chan int, 1)}
}

// enqueueEvent never blocks. A client whose queue is full is disconnected, and refetches on reconnecting.
func (s *socket) enqueueEvent(event []byte) {
	select {
	case s.events <- event:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose never blocks. The first closeCode is the one sent.
func (s *socket) requestClose(closeCode int) {
	select {
	case s.closeCodes <- closeCode:
	default:
	}
}

func (s *socket) serveConnection(connection *websocket.Conn) {
	defer connection.Close()
	go s.readUntilClosed(connection)
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for err := error(nil); err == nil; {
		select {
		case event := <-s.events:
			err = writeFrame(connection, websocket.TextMessage, event)
		case <-pingTicker.C:
			err = writeFrame(connection, websocket.PingMessage, nil)
		case closeCode := <-s.closeCodes:
			_ = writeFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
			return
		}
	}
}

// readUntilClosed processes pong and close frames, and discards data frames.
func (s *socket) readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxClientMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
	s.requestClose(websocket.CloseGoingAway)
}

func writeFrame(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}
