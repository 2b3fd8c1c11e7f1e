import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestUser, mockJson, mockList, renderScreen } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { FollowListScreen } from './FollowListScreen';

const theo = createTestProfile({ id: 'theo-id', handle: 'theo', displayName: 'Theo' });

function renderFollowers(followers: object[]) {
  mockJson('/users/mina-id', createTestProfile());
  mockList('/users/mina-id/followers', followers);
  const params = { userId: 'mina-id', kind: 'followers' };
  return renderScreen('FollowList', FollowListScreen, { params });
}

test("opens a follower's profile", async () => {
  const { getCurrentRoute } = await renderFollowers([theo]);

  await userEvent.press(await screen.findByRole('link', { name: 'Theo, @theo' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: theo.id } });
});

test('switches to the followed accounts', async () => {
  mockList('/users/mina-id/following', [theo]);
  await renderFollowers([]);
  await screen.findByText('No followers yet');

  await userEvent.press(screen.getByRole('radio', { name: 'Following' }));

  expect(await screen.findByRole('button', { name: 'Follow Theo' })).toBeOnTheScreen();
});

test("has no Follow button in the current user's row", async () => {
  const ownProfile = createTestProfile({ id: createTestUser().id, displayName: 'Sam' });

  await renderFollowers([ownProfile]);

  expect(await screen.findByText('Sam')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow Sam' })).not.toBeOnTheScreen();
});

test('reloads the list when the screen regains the focus', async () => {
  const { navigationRef } = await renderFollowers([]);
  await screen.findByText('No followers yet');
  await act(async () => navigationRef.navigate('Search'));
  mockList('/users/mina-id/followers', [theo]);

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('@theo')).toBeOnTheScreen();
});
