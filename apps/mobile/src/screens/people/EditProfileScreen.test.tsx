import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getSession } from '@/state/sessionStore';
import { API_URL, createTestUser, mockError, mockServer, renderScreen } from '@/testing';

import { EditProfileScreen } from './EditProfileScreen';

async function renderEditedForm() {
  const view = await renderScreen('EditProfile', EditProfileScreen);
  await userEvent.type(screen.getByLabelText('Handle'), '_eats');
  return view;
}

test('saves the profile and closes', async () => {
  mockServer.use(
    http.put<never, object>(`${API_URL}/me/profile`, async ({ request }) =>
      HttpResponse.json(createTestUser(await request.json())),
    ),
  );
  const { getCurrentRoute } = await renderEditedForm();

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Feed'));
  expect(getSession()?.user.handle).toBe('sam_eats');
});

test('keeps the typed handle when it is taken', async () => {
  mockError('/me/profile', 409, 'handle_taken');
  await renderEditedForm();

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/taken/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('sam_eats');
});

test('asks before discarding changes', async () => {
  await renderEditedForm();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
