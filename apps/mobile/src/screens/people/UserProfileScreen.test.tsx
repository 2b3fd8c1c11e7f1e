import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { profileKeys } from '@/api/profileCache';
import {
  createTestUser,
  mockError,
  mockJson,
  mockList,
  mockNoContent,
  pressButton,
  renderScreen,
  setOnline,
} from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { UserProfileScreen } from './UserProfileScreen';

function renderProfile(userId = 'mina-id') {
  return renderScreen('UserProfile', UserProfileScreen, { params: { userId } });
}

async function confirmBlock() {
  await pressButton('Profile options');
  await pressButton('Block @mina_cooks');
  await pressButton('Block');
}

beforeEach(() => {
  mockJson('/users/:userId', createTestProfile());
  mockList('/users/:userId/posts', []);
});

test.each([
  { isFollowing: false, name: 'Follow Mina', method: 'PUT' },
  { isFollowing: true, name: 'Following Mina', method: 'DELETE' },
])('"$name" sends $method', async ({ isFollowing, name, method }) => {
  mockJson('/users/mina-id', createTestProfile({ isFollowing }));
  const requests = mockNoContent('/users/mina-id/follow');
  await renderProfile();

  await userEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(requests[0]?.method).toBe(method));
});

test('disables Follow offline', async () => {
  await renderProfile();
  await screen.findByRole('button', { name: 'Follow Mina' });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Follow Mina' })).toBeDisabled();
});

test('closes after a confirmed block', async () => {
  mockNoContent('/users/mina-id/block');
  const { getCurrentRoute } = await renderProfile();

  await confirmBlock();

  expect(await screen.findByText('Blocked @mina_cooks')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Feed');
});

test('restores the profile and shows an error when the block fails', async () => {
  mockError('/users/mina-id/block', 500, 'server_error');
  const { queryClient } = await renderProfile();

  await confirmBlock();

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(queryClient.getQueryData(profileKeys.detail('mina-id'))).toMatchObject({ id: 'mina-id' });
});

test('shows "Profile not found" for an account that is not visible', async () => {
  mockError('/users/mina-id', 404, 'not_found');

  await renderProfile();

  expect(await screen.findByText('Profile not found')).toBeOnTheScreen();
});

test('loads the profile on a retry after a failure', async () => {
  mockError('/users/mina-id', 500, 'server_error');
  await renderProfile();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockJson('/users/mina-id', createTestProfile());

  await userEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Mina' })).toBeOnTheScreen();
});

test("offers Edit profile instead of the menu on the user's own profile", async () => {
  await renderProfile(createTestUser().id);

  await screen.findByLabelText('3 posts');

  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Profile options' })).not.toBeOnTheScreen();
});
