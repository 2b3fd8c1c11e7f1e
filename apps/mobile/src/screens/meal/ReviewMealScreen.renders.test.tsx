import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDraft } from '@/state/meal-drafts/mealDraft';
import { createAiMeal, mockMealEntryApi, renderDraftScreen } from '@/testing/mealDraftFixtures';

import { ReviewMealScreen } from './ReviewMealScreen';

const mockRenderedRowIndexes = new Set<number>();

// Wraps the real row in a Profiler, which also reports a render caused by the row's parent.
jest.mock('@/components/review/IngredientRowFields', () => {
  const { Profiler } = jest.requireActual('react');
  const { IngredientRowFields } = jest.requireActual('@/components/review/IngredientRowFields');
  return {
    IngredientRowFields: (props: { index: number }) => (
      <Profiler id="row" onRender={() => mockRenderedRowIndexes.add(props.index)}>
        <IngredientRowFields {...props} />
      </Profiler>
    ),
  };
});

test.each(['Name of ingredient 1', 'Amount of Chickpeas'])(
  'a keystroke in %s renders no other row, nor does the response that follows it',
  async (label) => {
    mockMealEntryApi();
    const { queryClient } = await renderDraftScreen(ReviewMealScreen, createDraft(createAiMeal()));
    const getQueryCount = () => queryClient.getQueryCache().getAll().length;
    await screen.findByText('2 plants');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const initialQueryCount = getQueryCount();
    mockRenderedRowIndexes.clear();

    await userEvent.type(screen.getByLabelText(label), '5', { skipBlur: true });
    await waitFor(() => expect(getQueryCount()).toBeGreaterThan(initialQueryCount));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect([...mockRenderedRowIndexes]).toEqual([0]);
  },
);
