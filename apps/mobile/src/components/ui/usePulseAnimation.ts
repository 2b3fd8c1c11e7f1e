import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

/** `start` briefly enlarges the view that has `style`. Reanimated skips it with reduced motion. */
export function usePulseAnimation() {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function start() {
    const timing = { duration: motion.pulseDurationMs / 2 };
    scale.set(withSequence(withTiming(motion.pulseScale, timing), withTiming(1, timing)));
  }

  return { style, start };
}
