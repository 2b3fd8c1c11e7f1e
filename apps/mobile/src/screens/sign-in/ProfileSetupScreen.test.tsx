import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { CurrentUser } from '@/api/generated';
import { getSession } from '@/state/sessionStore';
import { createTestUser, mockServer, pressButton, renderScreen } from '@/testing';

import { ProfileSetupScreen } from './ProfileSetupScreen';

const newUser = createTestUser({
  handle: null,
  displayName: '',
  disclaimerAcceptedAt: null,
  isSetupComplete: false,
});

const handleUpload = jest.fn(() => HttpResponse.json({ photoKey: 'avatar-key' }));

async function renderFilledForm({ handle = 'sam_eats', acceptDisclaimer = true } = {}) {
  const view = await renderScreen('ProfileSetup', ProfileSetupScreen, { user: newUser });
  await userEvent.paste(screen.getByLabelText('Display name'), ' Sam ');
  await userEvent.paste(screen.getByLabelText('Handle'), handle);
  if (acceptDisclaimer) await userEvent.press(screen.getByRole('checkbox'));
  return view;
}

async function pickAvatar() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
}

function rejectHandleOnce() {
  const error = { code: 'handle_taken', message: 'handle is not unique' };
  mockServer.use(
    http.put('*/me/profile', () => HttpResponse.json(error, { status: 409 }), { once: true }),
  );
}

beforeEach(() => {
  mockServer.use(
    http.post('*/media', handleUpload),
    http.put<never, Partial<CurrentUser>>('*/me/profile', async ({ request }) =>
      HttpResponse.json(createTestUser(await request.json())),
    ),
  );
});

test('a valid form completes the setup', async () => {
  await renderFilledForm();

  await pressButton('Start my journal');

  await waitFor(() =>
    expect(getSession()?.user).toMatchObject({
      handle: 'sam_eats',
      displayName: 'Sam',
      isSetupComplete: true,
    }),
  );
});

test('a leading @ is removed from the handle', async () => {
  await renderFilledForm({ handle: '@sam_eats' });

  await pressButton('Start my journal');

  await waitFor(() => expect(getSession()?.user.handle).toBe('sam_eats'));
});

test('the disclaimer must be accepted', async () => {
  await renderFilledForm({ acceptDisclaimer: false });

  await pressButton('Start my journal');

  expect(await screen.findByRole('alert')).toHaveTextContent('Please accept this to continue.');
});

test.each([
  ['ab', /3 to 20 characters/],
  ['a'.repeat(21), /3 to 20 characters/],
  ['sam eats', /only letters/],
])('the handle "%s" is rejected', async (handle, expectedMessage) => {
  await renderFilledForm({ handle });

  await pressButton('Start my journal');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a picked avatar is saved with the profile', async () => {
  await renderFilledForm();
  await pickAvatar();

  await pressButton('Start my journal');

  await waitFor(() => expect(getSession()?.user.avatarKey).toBe('avatar-key'));
});

test('a retry after a taken handle does not upload the avatar again', async () => {
  rejectHandleOnce();
  await renderFilledForm();
  await pickAvatar();
  await pressButton('Start my journal');
  await screen.findByText(/handle is taken/);

  await pressButton('Start my journal');

  await waitFor(() => expect(getSession()?.user.avatarKey).toBe('avatar-key'));
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('removing the avatar deletes its local file', async () => {
  const { services } = await renderFilledForm();
  await pickAvatar();

  await pressButton('Change photo');
  await pressButton('Remove photo');

  await waitFor(() => expect(services.photoFiles.deletePhoto).toHaveBeenCalledWith('photo-1.jpg'));
});

test('a denied camera permission offers the system settings', async () => {
  const { services } = await renderFilledForm();
  jest.mocked(services.photoPicker.requestPermission).mockResolvedValue(false);

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await pressButton('Open Settings');

  await waitFor(() => expect(services.systemSettings.openSettings).toHaveBeenCalled());
});
