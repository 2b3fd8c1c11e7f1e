import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestUser, mockError, mockJson, mockList, renderScreen } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { ProfileScreen } from './ProfileScreen';

const user = createTestUser();

beforeEach(() => {
  mockJson(`/users/${user.id}`, createTestProfile({ id: user.id }));
  mockList(`/users/${user.id}/posts`, []);
});

test.each([
  ['10 followers', 'followers'],
  ['5 following', 'following'],
])('opens the list behind "%s"', async (name, kind) => {
  const { getCurrentRoute } = await renderScreen('Profile', ProfileScreen);

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'FollowList',
    params: { userId: user.id, kind },
  });
});

test.each(['Saved', 'Want to eat'])('says that others can see the %s list', async (name) => {
  await renderScreen('Profile', ProfileScreen);

  await userEvent.press(await screen.findByRole('radio', { name }));

  expect(screen.getByText('Other people can see this list.')).toBeOnTheScreen();
});

test('shows the plan of a Premium member', async () => {
  await renderScreen('Profile', ProfileScreen, { user: createTestUser({ plan: 'premium' }) });

  expect(await screen.findByText('Premium')).toBeOnTheScreen();
});

test('opens Settings although the profile did not load', async () => {
  mockError(`/users/${user.id}`, 500, 'server_error');
  const { getCurrentRoute } = await renderScreen('Profile', ProfileScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(getCurrentRoute()?.name).toBe('Settings');
});

test('reloads the counts when the tab regains the focus', async () => {
  const { navigationRef } = await renderScreen('Profile', ProfileScreen);
  await screen.findByLabelText('3 posts');
  await act(async () => navigationRef.navigate('Feed'));
  mockJson(`/users/${user.id}`, createTestProfile({ id: user.id, postCount: 4 }));

  await act(async () => navigationRef.navigate('Profile'));

  expect(await screen.findByLabelText('4 posts')).toBeOnTheScreen();
});

test('tells a hidden user that their profile is hidden', async () => {
  mockJson(`/users/${user.id}`, createTestProfile({ id: user.id, isHidden: true }));

  await renderScreen('Profile', ProfileScreen);

  expect(await screen.findByText(/Hidden by a moderator/)).toBeOnTheScreen();
});
