import type { NetworkState, NetworkStatus } from '@/services/network-status';

const NETWORK_STATES = {
  wifi: { isConnected: true, isWifi: true, isInternetReachable: true },
  cellular: { isConnected: true, isWifi: false, isInternetReachable: true },
  wifiWithoutInternet: { isConnected: true, isWifi: true, isInternetReachable: false },
  offline: { isConnected: false, isWifi: false, isInternetReachable: false },
} satisfies Record<string, NetworkState>;

export type FakeConnection = keyof typeof NETWORK_STATES;

/** The address of the simulated wireless client that stands for this phone. */
const DEFAULT_IP_ADDRESS = '192.168.1.10';

export class FakeNetworkStatus implements NetworkStatus {
  private readonly listeners = new Set<(state: NetworkState) => void>();

  constructor(
    private connection: FakeConnection = 'wifi',
    private ipAddress = DEFAULT_IP_ADDRESS,
  ) {}

  get state(): NetworkState {
    return NETWORK_STATES[this.connection];
  }

  setConnection(connection: FakeConnection): void {
    this.connection = connection;
    this.listeners.forEach((listener) => listener(this.state));
  }

  setIpAddress(ipAddress: string): void {
    this.ipAddress = ipAddress;
  }

  async getState(): Promise<NetworkState> {
    return this.state;
  }

  async getIpAddress(): Promise<string> {
    return this.ipAddress;
  }

  subscribe(listener: (state: NetworkState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
