import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useMealPostQuery } from '@/api/posts';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';
import type { JournalMeal } from '@/state/sync-queue/types';
import { spacing } from '@/theme';

export function MealActions({ meal }: { meal: JournalMeal }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { editMeal } = useStartMealDraft();
  const postId = useMealPostQuery(meal.id).data?.postId;

  return (
    <View style={styles.actions}>
      {postId ? (
        <Button
          label="View post"
          variant="secondary"
          onPress={() => navigation.navigate('PostDetail', { postId })}
          style={styles.action}
        />
      ) : (
        <Button
          label="Post"
          variant="secondary"
          disabled={!isOnline}
          onPress={() => navigation.navigate('ComposePost', { mealId: meal.id })}
          style={styles.action}
        />
      )}
      <Button label="Edit" onPress={() => editMeal(meal)} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
