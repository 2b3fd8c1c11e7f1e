import { createPatternReport, createReportSummary, ONION_PATTERN } from '@/testing/reportFixtures';

import {
  describeChange,
  describeCompanions,
  describePattern,
  explainMissingPatterns,
} from './reports';

test('a previous period without meals is not treated as a count of zero', () => {
  const summary = createReportSummary({ previous: createReportSummary({ mealCount: 0 }) });

  const description = describeChange(summary, 'weeklyPlantCount', 'the week before');

  expect(description).toBeNull();
});

test.each([
  [2.5, 'lower'],
  [4.8, 'higher'],
])('an average of %d against 4 is described as %s', (averageComfort, expectedWord) => {
  const pattern = { ...ONION_PATTERN, withIngredient: { dayCount: 9, averageComfort } };

  expect(describePattern(pattern)).toContain(`tended to be ${expectedWord}`);
});

test('a pattern names the ingredients that it cannot be separated from', () => {
  const companions = [{ key: 'garlic', name: 'Garlic', icon: null }];

  expect(describeCompanions({ ...ONION_PATTERN, companions })).toContain('eaten with garlic');
});

test.each([
  [{ observedDayCount: 7, testedIngredientCount: 0 }, 'At least 3 more days to go'],
  [{ observedDayCount: 10, testedIngredientCount: 0 }, 'Nothing to compare yet'],
  [{ observedDayCount: 10, testedIngredientCount: 1 }, 'Nothing stands out'],
])('a report with %j says "%s"', (counts, expectedTitle) => {
  expect(explainMissingPatterns(createPatternReport(counts)).title).toBe(expectedTitle);
});

test('days that have a score but no meal are named as the missing data', () => {
  const report = createPatternReport({ ratedDayCount: 12, observedDayCount: 4 });

  expect(explainMissingPatterns(report).message).toContain('8 other days had only a score.');
});
