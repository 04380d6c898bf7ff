import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, sizes, type Tone } from '@/design-system';

import { Text } from './text';

const AVATAR_TONES: readonly Tone[] = ['info', 'warning', 'primary'];

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from the initial of `name`. */
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone, size = sizes.tile }: AvatarProps): ReactElement {
  // Destructuring iterates by code point, which keeps a surrogate pair intact.
  const [initial = ''] = name.trim().toUpperCase();
  const color =
    tone ?? AVATAR_TONES[(initial.codePointAt(0) ?? 0) % AVATAR_TONES.length] ?? 'primary';
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getTint(color) }]}
    >
      <Text
        variant="subheading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
