import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { flattenPages } from '@/api/pagination';
import { useProfileQuery, useSuggestedUsersQuery } from '@/api/profiles';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme';

import { SuggestedAccountCard, SUGGESTION_CARD_SIZE } from './SuggestedAccountCard';

const SKELETON_CARD_COUNT = 3;

/** Appears for a user who follows nobody, and stays after the first follow until dismissed. */
export function SuggestedAccounts() {
  const followsNobody = useProfileQuery(useCurrentUser().id).data?.followingCount === 0;
  const [isVisible, setIsVisible] = useState(false);

  if (followsNobody && !isVisible) setIsVisible(true);
  if (!isVisible) return null;

  return <SuggestionCarousel onDismiss={followsNobody ? undefined : () => setIsVisible(false)} />;
}

function SuggestionCarousel({ onDismiss }: { onDismiss?: () => void }) {
  const { data, isLoading } = useSuggestedUsersQuery();
  const users = data ? flattenPages(data) : [];

  if (!isLoading && users.length === 0) return null;

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          People to follow
        </AppText>
        {onDismiss && (
          <Button label="Done" variant="text" size="compact" color="brand" onPress={onDismiss} />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isLoading}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {isLoading
          ? Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
              <Skeleton key={index} {...SUGGESTION_CARD_SIZE} radius={radius.card} />
            ))
          : users.map((user) => <SuggestedAccountCard key={user.id} user={user} />)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // Extends over the screen margin of the enclosing list.
  carousel: { marginHorizontal: -spacing.screen },
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
