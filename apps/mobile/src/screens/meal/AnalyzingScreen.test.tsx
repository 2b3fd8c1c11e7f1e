import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getDraft } from '@/state/meal-drafts/mealDraftStore';
import { API_URL, mockServer, pressButton } from '@/testing';
import { catalogHandlers } from '@/testing/catalogFixtures';
import {
  createTestAnalysis,
  createEmptyDraft,
  renderDraftScreen,
} from '@/testing/mealDraftFixtures';

import { AnalyzingScreen } from './AnalyzingScreen';

const draft = createEmptyDraft({ localPhoto: 'meal.jpg', routeName: 'Analyzing' });
const mealId = draft.baseMeal.id;
const handleUpload = jest.fn();
const handleAnalysis = jest.fn();

function failNextAnalysis(code: string) {
  handleAnalysis.mockReturnValueOnce(HttpResponse.json({ code }, { status: 400 }));
}

/** Makes the next analysis wait, and returns the function that completes it. */
function deferNextAnalysis(): () => void {
  let completeAnalysis = () => {};
  handleAnalysis.mockReturnValueOnce(
    new Promise((resolve) => {
      completeAnalysis = () => resolve(HttpResponse.json(createTestAnalysis()));
    }),
  );
  return completeAnalysis;
}

beforeEach(() => {
  handleUpload.mockReset().mockImplementation(() => HttpResponse.json({ photoKey: 'key-1' }));
  handleAnalysis.mockReset().mockImplementation(() => HttpResponse.json(createTestAnalysis()));
  mockServer.use(
    ...catalogHandlers,
    http.post(`${API_URL}/media`, handleUpload),
    http.post(`${API_URL}/meals/analyze`, handleAnalysis),
  );
});

test('a successful analysis opens Review meal with the estimate', async () => {
  const { getCurrentRoute } = await renderDraftScreen(AnalyzingScreen, draft);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ReviewMeal'));

  expect(getDraft(mealId)?.values.dishName).toBe('Chickpea curry');
});

test.each([
  ['model_timeout', 'That took too long'],
  ['model_unreachable', "The AI isn't available"],
  ['model_refused', 'The AI declined this photo'],
  ['model_reply_malformed', "That didn't add up"],
  ['no_food', 'No food found'],
  ['quota_exceeded', 'No analyses left today'],
])('the failure %s has its own text', async (code, expectedText) => {
  failNextAnalysis(code);

  await renderDraftScreen(AnalyzingScreen, draft);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['model_timeout', 1],
  ['photo_not_found', 2],
])('with a retry after %s, the upload count is %i', async (code, expectedCount) => {
  failNextAnalysis(code);
  const { getCurrentRoute } = await renderDraftScreen(AnalyzingScreen, draft);

  await pressButton('Try again');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ReviewMeal'));
  expect(handleUpload).toHaveBeenCalledTimes(expectedCount);
});

test('after no_food, another photo is uploaded and analyzed', async () => {
  failNextAnalysis('no_food');
  const { getCurrentRoute } = await renderDraftScreen(AnalyzingScreen, draft);

  await pressButton('Try another photo');
  await pressButton('Take a photo');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ReviewMeal'));
  expect(handleUpload).toHaveBeenCalledTimes(2);
});

test('a result does not replace a screen that was opened during the analysis', async () => {
  const completeAnalysis = deferNextAnalysis();
  const { navigationRef, getCurrentRoute } = await renderDraftScreen(AnalyzingScreen, draft);
  await act(async () => navigationRef.navigate('PostDetail'));

  completeAnalysis();

  await waitFor(() => expect(getDraft(mealId)?.hasUnsavedChanges).toBe(true));
  expect(getCurrentRoute()?.name).toBe('PostDetail');
});

test('Manual entry after a failed upload keeps the photo', async () => {
  handleUpload.mockReturnValue(HttpResponse.error());
  const { getCurrentRoute } = await renderDraftScreen(AnalyzingScreen, draft);
  await screen.findByText('Analysis failed');

  await userEvent.press(screen.getByRole('button', { name: 'Manual entry' }));

  expect(getCurrentRoute()?.name).toBe('ReviewMeal');
  expect(getDraft(mealId)?.localPhoto).toBe('meal.jpg');
});

test.each(['Close', 'Manual entry'])(
  'a result that arrives after %s is stored and changes no field',
  async (buttonName) => {
    const completeAnalysis = deferNextAnalysis();
    await renderDraftScreen(AnalyzingScreen, draft);
    await waitFor(() => expect(handleAnalysis).toHaveBeenCalled());
    await userEvent.press(screen.getByRole('button', { name: buttonName }));

    completeAnalysis();

    await waitFor(() => expect(getDraft(mealId)?.analysis).toEqual(createTestAnalysis()));
    expect(getDraft(mealId)).toMatchObject({ values: draft.values, hasUnsavedChanges: true });
  },
);
