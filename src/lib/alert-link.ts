import type { AlertReference } from '@/services/push-service';

const ALERT_LINK_PATTERN = /\/alert\/([0-9a-f-]{36})\/([0-9a-f-]{36})(?:[/?#]|$)/;

/** Reads a link of the form trellis://alert/<locationId>/<alertId>. */
export function parseAlertLink(url: string): AlertReference | null {
  const [, locationId, alertId] = ALERT_LINK_PATTERN.exec(url) ?? [];
  return locationId && alertId ? { locationId, alertId } : null;
}
