import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl, renderScreen } from '@/testing';
import { SUPPORT_EMAIL } from '@/utils/appConfig';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

import { LegalDocumentScreen } from './LegalDocumentScreen';

beforeEach(async () => {
  const params = { document: 'disclaimer' };
  await renderScreen('LegalDocument', LegalDocumentScreen, { user: null, params });
});

test('shows the requested document without a session', () => {
  expect(screen.getByText(MEDICAL_DISCLAIMER)).toBeOnTheScreen();
});

test('Contact support writes to the configured address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await pressControl('link', 'Contact support');

  expect(openUrl).toHaveBeenCalledWith(`mailto:${SUPPORT_EMAIL}`);
});

test('a phone without a mail app is told the address', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL.'));

  await pressControl('link', 'Contact support');

  expect(await screen.findByText(/couldn't open a mail app/)).toBeOnTheScreen();
});
