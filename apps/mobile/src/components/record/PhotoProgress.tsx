import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EnterAnimation } from '@/components/ui/EnterAnimation';
import { createStyleHook, spacing, useTheme } from '@/theme';

// The system's picker covers the screen within this time.
const ENTER_DELAY_MS = 600;

/** Shown between the picker and the next screen, while a full-size photo is resized. */
export function PhotoProgress() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <EnterAnimation delayMs={ENTER_DELAY_MS} style={styles.overlay}>
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <AppText variant="bodySmallStrong">Getting your photo…</AppText>
      </Card>
    </EnterAnimation>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.xl, ...shadows.floating },
}));
