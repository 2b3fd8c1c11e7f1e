import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

interface EnterAnimationProps extends ViewProps {
  delayMs?: number;
}

/** Fades its children in and moves them up on mount. With reduced motion it only fades. */
export function EnterAnimation({ delayMs = 0, style, ...viewProps }: EnterAnimationProps) {
  const progress = useSharedValue(0);
  const offset = useReducedMotion() ? 0 : motion.enterOffset;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  useEffect(() => {
    const timing = { duration: motion.enterDurationMs, reduceMotion: ReduceMotion.Never };
    progress.set(withDelay(delayMs, withTiming(1, timing), ReduceMotion.Never));
  }, [delayMs, progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
