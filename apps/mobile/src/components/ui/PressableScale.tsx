import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY_DELTA = 0.15;
const DISABLED_OPACITY = 0.45;
// Without a delay, every scroll gesture briefly presses the card on which it starts.
const PRESS_FEEDBACK_DELAY_MS = 70;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks and fades while pressed, and is dimmed while disabled. */
export function PressableScale({ role = 'button', style, ...pressableProps }: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const scaleDelta = useReducedMotion() ? 0 : 1 - motion.pressScale;
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  const baseOpacity = isDimmed ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity - pressProgress.get() * PRESSED_OPACITY_DELTA,
    transform: [{ scale: 1 - pressProgress.get() * scaleDelta }],
  }));

  function animatePress(progress: number) {
    pressProgress.set(withTiming(progress, { duration: motion.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      role={role}
      unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
