const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

type SocketOptions<Event> = {
  apiUrl: string;
  getToken: () => string | undefined;
  onOpen: () => void;
  /** Called when the connection fails or drops, but not after `disconnect`. */
  onClose: () => void;
  onEvent: (event: Event) => void;
};

export type SocketClient = {
  /** Connects without waiting for the backoff. Does nothing when connected or without a token. */
  connect: () => void;
  disconnect: () => void;
};

/** Doubles per failure. The jitter spreads the reconnections that follow a server restart. */
export function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

export function createSocketClient<Event>(options: SocketOptions<Event>): SocketClient {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/ws`;
  let socket: WebSocket | undefined;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    const token = options.getToken();
    if (socket || !token) {
      return;
    }
    clearTimeout(backoffTimer);
    socket = new WebSocket(url, ['vaiven.v1', `bearer.${token}`]);
    socket.onopen = (): void => {
      failureCount = 0;
      options.onOpen();
    };
    socket.onmessage = ({ data }): void => options.onEvent(JSON.parse(String(data)) as Event);
    socket.onclose = (): void => {
      socket = undefined;
      backoffTimer = setTimeout(connect, calculateBackoffMs(failureCount));
      failureCount += 1;
      options.onClose();
    };
  }

  function disconnect(): void {
    clearTimeout(backoffTimer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  return { connect, disconnect };
}
