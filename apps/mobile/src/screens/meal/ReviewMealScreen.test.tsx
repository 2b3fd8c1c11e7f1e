import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDraft } from '@/state/meal-drafts/mealDraft';
import { getDraft } from '@/state/meal-drafts/mealDraftStore';
import { useSyncQueueStore } from '@/state/sync-queue/syncQueueStore';
import { pressButton, setOnline } from '@/testing';
import {
  createAiIngredient,
  createAiMeal,
  createEmptyDraft,
  mockMealEntryApi,
  renderDraftScreen,
} from '@/testing/mealDraftFixtures';

import { ReviewMealScreen } from './ReviewMealScreen';

// With real timers, the form's debounce can fire between two steps, outside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const mealId = createAiMeal().id;

function renderReview(draft = createDraft(createAiMeal())) {
  return renderDraftScreen(ReviewMealScreen, draft);
}

async function replaceText(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

async function saveAndGetOperation() {
  await pressButton('Save');
  await waitFor(() => expect(getDraft(mealId)).toBeUndefined());
  return useSyncQueueStore.getState().items[0]?.operation;
}

beforeEach(() => mockMealEntryApi({ usedCount: 1 }));

describe('saving', () => {
  test("Save opens the Log on the meal's day", async () => {
    const { getCurrentRoute } = await renderReview();

    await saveAndGetOperation();

    expect(getCurrentRoute()).toMatchObject({ name: 'Log', params: { date: '2027-01-09' } });
  });

  test('Save & post opens Compose post', async () => {
    const { getCurrentRoute } = await renderReview();

    await pressButton('Save & post');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'ComposePost', params: { mealId } }),
    );
  });

  test('a photo alone is enough, and its file passes to the queue', async () => {
    const { services } = await renderReview(createEmptyDraft({ localPhoto: 'meal.jpg' }));

    const operation = await saveAndGetOperation();

    expect(operation).toMatchObject({ localPhoto: 'meal.jpg', meal: { ingredients: [] } });
    expect(services.photoFiles.deletePhoto).not.toHaveBeenCalled();
  });

  test('an empty meal is refused', async () => {
    await renderReview(createEmptyDraft());

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Add a name, a photo or/);
  });

  test("an ingredient clears the empty meal's error", async () => {
    await renderReview(createEmptyDraft());
    await pressButton('Save');
    await screen.findByRole('alert');

    await replaceText('Name of ingredient 1', 'Spinach');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('a changed photo replaces the uploaded one', async () => {
    await renderReview();

    await pressButton('Change photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: 'Analyze photo' });

    expect(await saveAndGetOperation()).toMatchObject({
      localPhoto: 'photo-1.jpg',
      meal: { photoKey: null },
    });
  });
});

describe('ranges', () => {
  test('an uncorrected estimate requests no reanalysis', async () => {
    await renderReview();

    expect(await saveAndGetOperation()).toMatchObject({ shouldReanalyze: false });
  });

  test('a corrected row marks the ranges and announces the charge', async () => {
    await renderReview();

    await replaceText('Amount of Chickpeas', '150');

    expect(screen.getByText(/estimate may be outdated/)).toBeOnTheScreen();
    expect(screen.getByText(/uses 1 analysis/)).toBeOnTheScreen();
  });

  test.each([
    [1, true],
    [5, false],
  ])('with %i analyses used, shouldReanalyze is %s', async (usedCount, shouldReanalyze) => {
    mockMealEntryApi({ usedCount });
    const { queryClient } = await renderReview();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    await pressButton('Remove Spinach');

    expect(await saveAndGetOperation()).toMatchObject({ shouldReanalyze });
  });

  test('a manual meal shows live ranges with their coverage', async () => {
    await renderReview(createEmptyDraft());

    await replaceText('Name of ingredient 1', 'Chickpeas');
    await replaceText('Amount of Chickpeas', '150');
    await pressButton('Add ingredient');
    await replaceText('Name of ingredient 2', 'Spinach');

    expect(await screen.findByText('Based on 1 of 2 ingredients')).toBeOnTheScreen();
  });

  test('offline, an edited manual meal drops its previous ranges', async () => {
    await renderReview(createDraft(createAiMeal({ source: 'manual' })));
    setOnline(false);

    await replaceText('Amount of Chickpeas', '500');

    expect(await saveAndGetOperation()).toMatchObject({ meal: { nutrition: null } });
  });
});

describe('rows', () => {
  test('only a row of low confidence is marked', async () => {
    await renderReview();

    expect(screen.getByLabelText(/The AI is unsure about/)).toHaveAccessibleName(/Spinach/);
  });

  test('an ambiguous amount is saved as the user resolves it', async () => {
    await renderReview();

    await replaceText('Amount of Chickpeas', '1,500');
    await pressButton('1500 g');

    expect(await saveAndGetOperation()).toMatchObject({
      meal: { ingredients: [{ amount: 1500 }, {}] },
    });
  });

  test.each([
    ['Amount of Chickpeas', 'Choose the amount you mean.', '1,500'],
    ['Amount of Chickpeas', 'Enter more than 0, or leave it empty.', '0'],
    ['Name of ingredient 1', 'Name this ingredient.', ' '],
    ['Name of ingredient 1', 'Use 100 characters or fewer.', 'a'.repeat(101)],
  ])('%s blocks Save with "%s"', async (label, expectedMessage, text) => {
    await renderReview();

    await replaceText(label, text);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a suggestion fills the name and the weight of one serving', async () => {
    await renderReview(createEmptyDraft());

    await userEvent.type(screen.getByLabelText('Name of ingredient 1'), 'spin', { skipBlur: true });
    await pressButton('Spinach');

    expect(screen.getByLabelText('Amount of Spinach')).toHaveDisplayValue('100');
  });

  test('the unit sheet changes the unit', async () => {
    await renderReview();

    await pressButton('Unit of Chickpeas: g');
    await pressButton('Servings');

    expect(await screen.findByLabelText('Unit of Chickpeas: serving')).toBeOnTheScreen();
  });

  test('a prefilled weight becomes one piece when the unit changes', async () => {
    await renderReview();

    await pressButton('Unit of Chickpeas: g');
    await pressButton('Pieces');

    expect(await screen.findByLabelText('Amount of Chickpeas')).toHaveDisplayValue('1');
  });

  test('a typed amount stays when the unit changes', async () => {
    await renderReview();
    await replaceText('Amount of Chickpeas', '30');

    await pressButton('Unit of Chickpeas: g');
    await pressButton('Pieces');

    expect(await screen.findByLabelText('Amount of Chickpeas')).toHaveDisplayValue('30');
  });

  test('closing an explanation keeps unsaved edits', async () => {
    await renderReview();
    await replaceText('Name of ingredient 1', 'Chicken');

    await pressButton('Why good for gut? Chicken');
    await screen.findByText('No registered evidence yet');
    await pressButton('Dismiss');

    expect(await screen.findByLabelText('Name of ingredient 1')).toHaveDisplayValue('Chicken');
  });

  test('no row can be added to 50 rows', async () => {
    const ingredients = Array.from({ length: 50 }, () => createAiIngredient('Spinach'));

    await renderReview(createDraft(createAiMeal({ ingredients })));

    expect(screen.getByLabelText('Up to 50 ingredients')).toBeDisabled();
  });
});

describe('leaving', () => {
  test('an unchanged draft is discarded without confirmation', async () => {
    await renderReview();

    await pressButton('Back');

    expect(getDraft(mealId)).toBeUndefined();
  });

  test.each([
    ['Keep as draft', 'Sunday lunch'],
    ['Discard meal', undefined],
  ])('%s leaves the stored name %s', async (buttonName, expectedName) => {
    const { getCurrentRoute } = await renderReview();
    await replaceText('Dish name', 'Sunday lunch');

    await pressButton('Back');
    await pressButton(buttonName);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Feed'));
    expect(getDraft(mealId)?.values.dishName).toBe(expectedName);
  });
});
