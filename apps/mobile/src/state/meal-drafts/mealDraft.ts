import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

import type { Analysis, Food, Meal } from '@/api/generated';
import { createEntryTime, type EntryTime, getTimezoneOffset, toLocalDate } from '@/utils/dates';
import { findRowByName, includesFood, resolveRow } from '@/utils/ingredientRows';
import { getDefaultMealType } from '@/utils/meals';

import {
  MAX_INGREDIENT_COUNT,
  type MealFormValues,
  parseRows,
  toFormValues,
  toRowValues,
} from './mealForm';

export const NO_NUTRITION = {
  nutrition: null,
  nutritionCoverage: { ingredientCount: 0, coveredCount: 0, fiberCoveredCount: 0 },
};

export interface MealDraft {
  /** The meal to which `values` apply. It has the draft's id, photo key and last known ranges. */
  baseMeal: Meal;
  values: MealFormValues;
  localPhoto: string | null;
  /** A finished analysis of the photo that has not been applied to `values` yet. */
  analysis: Analysis | null;
  /** The screen at which the draft resumes. */
  routeName: 'Analyzing' | 'ReviewMeal';
  isNewMeal: boolean;
  /** Only a draft with unsaved changes is persisted and offered for resuming. */
  hasUnsavedChanges: boolean;
}

/** Returns the photo's capture time if it is in the past week and on `date`, where one is given. */
export function getNewMealTime(date?: string, capturedAt?: string | null): EntryTime {
  const now = dayjs();
  const isRecent =
    capturedAt && now.isAfter(capturedAt) && now.subtract(1, 'week').isBefore(capturedAt);
  if (isRecent && (!date || toLocalDate(capturedAt) === date)) {
    return { instant: capturedAt, timezoneOffset: getTimezoneOffset(capturedAt) };
  }
  return createEntryTime(date);
}

export function toMealTimeFields({ instant, timezoneOffset }: EntryTime) {
  return { eatenAt: instant, timezoneOffset, localDate: toLocalDate(instant, timezoneOffset) };
}

/** Returns a meal with a new id at `time`: empty, or with the rest of its fields from `content`. */
export function createNewMeal(time: EntryTime, content: Partial<Meal> = {}): Meal {
  return {
    dishName: '',
    ingredients: [],
    plants: [],
    photoKey: null,
    analysisId: null,
    source: 'manual',
    aiStatus: 'none',
    editedAfterAi: false,
    isNutritionOutdated: false,
    ...NO_NUTRITION,
    ...content,
    ...toMealTimeFields(time),
    id: randomUUID(),
    mealType: getDefaultMealType(time),
    createdAt: new Date().toISOString(),
  };
}

export function createDraft(baseMeal: Meal, overrides: Partial<MealDraft> = {}): MealDraft {
  return {
    baseMeal,
    values: toFormValues(baseMeal),
    localPhoto: null,
    analysis: null,
    routeName: 'ReviewMeal',
    isNewMeal: true,
    hasUnsavedChanges: false,
    ...overrides,
  };
}

/** Fills the draft from `analysis`. Text that the user entered takes precedence and stays. */
export function applyAnalysis(draft: MealDraft, analysis: Analysis, foods: Food[] = []): MealDraft {
  const { baseMeal, values } = draft;
  const userRows = values.ingredients.filter(
    (row) => row.name.trim() !== '' && !findRowByName(baseMeal.ingredients, row.name)?.aiSuggested,
  );
  const userIngredients = parseRows(userRows).map((row) =>
    resolveRow(row, baseMeal.ingredients, foods),
  );
  const estimatedRows = analysis.ingredients.filter((row) => !includesFood(userIngredients, row));
  const hasEstimatedName =
    baseMeal.source === 'ai' && !baseMeal.editedAfterAi && values.dishName === baseMeal.dishName;
  const userDishName = hasEstimatedName ? '' : values.dishName.trim();

  return {
    ...draft,
    analysis: null,
    routeName: 'ReviewMeal',
    baseMeal: {
      ...baseMeal,
      ...analysis,
      source: 'ai',
      aiStatus: 'done',
      editedAfterAi: false,
      isNutritionOutdated: false,
    },
    values: {
      ...values,
      dishName: userDishName || analysis.dishName,
      ingredients: [...userRows, ...estimatedRows.map(toRowValues)].slice(0, MAX_INGREDIENT_COUNT),
    },
  };
}

/** Keeps the rows and ranges, which describe the meal and not the photo. */
export function replacePhoto(draft: MealDraft, localPhoto: string | null): MealDraft {
  return {
    ...draft,
    localPhoto,
    analysis: null,
    hasUnsavedChanges: true,
    baseMeal: { ...draft.baseMeal, photoKey: null, aiStatus: 'none' },
  };
}
