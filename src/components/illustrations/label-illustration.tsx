import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { fonts } from '@/design-system';

import { hardwareColors } from './hardware-colors';
import { Illustration } from './illustration';

// A thick line with an irregular dash pattern reads as a barcode.
const BAR_WIDTHS = [2, 2, 1, 3, 4, 1, 1, 2, 3, 3, 1, 1, 2, 3, 4, 2, 1, 2];

interface LabelIllustrationProps {
  mac?: string | null;
  serial?: string | null;
  height: number;
}

/** The sticker on a piece of equipment. A value that is not known is drawn as dots. */
export function LabelIllustration({ mac, serial, height }: LabelIllustrationProps): ReactElement {
  const unknownValue = '•'.repeat(12);

  return (
    <Illustration
      description="An equipment label, with the MAC address and serial number under a barcode"
      viewBox="-114 -72 228 144"
      height={height}
    >
      <G transform="rotate(-4)">
        <Rect
          x={-106}
          y={-62}
          width={212}
          height={124}
          rx={10}
          fill={hardwareColors.paper}
          stroke={hardwareColors.paperEdge}
        />
        <Path
          d="M-90 -23h180"
          stroke={hardwareColors.ink}
          strokeWidth={44}
          strokeDasharray={BAR_WIDTHS}
        />
        <G fill={hardwareColors.ink} fontFamily={fonts.semibold} fontSize={13}>
          <Text x={-90} y={23}>{`MAC ${mac?.replaceAll(':', '') ?? unknownValue}`}</Text>
          <Text x={-90} y={43}>{`S/N ${serial ?? unknownValue}`}</Text>
        </G>
      </G>
    </Illustration>
  );
}
