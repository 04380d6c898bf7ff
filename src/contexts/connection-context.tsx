import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import {
  startConnectionMonitor,
  type Connection,
  type ConnectionMonitor,
  type ConnectionStatus,
} from '@/lib/api/connection-monitor';

import { useServices } from './services-context';
import { useRequiredContext } from './use-required-context';

interface ConnectionContextValue extends Connection {
  /** Tests the connection now, as after a request that got no response. */
  checkConnection(): Promise<void>;
}

const ConnectionContext = createContext<ConnectionContextValue | null>(null);

export function ConnectionProvider({ children }: PropsWithChildren): ReactElement {
  const { networkStatus, transport } = useServices();
  const [status, setStatus] = useState<ConnectionStatus>('online');
  const [isWifi, setIsWifi] = useState(false);
  const monitorRef = useRef<ConnectionMonitor>(null);

  useEffect(() => {
    const monitor = startConnectionMonitor(networkStatus, transport, (connection) => {
      onlineManager.setOnline(connection.status === 'online');
      setStatus(connection.status);
      setIsWifi(connection.isWifi);
    });
    monitorRef.current = monitor;
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState !== 'background');
      if (appState === 'active') {
        void monitor.checkConnection();
      }
    });
    return () => {
      subscription.remove();
      monitor.stop();
    };
  }, [networkStatus, transport]);

  const checkConnection = useCallback(async () => monitorRef.current?.checkConnection(), []);

  return (
    <ConnectionContext value={{ status, isWifi, checkConnection }}>{children}</ConnectionContext>
  );
}

export function useConnection(): ConnectionContextValue {
  return useRequiredContext(ConnectionContext, 'ConnectionProvider');
}

export function useConnectionStatus(): ConnectionStatus {
  return useConnection().status;
}
