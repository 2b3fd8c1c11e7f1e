import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LowComfortDay } from '@/api/generated';
import { ComfortFace } from '@/components/gut/ComfortFace';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/components/ui/useSheet';
import { useToday } from '@/hooks/useToday';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';
import { formatDay } from '@/utils/dateFormat';
import { MAX_COMFORT } from '@/utils/reports';
import { formatCount } from '@/utils/text';

import { MealThumbnail } from './MealThumbnail';
import { ReportMealRow } from './ReportMealRow';

const NARROW_WINDOW_WIDTH = 380;

export function LowComfortDayRow({ day: { date, comfort, meals } }: { day: LowComfortDay }) {
  const sheet = useSheet();
  const { width, fontScale } = useWindowDimensions();
  const thumbnailCount = width / fontScale < NARROW_WINDOW_WIDTH ? 2 : 3;
  const title = formatDay(date, useToday());
  const mealCountText = meals.length > 0 ? formatCount(meals.length, 'meal') : 'No meals logged';
  const comfortText = `Comfort was ${comfort} of ${MAX_COMFORT}.`;

  return (
    <>
      <PressableScale
        aria-label={`${title}. ${comfortText} ${mealCountText}`}
        onPress={sheet.open}
        style={styles.row}
      >
        <ComfortFace comfort={comfort} size={28} />
        <View style={styles.texts}>
          <AppText variant="bodySmallStrong">{title}</AppText>
          <AppText variant="bodySmall">{mealCountText}</AppText>
        </View>
        {meals.slice(-thumbnailCount).map((meal) => (
          <MealThumbnail key={meal.id} meal={meal} />
        ))}
      </PressableScale>
      <Sheet {...sheet.props} title={title} trailing={<ComfortFace comfort={comfort} size={36} />}>
        <AppText>
          {comfortText}{' '}
          {meals.length > 0
            ? "You linked these meals or ate them in the 24 hours before. That doesn't mean they were the cause."
            : 'No meal was linked or logged in the 24 hours before.'}
        </AppText>
        {meals.length > 0 && (
          <ListCard>
            {meals.map((meal) => (
              <ReportMealRow key={meal.id} meal={meal} closeSheet={sheet.close} />
            ))}
          </ListCard>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, paddingLeft: 6 },
});
