import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { useState } from 'react';

import { mockError, mockNoContent, mockServer, pressButton, renderWithProviders } from '@/testing';
import { createTestProfile } from '@/testing/peopleFixtures';

import { ContentReportSheet } from './ContentReportSheet';

function OpenReportSheet() {
  const [visible, setVisible] = useState(true);

  return (
    <ContentReportSheet
      visible={visible}
      onClose={() => setVisible(false)}
      targetType="post"
      targetId="post-id"
      user={createTestProfile()}
    />
  );
}

async function submitReport(note = '') {
  await renderWithProviders(<OpenReportSheet />);
  await userEvent.press(await screen.findByRole('radio', { name: 'Harmful health claim' }));
  await userEvent.paste(screen.getByLabelText('Note (optional)'), note);
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test('sends the target, the reason and the note', async () => {
  const requests = mockNoContent('/content-reports');

  await submitReport(' Promises a cure ');

  await screen.findByText('Thanks for telling us');
  expect(await requests[0]?.json()).toEqual({
    targetType: 'post',
    targetId: 'post-id',
    reason: 'harmful_health_claim',
    note: 'Promises a cure',
  });
});

test('offers to block the author after the report', async () => {
  mockNoContent('/content-reports');
  mockNoContent('/users/mina-id/block');
  await submitReport();

  await pressButton('Block');

  expect(await screen.findByText('Blocked @mina_cooks')).toBeOnTheScreen();
});

test('requires a reason', async () => {
  await renderWithProviders(<OpenReportSheet />);

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a reason.');
});

test('rejects a note of more than 300 characters', async () => {
  await submitReport('x'.repeat(301));

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 300 characters or fewer.');
});

test('keeps the note and shows an error when the request fails', async () => {
  mockError('/content-reports', 500, 'server_error');

  await submitReport('Promises a cure');

  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/try again/));
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Promises a cure');
});

test('shows a toast when the request fails after the sheet was dismissed', async () => {
  let failRequest = () => {};
  const response = new Promise<Response>((resolve) => {
    failRequest = () => resolve(HttpResponse.error());
  });
  mockServer.use(http.post('*/content-reports', () => response));
  await submitReport();
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  await waitFor(() => expect(screen.queryByText('Report post')).not.toBeOnTheScreen());

  failRequest();

  expect(await screen.findByText(/Your report wasn't sent/)).toBeOnTheScreen();
});
