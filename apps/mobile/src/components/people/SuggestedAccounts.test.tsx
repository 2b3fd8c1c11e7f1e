import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockJson, mockList, mockNoContent, pressButton, renderWithProviders } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { SuggestedAccounts } from './SuggestedAccounts';

function mockFollowingCount(followingCount: number) {
  mockJson('/users/:userId', createTestProfile({ followingCount }));
}

async function followFirstSuggestion() {
  mockFollowingCount(0);
  mockNoContent('/users/mina-id/follow');
  await renderWithProviders(<SuggestedAccounts />);
  const followButton = await screen.findByRole('button', { name: 'Follow Mina' });
  mockFollowingCount(1);
  await userEvent.press(followButton);
}

beforeEach(() => mockList('/me/suggested-users', [createTestProfile()]));

test('is absent for a user who already follows somebody', async () => {
  mockFollowingCount(1);

  const { queryClient } = await renderWithProviders(<SuggestedAccounts />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByText('People to follow')).not.toBeOnTheScreen();
});

test('stays visible after the first follow', async () => {
  await followFirstSuggestion();

  expect(await screen.findByRole('button', { name: 'Following Mina' })).toBeOnTheScreen();
});

test('can be dismissed after the first follow', async () => {
  await followFirstSuggestion();

  await pressButton('Done');

  expect(screen.queryByText('People to follow')).not.toBeOnTheScreen();
});
