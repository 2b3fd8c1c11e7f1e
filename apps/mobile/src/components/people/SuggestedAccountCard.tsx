import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ProfileSummary } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme';

import { FollowButton } from './FollowButton';

export const SUGGESTION_CARD_SIZE = { width: 126, height: 176 };

const MAX_WIDTH_SCALE = 1.5;

export function SuggestedAccountCard({ user }: { user: ProfileSummary }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const widthScale = Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);

  return (
    <Card style={[styles.card, { width: SUGGESTION_CARD_SIZE.width * widthScale }]}>
      <PressableScale
        role="link"
        aria-label={`${user.displayName}, @${user.handle}`}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        style={styles.identity}
      >
        <Avatar user={user} size={52} />
        <AppText variant="bodySmallStrong" numberOfLines={1} style={styles.name}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          @{user.handle}
        </AppText>
      </PressableScale>
      <FollowButton user={user} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  identity: { alignItems: 'center' },
  name: { marginTop: spacing.sm },
});
