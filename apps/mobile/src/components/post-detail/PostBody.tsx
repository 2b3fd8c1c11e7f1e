import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post, PostIngredient } from '@/api/generated';
import { ExplanationSheet } from '@/components/evidence/ExplanationSheet';
import { ExplainableChips } from '@/components/post/IngredientChips';
import { PostSummary } from '@/components/post/PostSummary';
import { ReactionBar } from '@/components/post/ReactionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { useSharePost } from '@/hooks/useSharePost';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';
import { spacing } from '@/theme';

interface PostBodyProps {
  post: Post;
  onCommentPress: () => void;
}

export function PostBody({ post, onCommentPress }: PostBodyProps) {
  const sharePost = useSharePost();
  const { startFromIngredients } = useStartMealDraft();
  const [explainedIngredient, setExplainedIngredient] = useState<PostIngredient | null>(null);

  return (
    <View style={styles.body}>
      {post.status === 'hidden' && (
        <Notice icon="eyeClosed" message="Hidden by a moderator. Only you can see this post." />
      )}
      <PostSummary post={post} />
      {post.ingredients.length > 0 && (
        <View>
          <AppText variant="bodySmallStrong" color="brand">
            Why good for gut? <AppText variant="bodySmall">Tap an ingredient.</AppText>
          </AppText>
          <ExplainableChips ingredients={post.ingredients} onExplain={setExplainedIngredient} />
        </View>
      )}
      <ReactionBar post={post} onCommentPress={onCommentPress} />
      <View style={styles.actions}>
        <Button
          label="Log this meal"
          icon="cutlery"
          variant="secondary"
          size="compact"
          onPress={() => startFromIngredients(post)}
          style={styles.action}
        />
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          size="compact"
          onPress={() => sharePost(post.id)}
          style={styles.action}
        />
      </View>
      <Divider />
      <ExplanationSheet
        ingredient={explainedIngredient}
        onClose={() => setExplainedIngredient(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
