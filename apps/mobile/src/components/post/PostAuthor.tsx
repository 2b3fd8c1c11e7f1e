import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

interface PostAuthorProps extends Pick<Post, 'visibility'> {
  elapsedTime: string;
  author: { displayName: string; handle: string | null; avatarKey: string | null };
}

export function PostAuthor({ author, elapsedTime, visibility }: PostAuthorProps) {
  return (
    <View style={styles.author}>
      <Avatar user={author} size={36} />
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {author.displayName}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" numberOfLines={1} style={styles.handle}>
            @{author.handle}
          </AppText>
          <AppText variant="caption" style={styles.time}>
            · {elapsedTime}
          </AppText>
          {visibility === 'followers' && (
            <View accessible role="img" aria-label="Followers only">
              <Icon name="group" size={14} color="textTertiary" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  author: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flexShrink: 0 },
  handle: { flexShrink: 1 },
});
