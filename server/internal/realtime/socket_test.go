package realtime

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEnqueueEvent_ClosesStalledSocketWithoutBlocking(t *testing.T) {
	t.Parallel()
	stalledSocket := newSocket(Subscriber{})

	for range 2 * socketQueueSize {
		stalledSocket.enqueueEvent([]byte("{}"))
	}

	require.Len(t, stalledSocket.closeCodes, 1)
	assert.Equal(t, websocket.CloseTryAgainLater, <-stalledSocket.closeCodes)
}
