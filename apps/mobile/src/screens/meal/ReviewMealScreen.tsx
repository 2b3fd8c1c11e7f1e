import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoAnalysisButton } from '@/components/meal/PhotoAnalysisButton';
import { DraftNutrition } from '@/components/review/DraftNutrition';
import { IngredientList } from '@/components/review/IngredientList';
import { IngredientsHeading } from '@/components/review/IngredientsHeading';
import { MealFields } from '@/components/review/MealFields';
import { NameSuggestions } from '@/components/review/NameSuggestions';
import { ReviewHeader } from '@/components/review/ReviewHeader';
import { useDraftExit } from '@/components/review/useDraftExit';
import { useMealForm } from '@/components/review/useMealForm';
import { useMealPreview } from '@/components/review/useMealPreview';
import { useSaveDraft } from '@/components/review/useSaveDraft';
import { ActionMenuSheet } from '@/components/ui/ActionMenuSheet';
import { Button } from '@/components/ui/Button';
import { triggerHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootStackScreenProps } from '@/navigation/types';
import type { MealDraft } from '@/state/meal-drafts/mealDraft';
import { updateDraft, useDraft } from '@/state/meal-drafts/mealDraftStore';
import { spacing } from '@/theme';
import { hasLowConfidence } from '@/utils/ingredientRows';

/** Reviews an estimate, and is also the form for manual entry and for editing a meal. */
export function ReviewMealScreen({ route }: RootStackScreenProps<'ReviewMeal'>) {
  const draft = useDraft(route.params.mealId);

  // The draft is removed together with the screen.
  return draft ? <DraftForm key={draft.baseMeal.id} draft={draft} /> : null;
}

function DraftForm({ draft }: { draft: MealDraft }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useMealForm(draft);
  const preview = useMealPreview(draft);
  const { exitMenuProps, allowRemoval } = useDraftExit(draft);
  const saveDraft = useSaveDraft(draft, preview, allowRemoval);
  const [activeRowIndex, setActiveRowIndex] = useState<number | null>(null);
  const { meal } = preview;
  const { isSubmitting } = form.formState;

  function submitForm(options: { shouldPost: boolean }) {
    void form.handleSubmit(
      () => saveDraft(options),
      () => triggerHaptic('error'),
    )();
  }

  function analyzePhoto() {
    updateDraft(meal.id, () => ({ routeName: 'Analyzing' }));
    allowRemoval();
    navigation.dispatch(StackActions.replace('Analyzing', { mealId: meal.id }));
  }

  function closeSuggestions() {
    setActiveRowIndex(null);
  }

  const footer = (
    <>
      {activeRowIndex !== null && (
        <NameSuggestions form={form} rowIndex={activeRowIndex} onClose={closeSuggestions} />
      )}
      <View style={styles.buttons}>
        <Button
          label="Save & post"
          variant="secondary"
          disabled={!isOnline || isSubmitting}
          onPress={() => submitForm({ shouldPost: true })}
          style={styles.button}
        />
        <Button
          label="Save"
          pending={isSubmitting}
          onPress={() => submitForm({ shouldPost: false })}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen edgeToEdge padded={false} footer={footer} offlineMessage="Save now, post later.">
      <ReviewHeader meal={meal} localPhoto={draft.localPhoto} />
      <View style={styles.content}>
        <MealFields form={form} onNameFocus={closeSuggestions} />
        <PhotoAnalysisButton
          meal={{ ...meal, localPhoto: draft.localPhoto }}
          hasLocalAnalysis={draft.analysis !== null}
          onPress={analyzePhoto}
        />
        {meal.source === 'ai' && <DraftNutrition preview={preview} />}
        <IngredientsHeading plantCount={meal.plants.length} />
        <IngredientList
          control={form.control}
          setFocus={form.setFocus}
          baseRows={draft.baseMeal.ingredients}
          onActiveRowChange={setActiveRowIndex}
        />
        {meal.ingredients.some(hasLowConfidence) && (
          <Notice icon="help" message="The AI is unsure about the marked ingredients." />
        )}
        {/* Live ranges change the card's height, which above the rows would move the caret. */}
        {meal.source === 'manual' && <DraftNutrition preview={preview} />}
      </View>
      <ActionMenuSheet {...exitMenuProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
