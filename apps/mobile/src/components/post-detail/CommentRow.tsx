import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '@/api/generated';
import { Avatar } from '@/components/photo/Avatar';
import { HiddenBadge } from '@/components/post/HiddenBadge';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';

import { PENDING_COMMENT_ID } from './useCommentRows';

interface CommentRowProps {
  comment: Comment;
  onMenuPress: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({ comment, onMenuPress }: CommentRowProps) {
  const navigation = useNavigation();
  const { author } = comment;
  const elapsedTime = useElapsedTime(comment.createdAt);
  const isPending = comment.id === PENDING_COMMENT_ID;

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`${author.displayName}'s profile`}
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar user={author} size={32} />
      </PressableScale>
      <View style={styles.texts}>
        <View style={styles.byline}>
          <AppText variant="bodySmallStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </AppText>
          <AppText variant="caption">{isPending ? 'Sending…' : elapsedTime}</AppText>
        </View>
        <AppText variant="bodySmall">{comment.body}</AppText>
        {comment.status === 'hidden' && <HiddenBadge style={styles.badge} />}
      </View>
      <IconButton
        icon="more"
        label={`Options for ${author.displayName}'s comment`}
        variant="plain"
        color="textTertiary"
        disabled={isPending}
        onPress={() => onMenuPress(comment)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
  avatar: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  texts: { flex: 1, paddingTop: 2 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  menuButton: { marginEnd: -spacing.sm },
});
