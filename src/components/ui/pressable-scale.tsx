import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.2;
const DISABLED_OPACITY = 0.45;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. A control that shows a spinner is disabled but not dimmed. */
  isDimmed?: boolean;
}

/** A pressable that dims and shrinks while pressed. Under Reduce Motion it only dims. */
export function PressableScale({
  style,
  disabled,
  isDimmed,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : PRESSED_SCALE_REDUCTION;
  const restingOpacity = (isDimmed ?? disabled) ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION),
    transform: [{ scale: 1 - pressProgress.get() * scaleReduction }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
