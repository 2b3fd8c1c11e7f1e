import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestUser, mockError, mockJson, mockList, renderScreen } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { ProfileScreen } from './ProfileScreen';

const user = createTestUser();

async function renderProfile(currentUser = user) {
  const view = await renderScreen('Profile', ProfileScreen, { user: currentUser });
  await screen.findByText('No posts yet');
  return view;
}

beforeEach(() => {
  mockJson(`/users/${user.id}`, createTestProfile({ id: user.id }));
  mockList(`/users/${user.id}/posts`, []);
});

test.each([
  ['10 followers', 'followers'],
  ['5 following', 'following'],
])('opens the list behind "%s"', async (name, kind) => {
  const { getCurrentRoute } = await renderProfile();

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'FollowList',
    params: { userId: user.id, kind },
  });
});

test.each(['Saved', 'Want to eat'])('says that others can see the %s list', async (name) => {
  await renderProfile();

  await userEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('button', { name: 'Browse the feed' });

  expect(screen.getByText('Other people can see this list.')).toBeOnTheScreen();
});

test('shows the plan of a Premium member', async () => {
  await renderProfile(createTestUser({ plan: 'premium' }));

  expect(await screen.findByText('Premium')).toBeOnTheScreen();
});

test('shows no Premium badge after premiumUntil', async () => {
  await renderProfile(createTestUser({ plan: 'premium', premiumUntil: '2020-01-01T00:00:00Z' }));

  expect(screen.queryByText('Premium')).not.toBeOnTheScreen();
});

test('opens Settings although the profile did not load', async () => {
  mockError(`/users/${user.id}`, 500, 'server_error');
  const { getCurrentRoute } = await renderProfile();

  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(getCurrentRoute()?.name).toBe('Settings');
});

test('reloads the counts when the tab regains the focus', async () => {
  const { navigationRef } = await renderProfile();
  await screen.findByLabelText('3 posts');
  await act(async () => navigationRef.navigate('Feed'));
  mockJson(`/users/${user.id}`, createTestProfile({ id: user.id, postCount: 4 }));

  await act(async () => navigationRef.navigate('Profile'));

  expect(await screen.findByLabelText('4 posts')).toBeOnTheScreen();
});

test('tells a hidden user that their profile is hidden', async () => {
  mockJson(`/users/${user.id}`, createTestProfile({ id: user.id, isHidden: true }));

  await renderProfile();

  expect(await screen.findByText(/Hidden by a moderator/)).toBeOnTheScreen();
});
