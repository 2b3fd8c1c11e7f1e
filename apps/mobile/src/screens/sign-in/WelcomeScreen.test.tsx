import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { mockServer, renderScreen } from '@/testing';

import { WelcomeScreen } from './WelcomeScreen';

function mockCodeRequest(response: Response) {
  mockServer.use(http.post('*/auth/email/request', () => response));
}

function renderWelcome() {
  return renderScreen('Welcome', WelcomeScreen, { user: null });
}

async function submitEmail(email: string) {
  await userEvent.paste(screen.getByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

test('the medical disclaimer is shown before sign-in', async () => {
  await renderWelcome();

  expect(screen.getByText(/not for medical diagnosis or treatment/)).toBeOnTheScreen();
});

test('a sent code opens code entry with the normalized address', async () => {
  mockCodeRequest(new HttpResponse(null, { status: 204 }));
  const { getCurrentRoute } = await renderWelcome();

  await submitEmail(' Sam@Example.COM ');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'CodeEntry',
      params: { email: 'sam@example.com' },
    }),
  );
});

test('a malformed address is rejected without a request', async () => {
  await renderWelcome();

  await submitEmail('sam@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test.each([
  [
    'an SMTP',
    HttpResponse.json({ code: 'email_delivery_failed', message: 'SMTP error' }, { status: 503 }),
    /couldn't send the email/,
  ],
  ['a network', HttpResponse.error(), /Check your connection/],
])('%s failure shows an error and keeps the address', async (_name, response, expectedMessage) => {
  mockCodeRequest(response);
  await renderWelcome();

  await submitEmail('sam@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
});
