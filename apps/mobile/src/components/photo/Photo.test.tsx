import { act, screen } from '@testing-library/react-native';

import { updateSession } from '@/state/sessionStore';
import { API_URL, createTestUser, renderWithProviders, TEST_TOKEN } from '@/testing';

import { Photo } from './Photo';

function getImageSource() {
  return screen.getByLabelText('Oats').props.source[0];
}

test('a server photo is requested with the session token', async () => {
  await renderWithProviders(<Photo photoKey="key-1" size="thumbnail" accessibilityLabel="Oats" />);

  expect(getImageSource()).toMatchObject({
    uri: `${API_URL}/media/key-1?size=thumbnail`,
    headers: { Authorization: `Bearer ${TEST_TOKEN}` },
  });
});

test('a renewed token does not change the cache key', async () => {
  await renderWithProviders(<Photo photoKey="key-1" accessibilityLabel="Oats" />);
  const { cacheKey } = getImageSource();

  act(() => updateSession(createTestUser().id, { token: 'renewed-token' }));

  expect(getImageSource()).toMatchObject({
    cacheKey,
    headers: { Authorization: 'Bearer renewed-token' },
  });
});

test('a local file takes precedence over the server photo', async () => {
  await renderWithProviders(<Photo photoKey="key-1" photoPath="1.jpg" accessibilityLabel="Oats" />);

  expect(getImageSource()).toEqual({ uri: 'file:///photos/1.jpg' });
});
