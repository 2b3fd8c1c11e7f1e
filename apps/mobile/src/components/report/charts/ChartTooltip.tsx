import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook, radius, spacing } from '@/theme';

import { PLOT_HEIGHT } from './chartScale';

interface ChartTooltipProps {
  text: string;
  /** 0 aligns the tooltip with the left edge of the plot, and 1 with the right edge. */
  position: number;
}

export function ChartTooltip({ text, position }: ChartTooltipProps) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View style={styles.bubble}>
        <AppText variant="captionStrong" color="background" tabular maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: PLOT_HEIGHT - spacing.xs,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.textPrimary,
  },
}));
