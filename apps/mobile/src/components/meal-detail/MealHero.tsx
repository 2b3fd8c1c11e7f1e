import { useWindowDimensions } from 'react-native';

import { MealImage } from '@/components/meal/MealImage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { JournalMeal } from '@/state/sync-queue/types';
import { radius } from '@/theme';
import { getMealTitle, hasPhoto } from '@/utils/meals';

const PHOTO_HEIGHT_RATIO = 0.32;
const PLATE_HEIGHT_RATIO = 0.24;

export function MealHero({ meal }: { meal: JournalMeal }) {
  // Offline, only the thumbnail that the Log has shown is certain to be in the image cache.
  const size = useIsOnline() ? 'full' : 'thumbnail';
  const height =
    useWindowDimensions().height * (hasPhoto(meal) ? PHOTO_HEIGHT_RATIO : PLATE_HEIGHT_RATIO);

  return (
    <MealImage
      meal={meal}
      size={size}
      accessibilityLabel={getMealTitle(meal)}
      style={{ height, borderRadius: radius.photo }}
    />
  );
}
