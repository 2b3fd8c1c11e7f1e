import { StyleSheet } from 'react-native';

import type { ReportMeal } from '@/api/generated';
import { MealImage } from '@/components/meal/MealImage';

export function MealThumbnail({ meal }: { meal: ReportMeal }) {
  return (
    <MealImage photoKey={meal.photoKey} icons={meal.icons} size="thumbnail" style={styles.image} />
  );
}

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: 14 },
});
