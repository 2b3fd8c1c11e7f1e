import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { MealDraft } from '@/state/meal-drafts/mealDraft';
import { getDraft } from '@/state/meal-drafts/mealDraftStore';

/** On leaving the screen, drops an unchanged draft and asks what to do with a changed one. */
export function useDraftExit({ baseMeal, isNewMeal, hasUnsavedChanges }: MealDraft) {
  const navigation = useNavigation();
  const discardDraft = useDiscardDraft();
  const { sheetProps, allowRemoval } = useUnsavedChangesGuard(hasUnsavedChanges);
  const { visible, onClose, onConfirm: leaveScreen } = sheetProps;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const draft = getDraft(baseMeal.id);
        if (draft?.routeName === 'ReviewMeal' && !draft.hasUnsavedChanges) {
          discardDraft(baseMeal.id);
        }
      }),
    [baseMeal.id, discardDraft, navigation],
  );

  const actions: MenuAction[] = [
    {
      label: 'Keep as draft',
      description: 'Resume it from the + button',
      icon: 'bookmark',
      onPress: leaveScreen,
    },
    {
      label: isNewMeal ? 'Discard meal' : 'Discard changes',
      icon: 'trash',
      destructive: true,
      onPress: () => {
        leaveScreen();
        discardDraft(baseMeal.id);
      },
    },
  ];

  return {
    exitMenuProps: { visible, onClose, title: 'Leave without saving?', actions },
    allowRemoval,
  };
}
