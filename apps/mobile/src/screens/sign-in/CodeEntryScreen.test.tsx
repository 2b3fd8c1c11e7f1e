import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getSession } from '@/state/sessionStore';
import { createTestUser, mockServer, pressButton, renderScreen, TEST_TOKEN } from '@/testing';

import { CodeEntryScreen } from './CodeEntryScreen';

const VERIFY_URL = '*/auth/email/verify';
const VALID_CODE = '123456';

function createErrorResponse(code: string) {
  return HttpResponse.json({ code, message: code }, { status: 400 });
}

function renderCodeEntry() {
  return renderScreen('CodeEntry', CodeEntryScreen, {
    user: null,
    params: { email: 'sam@example.com' },
  });
}

async function pasteCode(code: string) {
  await userEvent.paste(screen.getByLabelText('Sign-in code'), code);
}

beforeEach(() => {
  mockServer.use(
    http.post<never, { code: string }>(VERIFY_URL, async ({ request }) => {
      const { code } = await request.json();
      return code === VALID_CODE
        ? HttpResponse.json({ token: TEST_TOKEN, user: createTestUser() })
        : createErrorResponse('code_invalid');
    }),
  );
});

afterEach(() => jest.useRealTimers());

test('the last digit submits the code and starts the session', async () => {
  await renderCodeEntry();

  await pasteCode(VALID_CODE);

  await waitFor(() => expect(getSession()?.token).toBe(TEST_TOKEN));
});

test.each([
  ['whitespace', ' 123 456\n'],
  ['Arabic digits', '١٢٣٤٥٦'],
])('a code with %s is accepted', async (_description, code) => {
  await renderCodeEntry();

  await pasteCode(code);

  await waitFor(() => expect(getSession()?.token).toBe(TEST_TOKEN));
});

test('an invalid code shows an error and clears the input', async () => {
  await renderCodeEntry();

  await pasteCode('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code isn't right/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('the same code can be submitted again after a network failure', async () => {
  mockServer.use(http.post(VERIFY_URL, () => HttpResponse.error(), { once: true }));
  await renderCodeEntry();
  await pasteCode(VALID_CODE);
  await screen.findByText(/Check your connection/);

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(getSession()?.token).toBe(TEST_TOKEN));
});

test('resending becomes available after the countdown', async () => {
  jest.useFakeTimers();
  await renderCodeEntry();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('an expired code can be replaced before the countdown ends', async () => {
  mockServer.use(
    http.post(VERIFY_URL, () => createErrorResponse('code_expired')),
    http.post('*/auth/email/request', () => new HttpResponse(null, { status: 204 })),
  );
  await renderCodeEntry();
  await pasteCode(VALID_CODE);

  await pressButton('Resend code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});
