import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { useUsageQuery } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useIsPremium } from '@/hooks/useIsPremium';
import { spacing } from '@/theme';
import { toWallClock } from '@/utils/dates';

import { SectionPlaceholder } from './SectionPlaceholder';
import { UsageMeter } from './UsageMeter';

export function PlanCard() {
  const navigation = useNavigation();
  const { premiumUntil } = useCurrentUser();
  const usageQuery = useUsageQuery();
  const usage = usageQuery.data;
  const isPremium = useIsPremium() && premiumUntil !== null;

  return (
    <ListCard>
      <ListRow
        icon="sparks"
        tone="brand"
        title={isPremium ? 'Premium plan' : 'Free plan'}
        subtitle={
          isPremium
            ? `Active until ${toWallClock(premiumUntil).format('MMM D, YYYY')}`
            : 'See what Premium adds'
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      {usage ? (
        <View style={styles.usage}>
          <UsageMeter label="Photo analyses" usage={usage.analyses} />
          <UsageMeter label="Science explanations" usage={usage.explanations} />
          <UsageMeter label="AI-assisted posts" usage={usage.aiPosts} />
          <AppText variant="caption">Daily limits reset at midnight.</AppText>
        </View>
      ) : (
        <SectionPlaceholder
          query={usageQuery}
          subject="today's usage"
          rowCount={3}
          rowHeight={39}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  usage: { gap: spacing.md, paddingVertical: spacing.lg },
});
