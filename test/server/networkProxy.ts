import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { URL } from 'node:url';

type Fault = { pattern: RegExp; lostPart: 'request' | 'response'; staysOffline?: boolean };

function ignoreError() {}

/** Starts a proxy between the app and `serverUrl` through which a test breaks the connection. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Duplex>();
  const requestLines: string[] = [];
  let isOffline = false;
  let isSocketBlocked = false;
  let nextFault: Fault | undefined;

  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request;
    const requestLine = `${method} ${path}`;
    const fault = nextFault?.pattern.test(requestLine) ? nextFault : undefined;
    if (fault) {
      nextFault = undefined;
    }
    if (isOffline || fault?.lostPart === 'request') {
      response.destroy();
      return;
    }
    isOffline = fault?.staysOffline ?? false;
    requestLines.push(requestLine);
    const upstreamRequest = sendHttpRequest({ hostname, port, method, path, headers }, (upstream) => {
      if (fault) {
        upstream.resume();
        response.destroy();
      } else {
        upstream.pipe(response.writeHead(Number(upstream.statusCode), upstream.headers));
      }
    });
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });

  proxy.on('upgrade', (request, socket) => {
    if (isOffline || isSocketBlocked) {
      socket.destroy();
      return;
    }
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    pipeline(socket, upstream, socket, ignoreError);
    sockets.add(socket);
  });

  function dropSockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Every forwarded request, such as `GET /jobs?status=active`. */
    requestLines,
    setOffline(value: boolean) {
      isOffline = value;
      dropSockets();
    },
    setSocketBlocked(value: boolean) {
      isSocketBlocked = value;
      dropSockets();
    },
    /** The server handles the next matching request, but the app gets a network error. */
    loseNextResponse(pattern: RegExp, { staysOffline = false } = {}) {
      nextFault = { pattern, lostPart: 'response', staysOffline };
    },
    loseNextRequest(pattern: RegExp) {
      nextFault = { pattern, lostPart: 'request' };
    },
    stop() {
      dropSockets();
      proxy.close().closeAllConnections();
    },
  };
}
