import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radius } from '@/design-system';
import { buildQrPayload } from '@/lib/build-qr-payload';
import type { WifiCredentials } from '@/lib/schemas/wifi-schema';

const CODE_SIZE = 188;
// Scanners need a margin of four modules, and a short name gives a code of 29.
const QUIET_ZONE = 26;

/** Black on white in both themes, because some cameras cannot read an inverted code. */
export function WifiQrCode({ credentials }: { credentials: WifiCredentials }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`QR code to join ${credentials.ssid}`}
      style={styles.frame}
    >
      <QRCode value={buildQrPayload(credentials)} size={CODE_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: radius.card,
    backgroundColor: 'white',
  },
});
