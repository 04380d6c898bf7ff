import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Admin } from '@/lib/api/generated/models';

export function getAdminName({ displayName, email }: Admin): string {
  return displayName ?? email;
}

export function describeExpiry(expiresAt: string, now: number): string {
  // An offline phone can still list an invite that has expired since.
  return Date.parse(expiresAt) <= now
    ? 'Expired'
    : `Expires in ${formatDistanceStrict(expiresAt, now)}`;
}
