import { createTestFood } from '@/testing/catalogFixtures';

import { searchFoods } from './foodSearch';

const FOODS = [
  createTestFood('Applesauce'),
  createTestFood('Apple'),
  createTestFood('Pineapple'),
  createTestFood('Rice milk'),
  createTestFood('White rice', { aliases: ['rice'] }),
  createTestFood('Eggplant', { aliases: ['aubergine'] }),
  createTestFood('Crème fraîche'),
  createTestFood('Greek yogurt'),
  createTestFood('Skyr', { aliases: ['icelandic yogurt'] }),
  createTestFood('Strawberries'),
  createTestFood('Tomato'),
];

function searchNames(text: string): string[] {
  return searchFoods(FOODS, text).map((food) => food.name);
}

test('an exact match comes first, also by alias', () => {
  expect(searchNames('rice')).toEqual(['White rice', 'Rice milk']);
});

test('a half-typed word matches the start of a word only', () => {
  expect(searchNames('app')).toEqual(['Apple', 'Applesauce']);
});

test('half-typed words match in any order', () => {
  expect(searchNames('yog gre')).toEqual(['Greek yogurt']);
});

test('a half-typed alias suggests its food', () => {
  expect(searchNames('auber')).toEqual(['Eggplant']);
});

test('a match by name comes before a match by alias', () => {
  expect(searchNames('yogu')).toEqual(['Greek yogurt', 'Skyr']);
});

test('case, accents and spacing are ignored', () => {
  expect(searchNames('  CREME   fra')).toEqual(['Crème fraîche']);
});

test.each([
  ['apples', 'Apple'],
  ['tomatoes', 'Tomato'],
  ['strawberry', 'Strawberries'],
])('"%s" is an exact match of %s', (text, expectedName) => {
  expect(searchNames(text)[0]).toBe(expectedName);
});

test.each(['', '  ', 'xyz', '.*'])('"%s" has no suggestions', (text) => {
  expect(searchNames(text)).toEqual([]);
});

test('at most eight foods are suggested', () => {
  const foods = Array.from({ length: 20 }, (_, index) => createTestFood(`Bean ${index}`));

  expect(searchFoods(foods, 'bean')).toHaveLength(8);
});
