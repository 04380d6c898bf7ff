import { type ReactElement, useEffect } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { ledColors, type LightState } from './hardware-colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const BLINK_DURATION_MS = 650;
const HALO_OPACITY = 0.22;

interface StatusLightProps {
  x: number;
  y: number;
  light: LightState;
}

/** The gateway's LED, for use inside an SVG. Amber blinks, as it does on the hardware. */
export function StatusLight({ x, y, light }: StatusLightProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isBlinking = light === 'amber' && !isMotionReduced;
  const brightness = useSharedValue(1);

  useEffect(() => {
    brightness.set(1);
    if (isBlinking) {
      brightness.set(withRepeat(withTiming(0.25, { duration: BLINK_DURATION_MS }), -1, true));
    }
    return () => cancelAnimation(brightness);
  }, [brightness, isBlinking]);

  const haloProps = useAnimatedProps(() => ({ opacity: brightness.get() * HALO_OPACITY }));
  const bulbProps = useAnimatedProps(() => ({ opacity: brightness.get() }));

  return (
    <G fill={ledColors[light]}>
      <AnimatedCircle cx={x} cy={y} r={14} animatedProps={haloProps} />
      <AnimatedCircle cx={x} cy={y} r={5.5} animatedProps={bulbProps} />
    </G>
  );
}
