import dayjs from 'dayjs';

import { createTestFood } from '@/testing/catalogFixtures';
import {
  createAiIngredient,
  createAiMeal,
  createTestAnalysis,
  createEmptyDraft,
} from '@/testing/mealDraftFixtures';
import { createTestMeal } from '@/testing/mealFixtures';
import { toLocalDate } from '@/utils/dates';

import { applyAnalysis, createDraft, getNewMealTime } from './mealDraft';

function getPastInstant(dayCount: number): string {
  return dayjs().subtract(dayCount, 'day').toISOString();
}

describe('getNewMealTime', () => {
  test('takes a capture time of the past week', () => {
    const capturedAt = getPastInstant(6);

    expect(getNewMealTime(undefined, capturedAt).instant).toBe(capturedAt);
  });

  test.each([8, -1])('ignores a capture time %i days ago', (dayCount) => {
    const time = getNewMealTime(undefined, getPastInstant(dayCount));

    expect(dayjs().diff(time.instant, 'minute')).toBe(0);
  });

  test('prefers the selected day to a capture time on another day', () => {
    const selectedDate = toLocalDate(getPastInstant(3));

    const time = getNewMealTime(selectedDate, getPastInstant(1));

    expect(toLocalDate(time.instant, time.timezoneOffset)).toBe(selectedDate);
  });
});

describe('applyAnalysis', () => {
  test('fills an empty draft', () => {
    const { values } = applyAnalysis(createEmptyDraft(), createTestAnalysis());

    expect(values).toMatchObject({
      dishName: 'Chickpea curry',
      ingredients: [{ name: 'Chickpeas' }, { name: 'Spinach' }],
    });
  });

  test('keeps the name and the rows that the user entered', () => {
    const draft = createDraft(createTestMeal({ dishName: 'Picnic' }));

    const { values } = applyAnalysis(draft, createTestAnalysis());

    expect(values).toMatchObject({
      dishName: 'Picnic',
      ingredients: [{ name: 'Chickpeas', amount: '150' }, { name: 'Spinach' }],
    });
  });

  test('does not add a food that the user entered under another name', () => {
    const foods = [createTestFood('Chickpeas', { aliases: ['garbanzo beans'] })];
    const draft = createEmptyDraft();
    draft.values.ingredients = [{ name: 'Garbanzo beans', amount: '150', unit: 'g' }];

    const { values } = applyAnalysis(draft, createTestAnalysis(), foods);

    expect(values.ingredients.map((row) => row.name)).toEqual(['Garbanzo beans', 'Spinach']);
  });

  test('replaces the estimate of an earlier photo', () => {
    const analysis = createTestAnalysis({
      dishName: 'Soup',
      ingredients: [createAiIngredient('Leek')],
    });

    const { values } = applyAnalysis(createDraft(createAiMeal()), analysis);

    expect(values).toMatchObject({ dishName: 'Soup', ingredients: [{ name: 'Leek' }] });
  });
});
