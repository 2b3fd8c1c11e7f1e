import { getDevApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

test("a phone uses the API on Metro's host", () => {
  expect(getDevApiUrl()).toBe('http://192.168.1.20:8000');
});
