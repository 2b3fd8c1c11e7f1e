import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { MealImage } from '@/components/meal/MealImage';
import { AppText } from '@/components/ui/AppText';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { JournalMeal } from '@/state/sync-queue/types';
import { radius, spacing } from '@/theme';
import { getMealTitle } from '@/utils/meals';

interface FrequentMealsProps {
  meals: JournalMeal[];
  onSelect: (meal: JournalMeal) => void;
}

export function FrequentMeals({ meals, onSelect }: FrequentMealsProps) {
  if (meals.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>Log again</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {meals.map((meal) => (
          <PressableScale
            key={meal.id}
            aria-label={`Log ${getMealTitle(meal)} again`}
            onPress={() => onSelect(meal)}
            style={styles.tile}
          >
            <MealImage meal={meal} size="thumbnail" style={styles.image} />
            <AppText variant="chip" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {getMealTitle(meal)}
            </AppText>
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  scrollView: { marginHorizontal: -spacing.screen },
  tiles: { gap: 10, paddingHorizontal: spacing.screen },
  tile: { width: 104, gap: 6 },
  image: { height: 76, borderRadius: radius.tile },
});
