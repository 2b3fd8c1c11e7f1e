import { screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';

import type { Citation } from '@/api/generated';
import { API_URL, mockServer, renderScreen } from '@/testing';
import { createTestCitation } from '@/testing/catalogFixtures';

import { SourcesScreen } from './SourcesScreen';

const CITATION = createTestCitation();

async function renderSources(citation: Citation) {
  mockServer.use(http.get(`${API_URL}/evidence/citations`, () => HttpResponse.json([citation])));
  await renderScreen('Sources', SourcesScreen);
}

test('pressing a citation opens its link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSources(CITATION);

  await userEvent.press(await screen.findByRole('link', { name: /A trial of chickpeas/ }));

  expect(openUrl).toHaveBeenCalledWith(CITATION.url);
});

test('says when a link cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL.'));
  await renderSources(CITATION);

  await userEvent.press(await screen.findByRole('link'));

  expect(await screen.findByText('This link could not be opened.')).toBeOnTheScreen();
});

test('a citation without a URL is not a link', async () => {
  await renderSources(createTestCitation({ url: null }));

  expect(await screen.findByText(CITATION.title)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('the method stays readable when the citations fail to load', async () => {
  mockServer.use(
    http.get(`${API_URL}/evidence/citations`, () =>
      HttpResponse.json({ code: 'not_found' }, { status: 404 }),
    ),
  );

  await renderScreen('Sources', SourcesScreen);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'How ranges are made' })).toBeOnTheScreen();
});
