import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme';

interface LabeledValueProps {
  label: string;
  value: string;
  leading?: ReactNode;
}

export function LabeledValue({ label, value, leading }: LabeledValueProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      {leading}
      <AppText variant="bodySmall" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodySmallStrong" maxFontSizeMultiplier={1.4} tabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
