import { useNavigation } from '@react-navigation/native';

import type { Meal, MealIngredient } from '@/api/generated';
import {
  createDraft,
  createNewMeal,
  getNewMealTime,
  type MealDraft,
} from '@/state/meal-drafts/mealDraft';
import { getDraft, putDraft } from '@/state/meal-drafts/mealDraftStore';
import type { JournalMeal } from '@/state/sync-queue/types';
import { canAnalyzePhoto } from '@/utils/meals';

import type { PickedPhoto } from './usePhotoPicker';

type LoggedMeal = Meal & Partial<Pick<JournalMeal, 'localPhoto'>>;

interface SharedDish {
  dishName: string;
  ingredients: readonly Omit<MealIngredient, 'aiSuggested' | 'confidence'>[];
}

function getOrCreateEditDraft({ localPhoto = null, ...meal }: LoggedMeal): MealDraft {
  const existingDraft = getDraft(meal.id);
  return existingDraft?.hasUnsavedChanges
    ? existingDraft
    : createDraft(meal, { localPhoto, isNewMeal: false });
}

/** Each function opens the draft's screen. `date` is a past local date; omit it for today. */
export function useStartMealDraft() {
  const navigation = useNavigation();

  function openDraft(draft: MealDraft): void {
    putDraft(draft);
    navigation.navigate(draft.routeName, { mealId: draft.baseMeal.id });
  }

  function startManualMeal(date?: string): void {
    openDraft(createDraft(createNewMeal(getNewMealTime(date))));
  }

  function startPhotoMeal(photo: PickedPhoto, routeName: MealDraft['routeName'], date?: string) {
    const meal = createNewMeal(getNewMealTime(date, photo.capturedAt));
    openDraft(createDraft(meal, { localPhoto: photo.path, routeName, hasUnsavedChanges: true }));
  }

  function startFromIngredients({ dishName, ingredients }: SharedDish): void {
    const rows = ingredients.map((row) => ({ ...row, aiSuggested: false, confidence: null }));
    openDraft(createDraft(createNewMeal(getNewMealTime(), { dishName, ingredients: rows })));
  }

  function logMealAgain({ localPhoto = null, ...meal }: LoggedMeal, date?: string): void {
    openDraft(createDraft(createNewMeal(getNewMealTime(date), meal), { localPhoto }));
  }

  function editMeal(meal: LoggedMeal): void {
    openDraft({ ...getOrCreateEditDraft(meal), routeName: 'ReviewMeal' });
  }

  function analyzeMealPhoto(meal: LoggedMeal): void {
    const draft = getOrCreateEditDraft(meal);
    // An unsaved edit may already include the analysis, or have removed the photo.
    const canAnalyze = canAnalyzePhoto({ ...draft.baseMeal, localPhoto: draft.localPhoto });
    openDraft({ ...draft, routeName: canAnalyze ? 'Analyzing' : 'ReviewMeal' });
  }

  return {
    openDraft,
    startManualMeal,
    startPhotoMeal,
    startFromIngredients,
    logMealAgain,
    editMeal,
    analyzeMealPhoto,
  };
}
