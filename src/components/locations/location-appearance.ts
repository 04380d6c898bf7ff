import type { IconName } from '@/components/ui';
import type { Tone } from '@/design-system';
import type { Dwelling, LocationResponse, LocationStatus } from '@/lib/api/generated/models';

const STATUSES: Record<LocationStatus, { statusLabel: string; tone: Tone }> = {
  online: { statusLabel: 'Online', tone: 'primary' },
  offline: { statusLabel: 'Offline', tone: 'danger' },
  setup: { statusLabel: 'Setup', tone: 'info' },
};

const STALE_STATUSES: typeof STATUSES = {
  ...STATUSES,
  online: { statusLabel: 'Was online', tone: 'textMuted' },
  offline: { statusLabel: 'Was offline', tone: 'textMuted' },
};

const ICONS: Record<Dwelling, IconName> = {
  house: 'home-outline',
  townhouse: 'home-city-outline',
  apartment: 'office-building-outline',
};

interface LocationAppearance {
  icon: IconName;
  statusLabel: string;
  tone: Tone;
}

/** `isLive` is false while `location` is a cached copy. */
export function getLocationAppearance(
  { status, layout }: LocationResponse,
  isLive: boolean,
): LocationAppearance {
  return {
    ...(isLive ? STATUSES : STALE_STATUSES)[status],
    icon: ICONS[layout?.dwelling ?? 'house'],
  };
}
