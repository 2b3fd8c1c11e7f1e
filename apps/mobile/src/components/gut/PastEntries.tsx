import { StyleSheet, View } from 'react-native';

import { GutRecordCard } from '@/components/log/GutRecordCard';
import { TimelineSkeleton } from '@/components/log/TimelineSkeleton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useGutRecordHistory } from '@/hooks/useJournalGutRecords';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { formatDay, formatTime } from '@/utils/dateFormat';

export function PastEntries() {
  const today = useToday();
  const { records, query } = useGutRecordHistory();

  function renderStatus() {
    if (query.isLoading) {
      return <TimelineSkeleton />;
    }
    if (query.data && !query.hasNextPage) {
      return (
        records.length === 0 && (
          <AppText variant="bodySmall">None yet. What you save here is for your eyes only.</AppText>
        )
      );
    }
    if (query.isPaused) {
      return <AppText variant="bodySmall">Earlier entries load when you are back online.</AppText>;
    }
    return (
      <Button
        label={query.isError ? "Couldn't load. Try again" : 'Show earlier entries'}
        variant="secondary"
        size="compact"
        pending={query.isFetchingNextPage}
        onPress={query.data ? query.fetchNextPage : query.refetch}
      />
    );
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        Past entries
      </AppText>
      {records.map((record) => (
        <GutRecordCard
          key={record.id}
          record={record}
          caption={`${formatDay(record.localDate, today)} · ${formatTime(record.recordedAt, record.timezoneOffset)}`}
        />
      ))}
      {renderStatus()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
});
