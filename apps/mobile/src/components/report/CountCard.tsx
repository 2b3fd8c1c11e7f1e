import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme';

interface CountCardProps {
  count: number;
  label: string;
  comparison: string | null;
}

export function CountCard({ count, label, comparison }: CountCardProps) {
  const accessibleName = [`${count} ${label}`, comparison].filter(Boolean).join('. ');

  return (
    <Card accessible aria-label={accessibleName} style={styles.card}>
      <AppText variant="title" tabular>
        {count}
      </AppText>
      <AppText variant="bodySmallStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      {comparison !== null && (
        <AppText variant="caption" style={styles.comparison}>
          {comparison}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  comparison: { marginTop: spacing.xs },
});
