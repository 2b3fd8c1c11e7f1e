import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function FormScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const guard = useUnsavedChangesGuard(isDirty);

  function saveForm() {
    guard.allowRemoval();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
      <ConfirmSheet {...guard.sheetProps} />
    </>
  );
}

async function renderForm({ isDirty }: { isDirty: boolean }) {
  await renderAsync(
    <NavigationContainer initialState={{ routes: [{ name: 'Previous' }, { name: 'Form' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
        <Stack.Screen name="Form">{() => <FormScreen isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

/** Presses the button and finishes the sheet animation that it starts. */
async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an unchanged form closes without confirmation', async () => {
  await renderForm({ isDirty: false });

  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('a changed form closes after the user discards the changes', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('a changed form stays open when the user keeps editing', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('allowRemoval skips the confirmation', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Save');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
