import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking, Platform } from 'react-native';

import { createAccountStorage } from '@/state/accountStorage';
import { expireSession, getSession } from '@/state/sessionStore';
import {
  API_URL,
  createTestUser,
  mockError,
  mockNoContent,
  mockServer,
  pressControl,
  renderScreen,
  TEST_TOKEN,
} from '@/testing';

import { DeleteAccountScreen } from './DeleteAccountScreen';

const accountStorage = createAccountStorage(createTestUser().id);

async function submitHandle(text = 'sam') {
  await userEvent.paste(screen.getByLabelText('Your handle'), text);
  await pressControl('button', 'Delete my account');
}

beforeEach(async () => {
  await renderScreen('DeleteAccount', DeleteAccountScreen);
  await accountStorage.setItem('draft', '{}');
});

test('another handle leaves the button disabled', async () => {
  await userEvent.paste(screen.getByLabelText('Your handle'), 'sa');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the handle may have an @, spaces and capitals', async () => {
  await submitHandle(' @Sam ');

  expect(await screen.findByText(/doesn't cancel a subscription/)).toBeOnTheScreen();
});

test("the prompt links to the store's subscriptions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await submitHandle();

  await pressControl('link', 'Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'),
  );
});

test("a confirmed deletion signs out and erases the phone's copy", async () => {
  mockNoContent('/me/deletion');
  await submitHandle();

  await pressControl('button', 'Delete forever');

  await screen.findByText('Your account is deleted');
  expect(getSession()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("the phone's copy is erased when the session ends and the response is lost", async () => {
  mockServer.use(
    http.post(`${API_URL}/me/deletion`, () => {
      expireSession(TEST_TOKEN);
      return HttpResponse.error();
    }),
  );
  await submitHandle();

  await pressControl('button', 'Delete forever');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('a failed deletion keeps the data and the typed handle', async () => {
  mockError('/me/deletion', 500, 'server_error');
  await submitHandle();

  await pressControl('button', 'Delete forever');

  await screen.findByText(/try again/i);
  expect(screen.getByLabelText('Your handle')).toHaveDisplayValue('sam');
  expect(await accountStorage.getItem('draft')).toBe('{}');
});
