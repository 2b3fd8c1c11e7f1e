import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';

interface SectionPlaceholderProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  /** Completes "We couldn't load …". */
  subject: string;
  rowCount: number;
  rowHeight: number;
}

/** The content of a card whose query has no data. The rest of Settings stays usable. */
export function SectionPlaceholder({
  query,
  subject,
  rowCount,
  rowHeight,
}: SectionPlaceholderProps) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <AppText variant="bodySmall" style={styles.placeholder}>
        Connect to see {subject}.
      </AppText>
    );
  }

  if (query.isError) {
    return (
      <View style={styles.placeholder}>
        <AppText variant="bodySmall">{`We couldn't load ${subject}.`}</AppText>
        <Button
          label="Try again"
          aria-label={`Try again to load ${subject}`}
          variant="secondary"
          size="compact"
          onPress={() => void query.refetch()}
        />
      </View>
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Loading ${subject}`}
      style={styles.placeholder}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.md, paddingVertical: spacing.lg },
});
