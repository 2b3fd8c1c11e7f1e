import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme';

interface ProfileCountsProps {
  userId: string;
  /** Without a profile, each count is a dash. */
  profile: Profile | null | undefined;
}

export function ProfileCounts({ userId, profile }: ProfileCountsProps) {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <CountCell count={profile?.postCount} label={profile?.postCount === 1 ? 'post' : 'posts'} />
      <CountCell
        count={profile?.followerCount}
        label={profile?.followerCount === 1 ? 'follower' : 'followers'}
        onPress={() => navigation.navigate('FollowList', { userId, kind: 'followers' })}
      />
      <CountCell
        count={profile?.followingCount}
        label="following"
        onPress={() => navigation.navigate('FollowList', { userId, kind: 'following' })}
      />
    </Card>
  );
}

interface CountCellProps {
  count: number | undefined;
  label: string;
  onPress?: () => void;
}

function CountCell({ count, label, onPress }: CountCellProps) {
  const formattedCount = count?.toLocaleString('en-US') ?? '–';
  const cellProps = { 'aria-label': `${formattedCount} ${label}`, style: styles.cell };
  const content = (
    <>
      <AppText variant="heading" tabular numberOfLines={1} adjustsFontSizeToFit>
        {formattedCount}
      </AppText>
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <PressableScale onPress={onPress} {...cellProps}>
      {content}
    </PressableScale>
  ) : (
    <View accessible role="group" {...cellProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 0, paddingHorizontal: spacing.sm },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
});
