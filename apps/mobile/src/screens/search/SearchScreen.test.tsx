import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL, mockList, mockServer, renderScreen, setOnline } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { SearchScreen } from './SearchScreen';

const theo = createTestProfile({ id: 'theo-id', handle: 'theo', displayName: 'Theo' });
const post = { id: 'post-id', dishName: 'Shakshouka', photoKey: null, ingredients: [] };

/** The returned array collects the search texts that the server receives. */
function mockSearch(path: string, results: object[]): (string | null)[] {
  const searchTexts: (string | null)[] = [];
  mockServer.use(
    http.get(API_URL + path, ({ request }) => {
      searchTexts.push(new URL(request.url).searchParams.get('search'));
      return HttpResponse.json({ results, nextCursor: null });
    }),
  );
  return searchTexts;
}

async function renderSearch() {
  mockList('/me/suggested-users', [createTestProfile()]);
  const view = await renderScreen('Search', SearchScreen);
  await screen.findByText('Suggested');
  return view;
}

function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), text);
}

test('opens the profile of a matching person', async () => {
  mockSearch('/users', [theo]);
  const { getCurrentRoute } = await renderSearch();
  enterSearchText('theo');

  await userEvent.press(await screen.findByRole('link', { name: 'Theo, @theo' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: theo.id } });
});

test('sends one trimmed request for consecutive keystrokes', async () => {
  const searchTexts = mockSearch('/users', []);
  await renderSearch();

  ['t', 'th', 'th '].forEach(enterSearchText);

  await screen.findByText('Nobody found');
  expect(searchTexts).toEqual(['th']);
});

test('searches posts for a tapped example', async () => {
  const searchTexts = mockSearch('/posts', [post]);
  await renderSearch();
  await userEvent.press(screen.getByRole('radio', { name: 'Posts' }));

  await userEvent.press(screen.getByRole('button', { name: 'Tomato' }));

  expect(await screen.findByText('Shakshouka')).toBeOnTheScreen();
  expect(searchTexts).toEqual(['Tomato']);
});

test('a text that matches nobody can be searched among posts', async () => {
  mockSearch('/users', []);
  mockSearch('/posts', [post]);
  await renderSearch();
  enterSearchText('shakshouka');

  await userEvent.press(await screen.findByRole('button', { name: 'Search posts instead' }));

  expect(await screen.findByText('Shakshouka')).toBeOnTheScreen();
});

test('returns to the suggestions when the text is cleared', async () => {
  mockSearch('/users', [theo]);
  await renderSearch();
  enterSearchText('theo');
  await screen.findByText('@theo');

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('Suggested')).toBeOnTheScreen();
});

test('does not show earlier results for a new text while offline', async () => {
  mockSearch('/users', [theo]);
  await renderSearch();
  enterSearchText('theo');
  await screen.findByText('@theo');
  setOnline(false);

  enterSearchText('mina');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
