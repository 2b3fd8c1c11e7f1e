import { formatIngredientAmount, getDefaultMealType, getMealTitle } from './meals';

test.each([
  ['07:30', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:30', 'snack'],
  ['19:00', 'dinner'],
  ['00:30', 'snack'],
])('a meal at %s in its own time zone is preselected as %s', (clockTime, expectedType) => {
  const time = { instant: `2027-01-09T${clockTime}:00-08:00`, timezoneOffset: -480 };

  expect(getDefaultMealType(time)).toBe(expectedType);
});

test('a meal without a name is titled by its first ingredients', () => {
  const ingredients = ['Oats', '', 'Banana', 'Milk', 'Honey'].map((name) => ({ name }));

  const title = getMealTitle({ dishName: '', mealType: 'breakfast', ingredients });

  expect(title).toBe('Oats, Banana, Milk');
});

test('a meal without a name or ingredients is titled by its type', () => {
  expect(getMealTitle({ dishName: '', mealType: 'dinner' })).toBe('Dinner');
});

test.each([
  [150, 'g', '150 g'],
  [1, 'piece', '1 piece'],
  [1.5, 'serving', '1.5 servings'],
  [null, 'g', ''],
] as const)('the amount %s %s reads "%s"', (amount, unit, expectedText) => {
  expect(formatIngredientAmount({ amount, unit })).toBe(expectedText);
});
