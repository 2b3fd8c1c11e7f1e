import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EnterAnimation } from '@/components/ui/EnterAnimation';
import { Mascot } from '@/components/ui/Mascot';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createStyleHook, radius, spacing } from '@/theme';

import type { AnalysisFailure } from './analysisFailures';

const MASCOT_FRAME_SIZE = 88;

/** Its mascot overlaps the bottom edge of the photo above it. */
export function AnalysisFailureMessage({ title, message }: AnalysisFailure) {
  const styles = useStyles();

  useAnnouncement(`${title}. ${message}`);

  return (
    <EnterAnimation style={styles.container}>
      <View style={styles.mascotFrame}>
        <Mascot expression="error" size={64} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
    </EnterAnimation>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xl - MASCOT_FRAME_SIZE / 2,
  },
  mascotFrame: {
    width: MASCOT_FRAME_SIZE,
    height: MASCOT_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
