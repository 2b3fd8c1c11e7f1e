import { useState } from 'react';

import type { PatternMeal } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { MAX_COMFORT } from '@/utils/reports';

import { ReportMealRow } from './ReportMealRow';

const PAGE_SIZE = 15;

interface PatternMealListProps {
  meals: PatternMeal[];
  closeSheet: (afterClose: () => void) => void;
}

export function PatternMealList({ meals, closeSheet }: PatternMealListProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <ListCard>
        {meals.slice(0, visibleCount).map(({ meal, comfort }) => (
          <ReportMealRow
            key={meal.id}
            meal={meal}
            note={`Comfort ${comfort} of ${MAX_COMFORT}`}
            closeSheet={closeSheet}
          />
        ))}
      </ListCard>
      {visibleCount < meals.length && (
        <Button
          label="Show more meals"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
