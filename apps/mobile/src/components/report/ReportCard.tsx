import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme';

interface ReportCardProps {
  title: string;
  trailing?: ReactNode;
  /** Marks a card that shows gut data. */
  isPrivate?: boolean;
  children: ReactNode;
}

export function ReportCard({ title, trailing, isPrivate, children }: ReportCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {trailing}
        {isPrivate && <Badge label="Private" icon="lock" tone="gutData" />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
