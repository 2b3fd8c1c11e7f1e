import { View } from 'react-native';

import type { Usage } from '@/api/generated';
import { getRemainingCount } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook, radius, spacing } from '@/theme';

export function UsageMeter({ label, usage }: { label: string; usage: Usage['analyses'] }) {
  const styles = useStyles();
  const remainingCount = getRemainingCount(usage);

  return (
    <View
      accessible
      aria-label={`${label}: ${remainingCount} of ${usage.dailyLimit} left today`}
      style={styles.meter}
    >
      <View style={styles.texts}>
        <AppText variant="bodySmall" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="bodySmallStrong"
          maxFontSizeMultiplier={1.4}
          color={remainingCount === 0 ? 'warning' : 'textPrimary'}
          tabular
        >
          {`${remainingCount}/${usage.dailyLimit} left`}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * remainingCount) / usage.dailyLimit}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  meter: { gap: spacing.xs },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: { borderRadius: radius.round, backgroundColor: colors.surfaceInset },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.brand },
}));
