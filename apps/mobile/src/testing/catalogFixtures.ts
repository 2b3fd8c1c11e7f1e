import { http, HttpResponse } from 'msw';

import type { Citation, Food } from '@/api/generated';

import { API_URL } from './environment';

export function createTestFood(name: string, overrides: Partial<Food> = {}): Food {
  const key = name.toLowerCase().replaceAll(' ', '-');
  return { key, name, aliases: [], icon: 'plate', plant: null, gramsPerServing: 100, ...overrides };
}

export function createTestCitation(overrides: Partial<Citation> = {}): Citation {
  return {
    key: 'test-2020',
    title: 'A trial of chickpeas',
    source: 'Test Journal',
    year: 2020,
    studyDesign: 'rct',
    url: 'https://example.com/test-2020',
    ...overrides,
  };
}

const TEST_FOODS = [
  createTestFood('Chickpeas', { aliases: ['garbanzo beans'], icon: 'beans', plant: 'chickpea' }),
  createTestFood('Chicken', { icon: 'poultry' }),
  createTestFood('Spinach', { icon: 'leafy-green', plant: 'spinach' }),
  createTestFood('White rice', { aliases: ['rice'], icon: 'rice' }),
];

/** Serves a catalog of four foods, of which chickpeas and spinach have evidence. */
export const catalogHandlers = [
  http.get(`${API_URL}/ingredients`, () => HttpResponse.json(TEST_FOODS)),
  http.get(`${API_URL}/evidence/ingredient-keys`, () =>
    HttpResponse.json({ ingredientKeys: ['chickpeas', 'spinach'] }),
  ),
];
