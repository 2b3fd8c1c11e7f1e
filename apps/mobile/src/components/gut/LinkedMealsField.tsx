import dayjs from 'dayjs';
import { type Control, useController, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Meal } from '@/api/generated';
import { MealImage } from '@/components/meal/MealImage';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { useJournalMeal, useJournalMeals } from '@/hooks/useJournalMeals';
import type { JournalMeal } from '@/state/sync-queue/types';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme';
import { formatTime } from '@/utils/dateFormat';
import { addDays, toLocalDate } from '@/utils/dates';
import type { GutRecordFormValues } from '@/utils/gutRecordForm';
import { getMealTitle } from '@/utils/meals';

const LINK_WINDOW_HOURS = 48;

function isInLinkWindow(meal: Meal, recordedAt: string): boolean {
  const elapsedMinutes = dayjs(recordedAt).diff(meal.eatenAt, 'minute');
  return elapsedMinutes >= 0 && elapsedMinutes <= LINK_WINDOW_HOURS * 60;
}

interface MealChipProps {
  recordDate: string;
  linkedIds: string[];
  onChange: (linkedIds: string[]) => void;
}

function MealChip({
  meal,
  recordDate,
  linkedIds,
  onChange,
}: MealChipProps & { meal: JournalMeal }) {
  const isLinked = linkedIds.includes(meal.id);
  const timeLabel =
    meal.localDate === recordDate
      ? formatTime(meal.eatenAt, meal.timezoneOffset)
      : dayjs(meal.localDate).format('ddd');

  return (
    <View style={styles.chip}>
      <Chip
        label={`${getMealTitle(meal)} · ${timeLabel}`}
        leading={<MealImage meal={meal} size="thumbnail" style={styles.image} />}
        tone="gutData"
        selected={isLinked}
        onPress={() =>
          onChange(isLinked ? linkedIds.filter((id) => id !== meal.id) : [...linkedIds, meal.id])
        }
      />
    </View>
  );
}

/** A linked meal leaves the window when its own time or the record's time changes. */
function OutOfWindowMealChip({ mealId, ...chipProps }: MealChipProps & { mealId: string }) {
  const { meal } = useJournalMeal(mealId);
  return meal && <MealChip meal={meal} {...chipProps} />;
}

export function LinkedMealsField({ control }: { control: Control<GutRecordFormValues> }) {
  const { value: linkedIds, onChange } = useController({ control, name: 'mealIds' }).field;
  const time = useWatch({ control, name: 'time' });
  const recordDate = toLocalDate(time.instant, time.timezoneOffset);
  // The extra day at each end covers meals that were recorded in another time zone.
  const { meals, hasServerData, isLoading } = useJournalMeals({
    startDate: addDays(recordDate, -3),
    endDate: addDays(recordDate, 1),
  });

  const recentMeals = meals
    .filter((meal) => isInLinkWindow(meal, time.instant))
    .sort((first, second) => Date.parse(second.eatenAt) - Date.parse(first.eatenAt));
  const otherLinkedIds = linkedIds.filter((id) => !recentMeals.some((meal) => meal.id === id));
  const chipProps = { recordDate, linkedIds, onChange };

  function renderPlaceholder() {
    if (isLoading) {
      return <Skeleton width={180} height={MIN_TOUCH_TARGET} radius={radius.round} />;
    }
    return (
      <AppText variant="bodySmall">
        {hasServerData
          ? `No meals in the ${LINK_WINDOW_HOURS} hours before.`
          : "Your meals haven't loaded. You can link them later."}
      </AppText>
    );
  }

  return (
    <View style={styles.field}>
      <SectionLabel>Link meals</SectionLabel>
      {recentMeals.length + otherLinkedIds.length === 0 ? (
        renderPlaceholder()
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.chips}
        >
          {otherLinkedIds.map((mealId) => (
            <OutOfWindowMealChip key={mealId} mealId={mealId} {...chipProps} />
          ))}
          {recentMeals.map((meal) => (
            <MealChip key={meal.id} meal={meal} {...chipProps} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  scrollView: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  chip: { maxWidth: 260 },
  image: { width: 30, height: 30, marginLeft: -7, borderRadius: radius.round },
});
