import { Linking, Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeAppleSignIn } from './nativeAppleSignIn';
import { nativeServices } from './nativeServices';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test("openSettings opens the app's page in the system settings", async () => {
  await nativeServices.systemSettings.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('each platform has its own date and time picker', () => {
  const expectedPicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

  expect(nativeServices.DateTimePicker).toBe(expectedPicker);
});

test('Apple sign-in exists only on iOS', () => {
  expect(nativeServices.appleSignIn).toBe(Platform.OS === 'ios' ? nativeAppleSignIn : null);
});
