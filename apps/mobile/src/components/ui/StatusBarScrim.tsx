import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useTheme } from '@/theme';

/** A gradient that keeps the status bar legible over a photo or scrolled content. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (insets.top === 0) return null;

  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={insets.top + spacing.md}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.92} />
            <Stop offset={0.5} stopColor={colors.background} stopOpacity={0.66} />
            <Stop offset={0.85} stopColor={colors.background} stopOpacity={0.12} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
