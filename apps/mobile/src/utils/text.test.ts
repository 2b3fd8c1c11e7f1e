import { countCharacters } from './text';

test('a surrogate pair counts as one character', () => {
  expect(countCharacters('🥦')).toBe(1);
});

test('leading and trailing whitespace is not counted', () => {
  expect(countCharacters('  miso soup\n')).toBe(9);
});
