import { useNavigation } from '@react-navigation/native';

import type { ReportMeal } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { formatEntryTime } from '@/utils/dateFormat';
import { getMealTitle } from '@/utils/meals';

import { MealThumbnail } from './MealThumbnail';

interface ReportMealRowProps {
  meal: ReportMeal;
  /** A line below the meal's time. */
  note?: string;
  closeSheet: (afterClose: () => void) => void;
}

/** A row in a sheet that opens its meal. */
export function ReportMealRow({ meal, note, closeSheet }: ReportMealRowProps) {
  const navigation = useNavigation();
  const today = useToday();
  const time = formatEntryTime(
    { instant: meal.eatenAt, timezoneOffset: meal.timezoneOffset },
    today,
  );

  return (
    <ListRow
      leading={<MealThumbnail meal={meal} />}
      title={getMealTitle(meal)}
      subtitle={note ? `${time}\n${note}` : time}
      onPress={() => closeSheet(() => navigation.navigate('MealDetail', { mealId: meal.id }))}
    />
  );
}
