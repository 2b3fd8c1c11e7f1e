import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import type { Visibility } from '@/api/generated';
import { IngredientChips } from '@/components/post/IngredientChips';
import { PostAuthor } from '@/components/post/PostAuthor';
import { PostSummary } from '@/components/post/PostSummary';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { JournalMeal } from '@/state/sync-queue/types';
import { spacing } from '@/theme';

interface PostPreviewProps {
  meal: JournalMeal;
  caption: string;
  visibility: Visibility;
}

export function PostPreview({ meal, caption, visibility }: PostPreviewProps) {
  const user = useCurrentUser();

  return (
    <View>
      <SectionLabel style={styles.label}>What others will see</SectionLabel>
      <Card style={styles.card}>
        <PostAuthor author={user} elapsedTime="now" visibility={visibility} />
        <PostSummary post={{ ...meal, caption }} localPhoto={meal.localPhoto} />
        <IngredientChips ingredients={meal.ingredients} />
      </Card>
      <Notice
        tone="gutData"
        icon="lock"
        message="Meal time, nutrition and gut records stay private."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  card: { gap: spacing.sm, marginBottom: spacing.md },
});
