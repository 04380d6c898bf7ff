import { useLocationId } from '@/contexts/current-location-context';
import { useAccount } from '@/hooks/account/use-account';
import { useAlerts } from '@/hooks/alerts/use-alerts';
import { useDevices } from '@/hooks/devices/use-devices';
import { useNewDevicePolicy } from '@/hooks/devices/use-new-device-policy';
import { useOutages, useOutageSummary } from '@/hooks/history/use-outages';
import { useAdmins } from '@/hooks/locations/use-admins';
import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useSpeedSettings } from '@/hooks/speed-test/use-speed-settings';
import { useSpeedTests } from '@/hooks/speed-test/use-speed-tests';
import { useTuningStatus } from '@/hooks/tuning/use-tuning';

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
