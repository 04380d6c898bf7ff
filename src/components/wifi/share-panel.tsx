import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, SegmentedControl, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useNow } from '@/hooks/use-now';
import { useChangeOutcome } from '@/hooks/wifi/use-change-outcome';
import { useStoredWifiChange } from '@/hooks/wifi/use-wifi-change';
import type { WifiResponse } from '@/lib/api/generated/models';
import { getGuestCredentials } from '@/lib/guest-network';

import { GuestNetworkOff } from './guest-network-off';
import { ShareActions } from './share-actions';
import { WifiQrCode } from './wifi-qr-code';

const NETWORK_OPTIONS = [
  { value: 'main', label: 'Main network' },
  { value: 'guest', label: 'Guest network' },
] as const;

/** The QR code and the share buttons for the main or the guest network. */
export function SharePanel({ wifi }: { wifi: WifiResponse }): ReactElement {
  const now = useNow();
  const [network, setNetwork] = useState<'main' | 'guest'>('main');
  const isChangePending = useChangeOutcome(useStoredWifiChange().change) === 'pending';
  const credentials =
    network === 'guest' && wifi.guest ? getGuestCredentials(wifi.guest, now) : wifi;

  return (
    <>
      {wifi.guest && (
        <SegmentedControl
          label="Network to share"
          options={NETWORK_OPTIONS}
          value={network}
          onChange={setNetwork}
        />
      )}
      {network === 'main' && isChangePending && (
        <Banner tone="info" message="These details are being changed and may no longer work." />
      )}
      {credentials ? (
        <>
          <WifiQrCode credentials={credentials} />
          <View style={styles.text}>
            <Text variant="heading" align="center">
              {credentials.ssid}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              Point a phone’s camera at this code.
            </Text>
          </View>
          <ShareActions credentials={credentials} />
        </>
      ) : (
        <GuestNetworkOff />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xxs } });
