import type { Socket, Transport } from '../../services/transport';

const SESSION_ENDED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const COALESCE_INTERVAL_MS = 150;

export type LiveEvent =
  { type: 'ready' } | { type: 'changed'; locationId: string; topics: string[] };

interface LiveEventOptions {
  transport: Transport;
  token: string;
  /** Called on every connection; events sent before it were missed. */
  onReady(): void;
  /** Called once per location for a burst of events. */
  onChange(locationId: string, topics: string[]): void;
  onDisconnect(): void;
  onSessionEnded(): void;
}

/** Keeps a connection to /events open until the returned function is called. */
export function subscribeToLiveEvents(options: LiveEventOptions): () => void {
  const pendingTopics = new Map<string, string[]>();
  let socket: Socket;
  let failureCount = 0;
  let isStopped = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    flushTimer = undefined;
    pendingTopics.forEach((topics, locationId) => options.onChange(locationId, topics));
    pendingTopics.clear();
  }

  function handleMessage(text: string): void {
    const event: LiveEvent = JSON.parse(text);
    if (event.type === 'ready') {
      failureCount = 0;
      options.onReady();
    } else if (event.type === 'changed') {
      const earlierTopics = pendingTopics.get(event.locationId) ?? [];
      pendingTopics.set(event.locationId, [...new Set([...earlierTopics, ...event.topics])]);
      flushTimer ??= setTimeout(flushChanges, COALESCE_INTERVAL_MS);
    }
  }

  function handleClose(code: number): void {
    if (isStopped) {
      return;
    }
    if (code === SESSION_ENDED_CLOSE_CODE) {
      options.onSessionEnded();
      return;
    }
    options.onDisconnect();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the phones' return after a server restart.
    reconnectTimer = setTimeout(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  function openSocket(): void {
    socket = options.transport.openSocket('/events', {
      onOpen: () => socket.send(JSON.stringify({ token: options.token })),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  openSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    clearTimeout(flushTimer);
    socket.close();
  };
}
