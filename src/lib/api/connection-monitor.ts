import type { NetworkState, NetworkStatus } from '../../services/network-status';
import type { Transport } from '../../services/transport';

const PROBE_TIMEOUT_MS = 8_000;
const PROBE_INTERVAL_MS = 5_000;

export type ConnectionStatus = 'online' | 'offline' | 'wifiWithoutInternet' | 'serverUnreachable';

export interface Connection {
  status: ConnectionStatus;
  isWifi: boolean;
}

export interface ConnectionMonitor {
  /** Tests whether the server answers, and repeats the test until it does. */
  checkConnection(): Promise<void>;
  stop(): void;
}

function getStatus(network: NetworkState, isServerReachable: boolean): ConnectionStatus {
  if (!network.isConnected) {
    return 'offline';
  }
  if (isServerReachable) {
    return 'online';
  }
  if (network.isInternetReachable) {
    return 'serverUnreachable';
  }
  return network.isWifi ? 'wifiWithoutInternet' : 'offline';
}

/**
 * Reports the phone's connection to the server. The system's view is only the first guess: iOS
 * calls every Wi-Fi network reachable, and Android's test fails behind some firewalls.
 */
export function startConnectionMonitor(
  networkStatus: NetworkStatus,
  transport: Transport,
  onChange: (connection: Connection) => void,
): ConnectionMonitor {
  let network: NetworkState | undefined;
  let activeProbe: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function reportConnection(state: NetworkState, isServerReachable: boolean): void {
    onChange({ status: getStatus(state, isServerReachable), isWifi: state.isWifi });
  }

  function cancelProbe(): void {
    clearTimeout(timer);
    activeProbe?.abort();
    activeProbe = undefined;
  }

  async function probeServer(): Promise<void> {
    if (isStopped || activeProbe || !network?.isConnected) {
      return;
    }
    const probe = new AbortController();
    activeProbe = probe;
    clearTimeout(timer);
    timer = setTimeout(() => probe.abort(), PROBE_TIMEOUT_MS);
    const isServerReachable = await transport.fetch('/health', { signal: probe.signal }).then(
      (response) => response.ok,
      () => false,
    );
    if (activeProbe !== probe) {
      return;
    }
    cancelProbe();
    reportConnection(network, isServerReachable);
    if (!isServerReachable) {
      timer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  function handleNetworkChange(state: NetworkState): void {
    // Android also reports changes of signal strength and bandwidth.
    const isUnchanged =
      network?.isConnected === state.isConnected &&
      network.isWifi === state.isWifi &&
      network.isInternetReachable === state.isInternetReachable;
    if (isStopped || isUnchanged) {
      return;
    }
    network = state;
    cancelProbe();
    reportConnection(state, state.isInternetReachable);
    void probeServer();
  }

  // A suspended app can miss a change of network, so the state is read again.
  async function checkConnection(): Promise<void> {
    handleNetworkChange(await networkStatus.getState());
    await probeServer();
  }

  const unsubscribe = networkStatus.subscribe(handleNetworkChange);
  void checkConnection();

  return {
    checkConnection,
    stop() {
      isStopped = true;
      unsubscribe();
      cancelProbe();
    },
  };
}
