package fault

import (
	"context"
	"encoding/json"
	"math/rand/v2"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxEventCountBeforeFault = 20
	socketStallDuration      = 2 * time.Second
)

type socketEvent struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

func (a *account) dialSocket(ctx context.Context) (*websocket.Conn, error) {
	address, err := a.selectAddress()
	if err != nil {
		return nil, err
	}
	dialer := websocket.Dialer{Subprotocols: []string{"vaiven.v1", "bearer." + a.token}}
	connection, response, err := dialer.DialContext(ctx, "ws://"+address+"/ws", nil)
	if err != nil {
		return nil, err
	}
	return connection, response.Body.Close()
}

// openFaultySocket keeps reconnecting a socket that stalls and drops, until ctx ends.
// The returned channel signals offer:new events.
func (a *account) openFaultySocket(ctx context.Context) <-chan struct{} {
	offerEvents := make(chan struct{}, 1)
	random := rand.New(rand.NewPCG(*seed, a.index))
	a.cluster.devices.Go(func() {
		for waitForDuration(ctx, retryInterval) == nil {
			if connection, err := a.dialSocket(ctx); err == nil {
				a.stallAndDropSocket(ctx, connection, random, offerEvents)
			}
		}
	})
	return offerEvents
}

// stallAndDropSocket reads some events, pauses, reads some more and disconnects without a close frame.
func (a *account) stallAndDropSocket(ctx context.Context, connection *websocket.Conn, random *rand.Rand, offerEvents chan<- struct{}) {
	ctx, disconnect := context.WithCancel(ctx)
	defer disconnect()
	context.AfterFunc(ctx, func() { connection.Close() })

	if readEvents(connection, 1+random.IntN(maxEventCountBeforeFault), offerEvents) != nil {
		return
	}
	a.cluster.recorder.incrementCounter(counterStalledSockets)
	if waitForDuration(ctx, socketStallDuration) != nil {
		return
	}
	if readEvents(connection, random.IntN(maxEventCountBeforeFault), offerEvents) == nil {
		a.cluster.recorder.incrementCounter(counterDroppedSockets)
	}
}

func readEvents(connection *websocket.Conn, eventCount int, offerEvents chan<- struct{}) error {
	for range eventCount {
		var event socketEvent
		if err := connection.ReadJSON(&event); err != nil {
			return err
		}
		if event.Type == "offer:new" && len(offerEvents) == 0 {
			offerEvents <- struct{}{}
		}
	}
	return nil
}
