import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useOfflineCopies } from '@/hooks/use-offline-copies';
import { useResumeWifiChange } from '@/hooks/wifi/use-wifi-change';
import { useWifiKeystoreSync } from '@/hooks/wifi/use-wifi';

/** Work that runs for as long as a location is open, whichever of its screens is shown. */
export function LocationEffects(): null {
  useOfflineCopies();
  // Known early, so that no list reorders and the warning before pausing this phone is not missed.
  useThisPhoneId();
  useWifiKeystoreSync();
  useResumeWifiChange();
  return null;
}
