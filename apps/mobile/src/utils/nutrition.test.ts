import { formatCoverage, formatRange } from './nutrition';

test('a range has both bounds and its unit', () => {
  expect(formatRange({ min: 10, max: 18 }, 'g')).toBe('10–18 g');
});

test('equal bounds are written once', () => {
  expect(formatRange({ min: 0, max: 0 })).toBe('0');
});

test.each([
  [4, 4, null],
  [3, 3, 'Based on 3 of 4 ingredients'],
  [3, 2, 'Based on 3 of 4 ingredients, fiber on 2'],
  [4, 3, 'Fiber is based on 3 of 4 ingredients'],
])('%i of 4 rows, %i with fiber, read "%s"', (coveredCount, fiberCoveredCount, expectedText) => {
  expect(formatCoverage({ ingredientCount: 4, coveredCount, fiberCoveredCount })).toBe(
    expectedText,
  );
});
