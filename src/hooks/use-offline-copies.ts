import { useLocationId } from '@/contexts/current-location-context';

import { useAccount } from './use-account';
import { useAdmins } from './use-admins';
import { useAlerts } from './use-alerts';
import { useDevices } from './use-devices';
import { useNewDevicePolicy } from './use-new-device-policy';
import { useOutages, useOutageSummary } from './use-outages';
import { useProfiles } from './use-profiles';
import { useSpeedSettings } from './use-speed-settings';
import { useSpeedTests } from './use-speed-tests';
import { useTuningStatus } from './use-tuning';

/** Keeps the current location's main lists cached, so that they open offline even if never visited. */
export function useOfflineCopies(): void {
  useAccount();
  useAdmins(useLocationId());
  useAlerts('open');
  useDevices();
  useNewDevicePolicy();
  useOutages();
  useOutageSummary(false);
  useProfiles();
  useSpeedSettings();
  useSpeedTests('internet');
  useTuningStatus();
}
