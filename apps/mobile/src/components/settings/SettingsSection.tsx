import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/theme';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
