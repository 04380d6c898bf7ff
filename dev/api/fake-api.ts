import type { LiveEvent } from '@/lib/api/live-events';
import type { Socket, SocketHandlers, Transport } from '@/services/transport';

import { ROUTES } from './registry';
import { matchRoute, Refusal, type RefusalBody, type RouteHandler, type RouteName } from './routes';
import { createApiState } from './state';

export interface RecordedRequest {
  method: string;
  path: string;
  body: unknown;
  authorization: string | null;
}

/** An in-memory server that returns the API's shapes and holds none of its rules. */
export class FakeApi implements Transport {
  readonly state = createApiState();
  readonly requests: RecordedRequest[] = [];
  private readonly overrides = new Map<string, RouteHandler>();
  private readonly delays = new Map<string, Promise<void>>();
  private readonly sockets = new Set<SocketHandlers>();

  get socketCount(): number {
    return this.sockets.size;
  }

  getRequests(route: RouteName): RecordedRequest[] {
    return this.requests.filter(({ method, path }) => matchRoute(route, `${method} ${path}`));
  }

  override(route: RouteName, handler: RouteHandler): void {
    this.overrides.set(route, handler);
  }

  refuse(
    route: RouteName,
    status: number,
    body: RefusalBody,
    headers?: Record<string, string>,
  ): void {
    this.override(route, () => {
      throw new Refusal(status, body, headers);
    });
  }

  /** Refuses every request but GET, which keeps `state` as it is. */
  refuseWrites(): void {
    for (const method of ['POST', 'PUT', 'PATCH', 'DELETE'] as const) {
      this.refuse(`${method} /.*`, 409, { code: 'gateway_offline' });
    }
  }

  /** Makes the route's requests fail with no response. */
  fail(route: RouteName): void {
    this.override(route, () => {
      throw new TypeError('Network request failed');
    });
  }

  /** Holds the route's requests until the returned function is called. */
  delay(route: RouteName): () => void {
    let release: () => void;
    this.delays.set(route, new Promise((resolve) => (release = resolve)));
    return () => release();
  }

  restore(route: RouteName): void {
    this.overrides.delete(route);
    this.delays.delete(route);
  }

  emitChange(locationId: string, topics: string[]): void {
    const event: LiveEvent = { type: 'changed', locationId, topics };
    this.sockets.forEach((handlers) => handlers.onMessage(JSON.stringify(event)));
  }

  closeSockets(code = 1006): void {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach((handlers) => handlers.onClose(code));
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    const [path = '', search] = url.split('?');
    const method = init.method ?? 'GET';
    const body = typeof init.body === 'string' ? JSON.parse(init.body) : init.body;
    const authorization = new Headers(init.headers).get('Authorization');
    this.requests.push({ method, path, body, authorization });

    const request = `${method} ${path}`;
    const delay = findRoute(this.delays, request);
    if (delay) {
      await Promise.race([delay.value, rejectOnAbort(init.signal)]);
    }
    try {
      const route = findRoute([...this.overrides, ...Object.entries(ROUTES)], request);
      if (!route) {
        throw new Refusal(404, { code: 'not_found', message: `No handler for ${request}` });
      }
      const result = await route.value({
        state: this.state,
        params: route.params,
        query: new URLSearchParams(search),
        body: body as never,
      });
      if (result instanceof Response) return result;
      return result === undefined
        ? new Response(null, { status: 204 })
        : new Response(JSON.stringify(result));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const { status, headers, message } = error;
      return new Response(JSON.stringify({ message, ...error.body }), { status, headers });
    }
  }

  openSocket(_path: string, handlers: SocketHandlers): Socket {
    const ready: LiveEvent = { type: 'ready' };
    this.sockets.add(handlers);
    void Promise.resolve().then(() => this.sockets.has(handlers) && handlers.onOpen());
    return {
      send: () => handlers.onMessage(JSON.stringify(ready)),
      close: () => this.sockets.delete(handlers),
    };
  }
}

function findRoute<Value>(
  entries: Iterable<[string, Value]>,
  request: string,
): { value: Value; params: Record<string, string> } | undefined {
  for (const [route, value] of entries) {
    const params = matchRoute(route, request);
    if (params) {
      return { value, params };
    }
  }
  return undefined;
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}
