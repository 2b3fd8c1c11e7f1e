import { getErrorMessage } from './errorMessages';
import { ApiError } from './errors';

test('a known code has its own text', () => {
  const error = new ApiError({ code: 'handle_taken', message: 'handle is not unique' }, 409);

  expect(getErrorMessage(error)).toBe('That handle is taken. Try another one.');
});

test.each([
  new ApiError({ code: 'added_in_a_later_version', message: 'technical detail' }, 400),
  new TypeError('technical detail'),
])('an unknown $name shows no technical text', (error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
