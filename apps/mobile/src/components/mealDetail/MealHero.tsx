import { useWindowDimensions } from 'react-native';

import { MealImage } from '@/components/meal/MealImage';
import type { JournalMeal } from '@/state/syncQueue/types';
import { radius } from '@/theme';
import { getMealTitle } from '@/utils/meals';

const PHOTO_HEIGHT_RATIO = 0.32;
const PLATE_HEIGHT_RATIO = 0.24;

export function MealHero({ meal }: { meal: JournalMeal }) {
  const hasPhoto = Boolean(meal.photoKey ?? meal.localPhoto);
  const height =
    useWindowDimensions().height * (hasPhoto ? PHOTO_HEIGHT_RATIO : PLATE_HEIGHT_RATIO);

  return (
    <MealImage
      photoKey={meal.photoKey}
      localPhoto={meal.localPhoto}
      icons={meal.ingredients.map(({ icon }) => icon)}
      size="full"
      accessibilityLabel={getMealTitle(meal)}
      style={{ height, borderRadius: radius.photo }}
    />
  );
}
