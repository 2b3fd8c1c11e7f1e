import { createTestUser, TEST_TOKEN } from '@/testing';

import { createAccountStorage } from './accountStorage';
import { createAccountStore } from './accountStore';
import { expireSession, startSession } from './sessionStore';

const noteStore = createAccountStore(() => ({ note: '' }), {
  name: 'note',
  version: 2,
  migrate: (storedState) => ({ note: (storedState as { text: string }).text }),
});

function signIn(userId: string): Promise<void> {
  return startSession({ token: TEST_TOKEN, user: createTestUser({ id: userId }) });
}

beforeEach(async () => {
  await signIn('first-user');
  noteStore.setState({ note: 'unsent' });
});

test('the next account starts from the initial state', async () => {
  await signIn('second-user');

  expect(noteStore.getState().note).toBe('');
});

test('the state is reset as soon as the session expires', () => {
  expireSession(TEST_TOKEN);

  expect(noteStore.getState().note).toBe('');
});

test('the state returns when the same account signs in after a 401', async () => {
  expireSession(TEST_TOKEN);

  await signIn('first-user');

  expect(noteStore.getState().note).toBe('unsent');
});

test('a write after the session has ended does not replace the stored state', async () => {
  expireSession(TEST_TOKEN);

  noteStore.setState({ note: 'late write' });
  await signIn('first-user');

  expect(noteStore.getState().note).toBe('unsent');
});

test('state of an earlier format version is migrated', async () => {
  const storedValue = JSON.stringify({ version: 1, state: { text: 'earlier format' } });
  await createAccountStorage('second-user').setItem('note', storedValue);

  await signIn('second-user');

  expect(noteStore.getState().note).toBe('earlier format');
});
