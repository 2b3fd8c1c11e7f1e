import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { http, HttpResponse } from 'msw';

import type { AppleSignInInput } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import type { AppleSignInService } from '@/services';
import { getSession } from '@/state/sessionStore';
import { createTestUser, mockError, mockServer, renderScreen } from '@/testing';

import { WelcomeScreen } from './WelcomeScreen';

const BUTTON_NAME = 'Continue with Apple';
const CREDENTIAL = { identityToken: 'token', authorizationCode: 'code', fullName: 'Robin Park' };

const requestCredential = jest.fn().mockResolvedValue(CREDENTIAL);
const fakeAppleSignIn: AppleSignInService = {
  Button: ({ onPress }) => <Button label={BUTTON_NAME} onPress={onPress} />,
  requestCredential,
};

/** The returned array collects the request bodies. */
function mockSignIn(): AppleSignInInput[] {
  const bodies: AppleSignInInput[] = [];
  mockServer.use(
    http.post<never, AppleSignInInput>('*/auth/apple', async ({ request }) => {
      bodies.push(await request.json());
      return HttpResponse.json({ token: 'session-token', user: createTestUser() });
    }),
  );
  return bodies;
}

function renderWelcome(appleSignIn: AppleSignInService | null = fakeAppleSignIn) {
  return renderScreen('Welcome', WelcomeScreen, { user: null, services: { appleSignIn } });
}

async function pressAppleButton() {
  await userEvent.press(screen.getByRole('button', { name: BUTTON_NAME }));
  await screen.findByRole('button', { name: BUTTON_NAME });
}

test('offers no Apple button without the service', async () => {
  await renderWelcome(null);

  expect(screen.queryByRole('button', { name: /Apple/ })).not.toBeOnTheScreen();
});

test('starts a session with the credential', async () => {
  mockSignIn();
  await renderWelcome();

  await pressAppleButton();

  await waitFor(() => expect(getSession()?.token).toBe('session-token'));
});

test('sends the nonce to the server and its hash to Apple', async () => {
  const bodies = mockSignIn();
  await renderWelcome();

  await pressAppleButton();

  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, bodies[0]?.nonce ?? '');
  expect(requestCredential).toHaveBeenCalledWith(nonceHash);
});

test('shows no error when the user cancels', async () => {
  requestCredential.mockResolvedValueOnce(null);
  await renderWelcome();

  await pressAppleButton();

  expect(screen.queryByText(/try again/i)).not.toBeOnTheScreen();
});

test.each([
  [400, 'apple_token_invalid'],
  [503, 'apple_unavailable'],
])('points to e-mail sign-in after HTTP %d', async (status, code) => {
  mockError('/auth/apple', status, code);
  await renderWelcome();

  await pressAppleButton();

  expect(await screen.findByText(/use your email/i)).toBeOnTheScreen();
});

test('sends the name of a failed first attempt with the retry', async () => {
  mockError('/auth/apple', 503, 'apple_unavailable');
  await renderWelcome();
  await pressAppleButton();
  const bodies = mockSignIn();
  requestCredential.mockResolvedValueOnce({ ...CREDENTIAL, fullName: '' });

  await pressAppleButton();

  expect(bodies).toMatchObject([{ fullName: 'Robin Park' }]);
});
