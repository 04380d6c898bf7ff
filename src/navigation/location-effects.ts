import { useThisPhoneId } from '@/hooks/devices/use-this-phone';
import { useOfflineCopies } from '@/hooks/use-offline-copies';
import { useWifiKeystoreSync } from '@/hooks/wifi/use-wifi';
import { useResumeWifiChange } from '@/hooks/wifi/use-wifi-change';

/** Work that runs for as long as a location is open, whichever of its screens is shown. */
export function LocationEffects(): null {
  useOfflineCopies();
  // Known early, so that no list reorders and the warning before pausing this phone is not missed.
  useThisPhoneId();
  useWifiKeystoreSync();
  useResumeWifiChange();
  return null;
}
