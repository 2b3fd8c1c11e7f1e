import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { useState } from 'react';

import type { Explanation } from '@/api/generated';
import {
  API_URL,
  createTestUsage,
  createTestUser,
  mockServer,
  pressButton,
  renderWithProviders,
  setOnline,
} from '@/testing';
import { catalogHandlers, createTestCitation } from '@/testing/catalogFixtures';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

import { ExplanationSheet } from './ExplanationSheet';

const EXPLANATION_TEXT = 'Chickpeas feed gut bacteria.';
const EXPLANATION: Explanation = {
  text: EXPLANATION_TEXT,
  textSource: 'model',
  evidence: {
    id: 'chickpeas',
    summary: 'A registry summary.',
    mechanisms: ['Adds fiber'],
    cautions: ['May cause gas'],
    evidenceLevel: 'limited',
    citations: [createTestCitation()],
  },
};

function OpenSheet({ ingredientKey = 'chickpeas' }: { ingredientKey?: string | null }) {
  const [isOpen, setIsOpen] = useState(true);
  const ingredient = isOpen ? { name: 'Test food', ingredientKey } : null;
  return <ExplanationSheet ingredient={ingredient} onClose={() => setIsOpen(false)} />;
}

function mockUsedCount(usedCount: number) {
  const usage = { ...createTestUsage(), explanations: { usedCount, dailyLimit: 3 } };
  mockServer.use(http.get(`${API_URL}/me/usage`, () => HttpResponse.json(usage)));
}

function mockExplanation(createResponse: () => Response) {
  mockServer.use(http.post(`${API_URL}/explanations`, createResponse));
}

function mockResolvedKey(ingredientKey: string | null) {
  mockServer.use(
    http.post(`${API_URL}/meals/nutrition`, () =>
      HttpResponse.json({ ingredients: [{ ingredientKey }] }),
    ),
  );
}

function mockExhaustedQuota() {
  mockUsedCount(3);
  mockExplanation(() => HttpResponse.json({ code: 'quota_exceeded' }, { status: 429 }));
}

beforeEach(() => {
  mockServer.use(...catalogHandlers);
  mockUsedCount(0);
  mockExplanation(() => HttpResponse.json(EXPLANATION));
});

test('shows the text with its level, mechanisms, cautions and sources', async () => {
  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByText(EXPLANATION_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Limited evidence')).toBeOnTheScreen();
  expect(screen.getByText('Adds fiber')).toBeOnTheScreen();
  expect(screen.getByText('May cause gas')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /A trial of chickpeas/ })).toBeOnTheScreen();
});

test('shows the quota that remains after the explanation', async () => {
  mockExplanation(() => {
    mockUsedCount(1);
    return HttpResponse.json(EXPLANATION);
  });

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByText('2/3 today')).toBeOnTheScreen();
});

test('says when the text is the registry summary', async () => {
  mockExplanation(() => HttpResponse.json({ ...EXPLANATION, textSource: 'registry' }));

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByText(/this is our research summary/)).toBeOnTheScreen();
});

test('a name without a key is resolved before it is explained', async () => {
  mockResolvedKey('chickpeas');

  await renderWithProviders(<OpenSheet ingredientKey={null} />);

  expect(await screen.findByText(EXPLANATION_TEXT)).toBeOnTheScreen();
});

test('a name outside the catalog has no evidence, beside the quota and the disclaimer', async () => {
  mockResolvedKey(null);

  await renderWithProviders(<OpenSheet ingredientKey={null} />);

  expect(await screen.findByText('No registered evidence yet')).toBeOnTheScreen();
  expect(await screen.findByText('3/3 today')).toBeOnTheScreen();
  expect(screen.getByText(MEDICAL_DISCLAIMER)).toBeOnTheScreen();
});

test('a response without an entry shows that there is no evidence', async () => {
  mockExplanation(() => HttpResponse.json({ text: null, textSource: null, evidence: null }));

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByText('No registered evidence yet')).toBeOnTheScreen();
});

test('the Premium prompt at the limit opens the Paywall', async () => {
  mockExhaustedQuota();
  const { getCurrentRoute } = await renderWithProviders(<OpenSheet />);

  await pressButton('Get more with Premium');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Paywall'));
});

test('a Premium user at the limit gets no Premium prompt', async () => {
  mockExhaustedQuota();

  await renderWithProviders(<OpenSheet />, { user: createTestUser({ plan: 'premium' }) });

  expect(await screen.findByText('No explanations left today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get more with Premium' })).toBeNull();
});

test('a reopened explanation at the limit keeps its text above the Premium prompt', async () => {
  mockUsedCount(3);

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByRole('button', { name: 'Get more with Premium' })).toBeOnTheScreen();
  expect(screen.getByText(EXPLANATION_TEXT)).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  mockServer.use(http.post(`${API_URL}/explanations`, () => HttpResponse.error(), { once: true }));
  await renderWithProviders(<OpenSheet />);

  await pressButton('Try again');

  expect(await screen.findByText(EXPLANATION_TEXT)).toBeOnTheScreen();
});

test('offline, says that the explanation needs a connection', async () => {
  await setOnline(false);

  await renderWithProviders(<OpenSheet />);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
