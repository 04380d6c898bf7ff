import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface IllustrationProps {
  /** What a screen reader says in place of the drawing. */
  description: string;
  viewBox: string;
  height: number;
  children: ReactNode;
}

/** A drawing that is centered in the available width and shrinks to fit it. */
export function Illustration({
  description,
  viewBox,
  height,
  children,
}: IllustrationProps): ReactElement {
  return (
    <View accessible role="img" aria-label={description} style={{ alignSelf: 'stretch', height }}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
