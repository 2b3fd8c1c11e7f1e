import { View } from 'react-native';

import type { NutrientRange } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { type ColorName, createStyleHook, radius, spacing, useTheme } from '@/theme';
import { formatRange } from '@/utils/nutrition';

const BAR_HEIGHT = 6;

interface NutrientTileProps {
  label: string;
  range: NutrientRange | null;
  color: ColorName;
  /** The grams at the right end of the bar, unless `range` exceeds them. */
  scaleMax: number;
}

export function NutrientTile({ label, range, color, scaleMax }: NutrientTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.tile}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {range ? (
        <AppText variant="heading" tabular maxFontSizeMultiplier={1.4}>
          {formatRange(range)}
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {' g'}
          </AppText>
        </AppText>
      ) : (
        <AppText variant="heading" color="textTertiary" maxFontSizeMultiplier={1.4}>
          Unknown
        </AppText>
      )}
      <View style={styles.track}>
        {range && (
          <>
            <View style={{ flex: range.min }} />
            <View
              style={[styles.bar, { flex: range.max - range.min, backgroundColor: colors[color] }]}
            />
            <View style={{ flex: Math.max(scaleMax - range.max, 0) }} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  track: {
    height: BAR_HEIGHT,
    marginTop: spacing.xs,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  bar: { minWidth: BAR_HEIGHT, borderRadius: radius.round },
}));
