import { StyleSheet, View } from 'react-native';

import { EntryPlaceholder } from '@/components/log/EntryPlaceholder';
import { RejectionPanel } from '@/components/log/RejectionPanel';
import { NutritionCard } from '@/components/meal/NutritionCard';
import { DeleteMealButton } from '@/components/meal-detail/DeleteMealButton';
import { MealActions } from '@/components/meal-detail/MealActions';
import { MealHero } from '@/components/meal-detail/MealHero';
import { MealIngredients } from '@/components/meal-detail/MealIngredients';
import { UpdateNutritionButton } from '@/components/meal-detail/UpdateNutritionButton';
import { PhotoAnalysisButton } from '@/components/meal/PhotoAnalysisButton';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { useJournalMeal } from '@/hooks/useJournalMeals';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';
import { useToday } from '@/hooks/useToday';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { formatEntryTime } from '@/utils/dateFormat';
import { getMealTitle, MEAL_TYPE_LABELS } from '@/utils/meals';
import { describeMissingNutrition } from '@/utils/nutrition';

export function MealDetailScreen({ route }: RootStackScreenProps<'MealDetail'>) {
  const today = useToday();
  const { editMeal, logMealAgain, analyzeMealPhoto } = useStartMealDraft();
  const { meal: journalMeal, ...status } = useJournalMeal(route.params.mealId);
  const { displayedEntry: meal, deleteEntry } = useEntryDeletion('deleteMeal', journalMeal);

  if (!meal) {
    return <EntryPlaceholder {...status} />;
  }
  const nutritionStatus = meal.syncStatus === 'synced' ? 'ready' : 'unavailable';
  const time = formatEntryTime(
    { instant: meal.eatenAt, timezoneOffset: meal.timezoneOffset },
    today,
  );

  return (
    <Screen
      header={
        <ScreenHeader
          trailing={
            <>
              <Button
                label="Log again"
                icon="repeat"
                variant="secondary"
                size="compact"
                onPress={() => logMealAgain(meal)}
                style={styles.logAgainButton}
              />
              <DeleteMealButton mealId={meal.id} onDelete={deleteEntry} />
            </>
          }
        />
      }
      footer={
        meal.rejectionCode === null ? (
          <MealActions meal={meal} />
        ) : (
          <RejectionPanel
            entryId={meal.id}
            rejectionCode={meal.rejectionCode}
            onEdit={() => editMeal(meal)}
          />
        )
      }
      offlineMessage="Posting needs a connection."
      onRefresh={status.refetch}
      contentStyle={styles.content}
    >
      <MealHero meal={meal} />
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {getMealTitle(meal)}
        </AppText>
        <View style={styles.details}>
          <AppText variant="bodySmall" style={styles.time}>
            {MEAL_TYPE_LABELS[meal.mealType]} · {time}
          </AppText>
          {meal.source === 'ai' && (
            <Badge label={meal.editedAfterAi ? 'AI, edited' : 'AI estimate'} icon="sparks" />
          )}
          {meal.syncStatus === 'pending' && (
            <Badge label="Waiting to sync" tone="warning" icon="sync" />
          )}
        </View>
      </View>
      <PhotoAnalysisButton meal={meal} onPress={() => analyzeMealPhoto(meal)} />
      <NutritionCard
        nutrition={meal.nutrition}
        coverage={meal.nutritionCoverage}
        isOutdated={meal.isNutritionOutdated}
        emptyMessage={describeMissingNutrition(meal.ingredients, nutritionStatus)}
      >
        {meal.isNutritionOutdated && <UpdateNutritionButton meal={meal} />}
      </NutritionCard>
      <MealIngredients meal={meal} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  logAgainButton: { flexShrink: 1 },
  heading: { gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1, flexShrink: 1 },
});
