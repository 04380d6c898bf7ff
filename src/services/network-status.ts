import * as Network from 'expo-network';

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
  /** Only Android tests this; iOS repeats `isConnected`. */
  isInternetReachable: boolean;
}

export interface NetworkStatus {
  getState(): Promise<NetworkState>;
  /** The phone's address on its local network. */
  getIpAddress(): Promise<string>;
  /** Returns a function that ends the subscription. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}

function toNetworkState(state: Network.NetworkState): NetworkState {
  return {
    isConnected: state.isConnected ?? true,
    isWifi: state.type === Network.NetworkStateType.WIFI,
    isInternetReachable: state.isInternetReachable ?? true,
  };
}

export const deviceNetworkStatus: NetworkStatus = {
  getState: async () => toNetworkState(await Network.getNetworkStateAsync()),
  getIpAddress: () => Network.getIpAddressAsync(),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(toNetworkState(state)),
    );
    return () => subscription.remove();
  },
};
