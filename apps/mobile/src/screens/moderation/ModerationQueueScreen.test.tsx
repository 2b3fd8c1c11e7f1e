import { screen, userEvent } from '@testing-library/react-native';

import type { ContentReport } from '@/api/generated';
import {
  mockError,
  mockList,
  mockNoContent,
  mockPendingResponse,
  renderScreen,
  setOnline,
} from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { ModerationQueueScreen } from './ModerationQueueScreen';

const QUEUE_PATH = '/moderation/content-reports';
const REPORT: ContentReport = {
  id: 'report-id',
  targetType: 'post',
  targetId: 'post-id',
  reason: 'spam',
  note: 'Posted everywhere',
  target: {
    user: createTestProfile(),
    photoKey: 'photo-key',
    text: 'Buy my tea',
    dishName: 'Green tea',
    ingredientNames: ['Tea'],
  },
  createdAt: '2026-01-05T09:00:00Z',
};

async function renderQueue(reports = [REPORT]) {
  mockList(QUEUE_PATH, reports);
  await renderScreen('ModerationQueue', ModerationQueueScreen);
  await screen.findAllByText('Buy my tea');
}

async function pressFirstButton(name: RegExp) {
  const [button] = await screen.findAllByRole('button', { name });
  if (button) await userEvent.press(button);
}

test("shows the reason, the note and the target's photo", async () => {
  await renderQueue();

  expect(screen.getByRole('heading', { name: 'Spam' })).toBeOnTheScreen();
  expect(screen.getByText('Posted everywhere')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reported photo')).toBeOnTheScreen();
});

test('hides the target after a confirmation', async () => {
  await renderQueue();
  mockNoContent(`${QUEUE_PATH}/report-id/hide`);
  mockPendingResponse(QUEUE_PATH);

  await pressFirstButton(/^Hide @mina_cooks/);
  await pressFirstButton(/^Hide post$/);

  expect(await screen.findByText('The post is hidden')).toBeOnTheScreen();
});

test('removes every report on a dismissed target before any refetch', async () => {
  await renderQueue([REPORT, { ...REPORT, id: 'second-report-id' }]);
  mockNoContent(`${QUEUE_PATH}/report-id/dismiss`);
  mockPendingResponse(QUEUE_PATH);

  await pressFirstButton(/^Dismiss/);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('removes a report whose target has been deleted', async () => {
  await renderQueue();
  mockError(`${QUEUE_PATH}/report-id/dismiss`, 404, 'not_found');
  mockList(QUEUE_PATH, []);

  await pressFirstButton(/^Dismiss/);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(screen.getByText('That was already deleted or reviewed.')).toBeOnTheScreen();
});

test('keeps the report and shows an error when the request fails', async () => {
  await renderQueue();
  mockError(`${QUEUE_PATH}/report-id/dismiss`, 500, 'server_error');
  mockPendingResponse(QUEUE_PATH);

  await pressFirstButton(/^Dismiss/);

  expect(await screen.findByText(/try again/)).toBeOnTheScreen();
  expect(screen.getByText('Buy my tea')).toBeOnTheScreen();
});

test('disables both actions while offline', async () => {
  await renderQueue();

  setOnline(false);

  expect(screen.getAllByRole('button', { name: /@mina_cooks/, disabled: true })).toHaveLength(2);
});
