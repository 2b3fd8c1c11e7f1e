import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { ComfortFace } from '@/components/gut/ComfortFace';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing, useTheme } from '@/theme';

// These are fixed illustrations. The server sends a Free account none of the real data.
const LINE_POINTS = [
  [8, 38],
  [30, 12],
  [52, 44],
  [74, 24],
  [96, 32],
];
const RING_RADIUS = 23;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
// Each arc is drawn over the longer ones before it.
const RING_ARCS = [
  { color: 'chartProtein', fraction: 1 },
  { color: 'chartFat', fraction: 0.86 },
  { color: 'chartFiber', fraction: 0.58 },
  { color: 'chartCarbs', fraction: 0.26 },
] as const;
const BAR_WIDTHS = { tomato: 64, avocado: 46, carrot: 28 };

export function PatternsPreview() {
  return (
    <View style={styles.row}>
      <FoodIcon name="bread" size={40} />
      <FoodIcon name="broccoli" size={40} />
      <View style={styles.separator}>
        <Icon name="search" size={28} color="gutData" strokeWidth={2.2} />
      </View>
      <ComfortFace comfort={2} size={40} />
      <ComfortFace comfort={5} size={40} />
    </View>
  );
}

export function GutScoresPreview() {
  const { colors } = useTheme();

  return (
    <Svg width={104} height={54} stroke={colors.gutData} strokeWidth={2.5}>
      <Polyline points={LINE_POINTS.join(' ')} fill="none" />
      {LINE_POINTS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.surface} />
      ))}
    </Svg>
  );
}

export function LowComfortPreview() {
  return (
    <View style={styles.row}>
      <FoodIcon name="curry" size={44} />
      <ComfortFace comfort={2} size={40} />
    </View>
  );
}

export function MealTypesPreview() {
  const { colors } = useTheme();

  return (
    <Svg width={58} height={58} fill="none" strokeWidth={10}>
      {RING_ARCS.map(({ color, fraction }) => (
        <Circle
          key={color}
          cx={29}
          cy={29}
          r={RING_RADIUS}
          stroke={colors[color]}
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      ))}
    </Svg>
  );
}

export function TopIngredientsPreview() {
  const { colors } = useTheme();

  return (
    <View>
      {Object.entries(BAR_WIDTHS).map(([name, width]) => (
        <View key={name} style={styles.row}>
          <FoodIcon name={name} size={20} />
          <View style={[styles.bar, { width, backgroundColor: colors.chartFiber }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  separator: { paddingHorizontal: spacing.sm },
  bar: { height: 8, borderRadius: radius.round },
});
