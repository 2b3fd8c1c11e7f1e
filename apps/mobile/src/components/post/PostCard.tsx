import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Post } from '@/api/generated';
import { PressableScale } from '@/components/ui/PressableScale';
import { spacing } from '@/theme';

import { HiddenBadge } from './HiddenBadge';
import { IngredientChips } from './IngredientChips';
import { PostHeader } from './PostHeader';
import { PostSummary } from './PostSummary';
import { ReactionBar } from './ReactionBar';

const NARROW_WINDOW_WIDTH = 360;

interface PostCardProps {
  post: Post;
  /** Must keep its identity, or every card renders again with the list. */
  onMenuPress: (post: Post) => void;
}

export const PostCard = memo(function PostCard({ post, onMenuPress }: PostCardProps) {
  const navigation = useNavigation();
  const chipCount = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 2 : 3;
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });

  return (
    <View role="article" style={styles.section}>
      <PostHeader post={post} onMenuPress={onMenuPress} />
      <PressableScale accessibilityHint="Opens the post" onPress={openPost} style={styles.section}>
        <PostSummary post={post} compact />
        <IngredientChips ingredients={post.ingredients} maxCount={chipCount} />
        {post.status === 'hidden' && <HiddenBadge style={styles.badge} />}
      </PressableScale>
      <ReactionBar post={post} onCommentPress={openPost} />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  badge: { position: 'absolute', top: spacing.md, start: spacing.md },
});
