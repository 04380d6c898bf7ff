import { useConnectionStatus } from '@/contexts/connection-context';
import { useCurrentLocation } from '@/hooks/locations/use-current-location';
import type { ConnectionStatus } from '@/lib/api/connection-monitor';

const DISABLED_REASONS: Record<ConnectionStatus, string | null> = {
  online: null,
  offline: 'Changes are unavailable while you’re offline.',
  wifiWithoutInternet: 'Changes are unavailable while this Wi-Fi has no internet.',
  serverUnreachable: 'Changes are unavailable until Trellis can be reached.',
};

interface Management {
  isEnabled: boolean;
  /** A sentence for the user; null while management is enabled. */
  disabledReason: string | null;
}

interface ManagementOptions {
  /** False for changes that must work while the current location's gateway is offline. */
  requiresGateway?: boolean;
}

/** Tells whether controls that change something on the server are enabled. */
export function useManagement({ requiresGateway = true }: ManagementOptions = {}): Management {
  const connectionStatus = useConnectionStatus();
  const location = useCurrentLocation();

  const isReadOnly = requiresGateway && location?.status === 'offline';
  const disabledReason =
    DISABLED_REASONS[connectionStatus] ??
    (isReadOnly ? 'Changes are unavailable while this location is offline.' : null);
  return { isEnabled: disabledReason === null, disabledReason };
}
