import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MealImage } from '@/components/meal/MealImage';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';
import type { JournalMeal } from '@/state/sync-queue/types';
import { formatTime } from '@/utils/dateFormat';
import { canAnalyzePhoto, getMealTitle, MEAL_TYPE_LABELS } from '@/utils/meals';
import { formatRange } from '@/utils/nutrition';

import { EntryCard } from './EntryCard';

function describeNutrition(meal: JournalMeal): string[] {
  const { nutrition, isNutritionOutdated } = meal;
  if (!nutrition) {
    return [canAnalyzePhoto(meal) ? 'Photo not analyzed yet' : 'No nutrition estimate'];
  }
  const phrases = [formatRange(nutrition.kcal, 'kcal')];
  if (isNutritionOutdated) {
    phrases.push('may be outdated');
  } else if (nutrition.fiber) {
    phrases.push(`${formatRange(nutrition.fiber, 'g')} fiber`);
  }
  return phrases;
}

export function MealCard({ meal }: { meal: JournalMeal }) {
  const navigation = useNavigation();
  const { editMeal } = useStartMealDraft();

  return (
    <EntryCard
      entry={meal}
      image={<MealImage meal={meal} size="thumbnail" style={StyleSheet.absoluteFill} />}
      caption={`${MEAL_TYPE_LABELS[meal.mealType]} · ${formatTime(meal.eatenAt, meal.timezoneOffset)}`}
      title={getMealTitle(meal)}
      details={describeNutrition(meal)}
      onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
      onEdit={() => editMeal(meal)}
    />
  );
}
