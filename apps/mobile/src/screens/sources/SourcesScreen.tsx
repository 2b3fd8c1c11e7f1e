import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useCitationsQuery } from '@/api/evidence';
import type { Citation } from '@/api/generated';
import { CitationRow } from '@/components/evidence/CitationRow';
import { MethodSummary } from '@/components/evidence/MethodSummary';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { radius, spacing } from '@/theme';

export function SourcesScreen() {
  const { data: citations, isError, isPaused, refetch } = useCitationsQuery();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(refetch);

  return (
    <Screen header={<ScreenHeader title="Sources and method" />} scrollable={false}>
      <FlashList
        data={citations}
        keyExtractor={(citation) => citation.key}
        renderItem={renderCitation}
        ListHeaderComponent={
          <>
            <MethodSummary />
            <View style={styles.listTitle}>
              <AppText role="heading" variant="title">
                The research
              </AppText>
              {citations && <Badge icon="book" label={`${citations.length} papers`} />}
            </View>
          </>
        }
        ListEmptyComponent={
          isError || isPaused ? <LoadErrorView onRetry={refetch} /> : <CitationListSkeleton />
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: bottomInset }}
      />
    </Screen>
  );
}

function renderCitation({ item }: { item: Citation }) {
  return (
    <ListCard style={styles.citation}>
      <CitationRow citation={item} />
    </ListCard>
  );
}

function CitationListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading sources">
      <Skeleton height={112} radius={radius.card} style={styles.citation} />
      <Skeleton height={112} radius={radius.card} style={styles.citation} />
      <Skeleton height={112} radius={radius.card} style={styles.citation} />
    </View>
  );
}

const styles = StyleSheet.create({
  listTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xxl,
    marginBottom: spacing.md,
  },
  citation: { marginBottom: spacing.sm },
});
