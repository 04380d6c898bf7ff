import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Banner, IconButton, useAnnouncement } from '@/components/ui';
import { useServices } from '@/contexts/services-context';
import { darkColors, radius, spacing } from '@/design-system';
import { type ScanHint, useLabelReader } from '@/hooks/setup/use-label-reader';
import type { Label } from '@/lib/parse-label';

const HINT_MESSAGES: Record<ScanHint, string> = {
  serialOnly: 'Got the serial number. Now scan the barcode marked MAC.',
  wifiCode: 'That code is for joining Wi-Fi. Scan the other code on the label.',
  unknownCode: 'That code has no MAC address. Try another one on the label.',
};

const CORNERS_PATH =
  'M2 40V20Q2 2 20 2H40M228 2H248Q266 2 266 20V40M266 158V178Q266 196 248 196H228M40 196H20Q2 196 2 178V158';

interface ScannerViewportProps {
  /** Called for a label whose MAC address is known, and before that for a serial number alone. */
  onRead: (label: Label) => void;
  onError: () => void;
}

export function ScannerViewport({ onRead, onError }: ScannerViewportProps): ReactElement {
  const { Preview } = useServices().labelScanner;
  const { hint, readPayload } = useLabelReader(onRead);
  // A screen stays mounted under another one, where its camera would keep scanning.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(hint && HINT_MESSAGES[hint]);

  return (
    <>
      <View style={styles.viewport}>
        {isFocused && <Preview isTorchOn={isTorchOn} onScan={readPayload} onError={onError} />}
        <View style={styles.frame}>
          <Svg width="80%" height="62%" viewBox="0 0 268 198">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={darkColors.primary}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? 'Turn off flashlight' : 'Turn on flashlight'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      {hint && (
        <Banner
          tone={hint === 'serialOnly' ? 'primary' : 'info'}
          icon={hint === 'serialOnly' ? 'check-circle-outline' : 'barcode-scan'}
          message={HINT_MESSAGES[hint]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Dark in both themes, like the camera image that replaces it.
  viewport: {
    flexGrow: 1,
    minHeight: 240,
    maxHeight: 400,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: darkColors.surfaceRaised,
    overflow: 'hidden',
  },
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
