import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type ColorName, useTheme } from '@/theme';

const SIZE = 96;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
// Two half circles, clockwise from the top.
const RING_PATH = [
  `M ${SIZE / 2} ${STROKE_WIDTH / 2}`,
  `a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}`,
  `a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`,
].join(' ');

interface RingArc {
  /** The share of the ring, 0 to 1. */
  fraction: number;
  color: ColorName;
}

interface RingChartProps {
  segments: RingArc[];
  trackColor: ColorName;
  value: number;
  caption: string;
}

function sumFractions(segments: RingArc[]): number {
  return segments.reduce((sum, { fraction }) => sum + fraction, 0);
}

/** The drawing has no accessible name, so adjacent text must state its values. */
export function RingChart({ segments, trackColor, value, caption }: RingChartProps) {
  const { colors } = useTheme();
  const strokeProps = { path: RING_PATH, style: 'stroke', strokeWidth: STROKE_WIDTH } as const;

  return (
    <View style={styles.ring}>
      <Canvas style={styles.canvas}>
        <Path {...strokeProps} color={colors[trackColor]} />
        {segments.map(({ fraction, color }, index) => {
          if (fraction === 0) return null;
          const start = sumFractions(segments.slice(0, index));
          return (
            <Path
              key={color}
              {...strokeProps}
              color={colors[color]}
              start={start}
              end={start + fraction}
              strokeCap={segments.length === 1 ? 'round' : 'butt'}
            />
          );
        })}
      </Canvas>
      <View style={styles.center}>
        <AppText variant="title" tabular maxFontSizeMultiplier={1.2}>
          {value}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, pointerEvents: 'none' },
  canvas: { width: SIZE, height: SIZE },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
