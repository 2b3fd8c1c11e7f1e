import { View } from 'react-native';

import { OUTDATED_MESSAGE } from '@/components/meal/NutritionCard';
import { AppText } from '@/components/ui/AppText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { createStyleHook, radius, spacing } from '@/theme';

interface EstimateStatusProps {
  isOutdated: boolean;
  haveRowsChanged: boolean;
}

/** Always two short lines, so that the first edit does not move the rows below the card. */
export function EstimateStatus({ isOutdated, haveRowsChanged }: EstimateStatusProps) {
  const styles = useStyles();
  const remainingCount = useRemainingAnalysisCount();
  const isOnline = useIsOnline();
  const color = isOutdated ? 'warning' : 'textSecondary';

  function getHint(): string {
    if (!isOutdated) return 'Correct anything that looks off below.';
    if (!haveRowsChanged) return 'You can update it after you save.';
    if (remainingCount === 0) return 'No analyses left to update it today.';
    if (!isOnline) return 'Updates once online, using 1 analysis.';
    return 'Saving updates it and uses 1 analysis.';
  }

  return (
    <View accessible aria-live="polite" style={[styles.status, isOutdated && styles.outdated]}>
      <AppText variant="chip" color={color}>
        {isOutdated ? OUTDATED_MESSAGE : 'Estimated from your photo'}
      </AppText>
      <AppText variant="caption" color={color}>
        {getHint()}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  status: {
    marginTop: -spacing.xs,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  outdated: { backgroundColor: colors.warningTint },
}));
