import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, sizes, type Tone } from '@/design-system';

import { Icon, type IconName } from './icon';

const DIMENSIONS = {
  small: { side: 32, iconSize: 18, borderRadius: 10 },
  medium: { side: sizes.tile, iconSize: 22, borderRadius: radius.tile },
  large: { side: 76, iconSize: 40, borderRadius: 24 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactElement {
  const { side, iconSize, borderRadius } = DIMENSIONS[size];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: getTint(tone) },
      ]}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
