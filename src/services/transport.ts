export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Carries requests and WebSocket connections to the Trellis server. */
export interface Transport {
  fetch(path: string, init: RequestInit): Promise<Response>;
  openSocket(path: string, handlers: SocketHandlers): Socket;
}

export function createHttpTransport(apiUrl: string): Transport {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  return {
    fetch: (path, init) => fetch(baseUrl + path, init),
    openSocket(path, handlers) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(event.data);
      socket.onclose = (event) => handlers.onClose(event.code);
      return socket;
    },
  };
}
