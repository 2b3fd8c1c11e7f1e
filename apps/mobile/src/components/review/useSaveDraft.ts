import { useNavigation } from '@react-navigation/native';

import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { useReturnToLog } from '@/hooks/useReturnToLog';
import { type MealDraft, NO_NUTRITION } from '@/state/meal-drafts/mealDraft';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';

import type { MealPreview } from './useMealPreview';

/** Returns a function that queues the meal and leaves the screen, without waiting for the network. */
export function useSaveDraft(draft: MealDraft, preview: MealPreview, allowRemoval: () => void) {
  const navigation = useNavigation();
  const returnToLog = useReturnToLog();
  const discardDraft = useDiscardDraft();
  const remainingCount = useRemainingAnalysisCount();

  return async function saveDraft({ shouldPost }: { shouldPost: boolean }) {
    const { meal, haveRowsChanged, nutritionStatus } = preview;
    try {
      await enqueueOperation({
        type: 'saveMeal',
        entryId: meal.id,
        meal: nutritionStatus === 'ready' ? meal : { ...meal, ...NO_NUTRITION },
        localPhoto: draft.localPhoto,
        shouldReanalyze: meal.isNutritionOutdated && haveRowsChanged && remainingCount !== 0,
      });
    } catch {
      showErrorToast("We couldn't save this meal. Free up some storage and try again.");
      return;
    }

    showSuccessToast('Meal saved');
    allowRemoval();
    returnToLog(meal.localDate);
    if (shouldPost) {
      navigation.navigate('ComposePost', { mealId: meal.id });
    }
    discardDraft(meal.id);
  };
}
