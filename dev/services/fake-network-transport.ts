import type { Socket, SocketHandlers, Transport } from '@/services/transport';

import type { FakeNetworkStatus } from './fake-network-status';

const ABNORMAL_CLOSE_CODE = 1006;

/** Lets nothing through to `transport` while the stand-in network has no internet. */
export class FakeNetworkTransport implements Transport {
  constructor(
    private readonly transport: Transport,
    private readonly networkStatus: FakeNetworkStatus,
  ) {}

  async fetch(path: string, init: RequestInit): Promise<Response> {
    if (!this.networkStatus.state.isInternetReachable) {
      throw new TypeError('Network request failed');
    }
    return this.transport.fetch(path, init);
  }

  openSocket(path: string, handlers: SocketHandlers): Socket {
    if (this.networkStatus.state.isInternetReachable) {
      return this.transport.openSocket(path, handlers);
    }
    const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
    return { send: () => undefined, close: () => clearTimeout(timer) };
  }
}
