import { StyleSheet, View } from 'react-native';

import { MealImage } from '@/components/meal/MealImage';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { MealDraft } from '@/state/meal-drafts/mealDraft';
import { useUnsavedDrafts } from '@/state/meal-drafts/mealDraftStore';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/theme';
import { getMealTitle } from '@/utils/meals';

function getDraftTitle({ values, analysis }: MealDraft): string {
  return getMealTitle({ ...values, dishName: values.dishName || (analysis?.dishName ?? '') });
}

interface DraftListProps {
  onResume: (draft: MealDraft) => void;
  onDiscard: (draft: MealDraft) => void;
}

export function DraftList({ onResume, onDiscard }: DraftListProps) {
  const drafts = useUnsavedDrafts();

  if (drafts.length === 0) return null;

  return (
    <ListCard>
      {drafts.map((draft) => (
        <View key={draft.baseMeal.id} style={styles.row}>
          <View style={styles.resumeButton}>
            <ListRow
              title={draft.isNewMeal ? 'Resume draft' : 'Resume editing'}
              subtitle={getDraftTitle(draft)}
              leading={
                <MealImage
                  meal={{ ...draft.baseMeal, localPhoto: draft.localPhoto }}
                  size="thumbnail"
                  style={styles.image}
                />
              }
              trailing={null}
              onPress={() => onResume(draft)}
            />
          </View>
          <IconButton
            icon="trash"
            label={`Discard draft: ${getDraftTitle(draft)}`}
            variant="plain"
            color="textTertiary"
            onPress={() => onDiscard(draft)}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  resumeButton: { flex: 1 },
  image: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: radius.tile },
});
