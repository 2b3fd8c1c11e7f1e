import { screen, userEvent } from '@testing-library/react-native';

import { mockError, mockList, mockNoContent, mockPendingResponse, renderScreen } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { BlockedUsersScreen } from './BlockedUsersScreen';

async function findUnblockButton() {
  mockList('/me/blocked-users', [createTestProfile()]);
  await renderScreen('BlockedUsers', BlockedUsersScreen);
  return screen.findByRole('button', { name: 'Unblock Mina' });
}

test('removes an unblocked user from the list before any refetch', async () => {
  const unblockButton = await findUnblockButton();
  mockNoContent('/users/mina-id/block');
  mockPendingResponse('/me/blocked-users');

  await userEvent.press(unblockButton);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('keeps the user and shows an error when unblocking fails', async () => {
  const unblockButton = await findUnblockButton();
  mockError('/users/mina-id/block', 500, 'server_error');

  await userEvent.press(unblockButton);

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByText('@mina_cooks')).toBeOnTheScreen();
});
