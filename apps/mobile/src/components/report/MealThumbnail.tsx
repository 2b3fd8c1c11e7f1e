import { StyleSheet } from 'react-native';

import type { ReportMeal } from '@/api/generated';
import { MealImage } from '@/components/meal/MealImage';

export function MealThumbnail({ meal }: { meal: ReportMeal }) {
  return (
    <MealImage
      meal={{ photoKey: meal.photoKey, ingredients: meal.icons.map((icon) => ({ icon })) }}
      size="thumbnail"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: 14 },
});
