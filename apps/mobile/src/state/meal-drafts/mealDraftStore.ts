import { useShallow } from 'zustand/react/shallow';

import { createAccountStore } from '@/state/accountStore';

import type { MealDraft } from './mealDraft';

interface MealDraftState {
  /** At most one draft per meal, newest first. A new draft never replaces another meal's. */
  drafts: MealDraft[];
}

function selectUnsavedDrafts({ drafts }: MealDraftState): MealDraft[] {
  return drafts.filter((draft) => draft.hasUnsavedChanges);
}

function selectDraft({ drafts }: MealDraftState, mealId: string): MealDraft | undefined {
  return drafts.find((draft) => draft.baseMeal.id === mealId);
}

function omitDraft({ drafts }: MealDraftState, mealId: string): MealDraft[] {
  return drafts.filter((draft) => draft.baseMeal.id !== mealId);
}

const useMealDraftStore = createAccountStore<MealDraftState>(() => ({ drafts: [] }), {
  name: 'meal-drafts',
  version: 1,
  partialize: (state) => ({ drafts: selectUnsavedDrafts(state) }),
});

export function useDraft(mealId: string): MealDraft | undefined {
  return useMealDraftStore((state) => selectDraft(state, mealId));
}

export function useUnsavedDrafts(): MealDraft[] {
  return useMealDraftStore(useShallow(selectUnsavedDrafts));
}

export function getDraft(mealId: string): MealDraft | undefined {
  return selectDraft(useMealDraftStore.getState(), mealId);
}

export function isPhotoInDraft(photoPath: string): boolean {
  return useMealDraftStore.getState().drafts.some((draft) => draft.localPhoto === photoPath);
}

export function putDraft(draft: MealDraft): void {
  useMealDraftStore.setState((state) => ({
    drafts: [draft, ...omitDraft(state, draft.baseMeal.id)],
  }));
}

/** Does nothing when the draft has been saved or discarded. */
export function updateDraft(
  mealId: string,
  getChanges: (draft: MealDraft) => Partial<MealDraft>,
): void {
  const draft = getDraft(mealId);
  if (draft) {
    putDraft({ ...draft, ...getChanges(draft) });
  }
}

export function removeDraft(mealId: string): void {
  useMealDraftStore.setState((state) => ({ drafts: omitDraft(state, mealId) }));
}
