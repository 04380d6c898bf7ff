import type { Band, SecurityProtocol, WifiResponse } from '@/lib/api/generated/models';

import { joinDetails } from './format-quantity';

function describeSecurity(protocols: readonly SecurityProtocol[]): string {
  return protocols.includes('open') ? 'No password' : protocols.join('/').toUpperCase();
}

function describeBands(bands: readonly Band[]): string {
  const leadingBands = bands.slice(0, -1).join(', ');
  return `${leadingBands && `${leadingBands} and `}${bands.at(-1)} GHz`;
}

/** Returns "WPA2/WPA3 · 2.4, 5 and 6 GHz", or "Main network" until the gateway has been read. */
export function describeBroadcast({
  securityProtocols,
  bands,
}: Pick<WifiResponse, 'securityProtocols' | 'bands'>): string {
  return (
    joinDetails(describeSecurity(securityProtocols), bands.length > 0 && describeBands(bands)) ||
    'Main network'
  );
}
