import type { AlertReference } from '@/services/push-service';

import { parseAlertLink } from './alert-link';
import { parseInviteLink } from './invite-code';

export type DeepLink = { type: 'invite'; code: string } | { type: 'alert'; alert: AlertReference };

/** Returns null for an address that opens no screen of its own. */
export function parseDeepLink(url: string): DeepLink | null {
  const code = parseInviteLink(url);
  if (code) return { type: 'invite', code };
  const alert = parseAlertLink(url);
  return alert && { type: 'alert', alert };
}
