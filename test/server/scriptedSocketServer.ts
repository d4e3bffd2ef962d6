import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';

import type { SocketEvent } from '../../src/redux/api';
import { waitUntil } from '../waitUntil';

/** Starts a WebSocket server that sends the events a test gives it. */
export async function startScriptedSocketServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const handshakeProtocols: string[] = [];
  server.on('connection', (_socket, request) => {
    handshakeProtocols.push(String(request.headers['sec-websocket-protocol']));
  });
  await once(server, 'listening');

  function waitForClientCount(count: number) {
    return waitUntil(`${count} socket clients`, async () => server.clients.size === count);
  }

  function dropClients() {
    server.clients.forEach((client) => client.terminate());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The `Sec-WebSocket-Protocol` header of each connection so far. */
    handshakeProtocols,
    waitForClientCount,
    dropClients,
    async emitEvent(event: SocketEvent) {
      await waitForClientCount(1);
      server.clients.forEach((client) => client.send(JSON.stringify(event)));
    },
    stop() {
      dropClients();
      server.close();
    },
  };
}
