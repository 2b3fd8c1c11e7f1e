import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing, useTheme } from '@/theme';

export function AnalysisProgress({ isUploaded }: { isUploaded: boolean }) {
  const { colors } = useTheme();
  const statusText = isUploaded ? 'Photo uploaded. Finding ingredients.' : 'Uploading your photo.';

  useAnnouncement(statusText);

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" align="center">
        Reading your plate…
      </AppText>
      <View style={styles.status}>
        <ActivityIndicator aria-label="Analyzing" color={colors.brand} />
        <AppText variant="bodySmall" style={styles.statusText}>
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
