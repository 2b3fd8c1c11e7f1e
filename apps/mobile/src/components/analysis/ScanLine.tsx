import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

const SWEEP_DURATION_MS = 1800;
const START_OFFSET_PERCENT = -92;
const END_OFFSET_PERCENT = -4;

/** Sweeps up and down its parent, which must clip it. With reduced motion it renders nothing. */
export function ScanLine() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const offsetPercent = useSharedValue(START_OFFSET_PERCENT);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.sin) };
    offsetPercent.set(withRepeat(withTiming(END_OFFSET_PERCENT, timing), -1, true));
  }, [offsetPercent]);

  if (isMotionReduced) return null;

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scanGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.chartFiber} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.chartFiber} stopOpacity={0.55} />
          </LinearGradient>
        </Defs>
        <Rect y="72%" width="100%" height="28%" fill="url(#scanGradient)" />
        <Rect y="99.2%" width="100%" height="0.8%" fill="white" />
      </Svg>
    </Animated.View>
  );
}
