import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { pressButton, renderScreen } from '@/testing';

import { useReturnToLog } from './useReturnToLog';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function FormScreen({ route }: { route: { params: { hasUnsavedChanges: boolean } } }) {
  const returnToLog = useReturnToLog();
  useUnsavedChangesGuard(route.params.hasUnsavedChanges);

  return <Button label="Save" onPress={() => returnToLog('2027-01-09')} />;
}

async function renderAboveForm(params: { hasUnsavedChanges: boolean }) {
  const view = await renderScreen('Test', FormScreen, { params });
  await act(async () =>
    view.navigationRef.dispatch(StackActions.push('Test', { hasUnsavedChanges: false })),
  );
  return view;
}

test('a save closes the screens below and opens the Log', async () => {
  const { getCurrentRoute } = await renderAboveForm({ hasUnsavedChanges: false });

  await pressButton('Save');

  expect(getCurrentRoute()).toMatchObject({ name: 'Log', params: { date: '2027-01-09' } });
});

test('a save returns to a screen below that has unsaved changes', async () => {
  const { getCurrentRoute } = await renderAboveForm({ hasUnsavedChanges: true });

  await pressButton('Save');

  expect(getCurrentRoute()?.params).toEqual({ hasUnsavedChanges: true });
});
