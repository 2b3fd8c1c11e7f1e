import type { AverageRange, Pattern, PatternReport, ReportSummary } from '@/api/generated';

import { formatRange } from './nutrition';
import type { PeriodUnit } from './reportPeriods';
import { formatCount } from './text';

export const WEEKLY_PLANT_GOAL = 30;
export const MAX_COMFORT = 5;

export function describePreviousPeriod(unit: PeriodUnit, isInProgress: boolean): string {
  return isInProgress ? `this time last ${unit}` : `the ${unit} before`;
}

/** Returns null when the previous period has no meals to compare with. */
export function describeChange(
  summary: ReportSummary,
  countName: 'mealCount' | 'distinctIngredientCount' | 'weeklyPlantCount',
  previousLabel: string,
): string | null {
  if (summary.previous.mealCount === 0) {
    return null;
  }
  const difference = Math.round(summary[countName]) - Math.round(summary.previous[countName]);
  if (difference === 0) {
    return `Same as ${previousLabel}`;
  }
  return `${Math.abs(difference)} ${difference > 0 ? 'more' : 'fewer'} than ${previousLabel}`;
}

export function formatAverageFiber({ min, max }: AverageRange): string {
  return formatRange({ min: Math.round(min), max: Math.round(max) }, 'g');
}

export function formatGutScore(score: number): string {
  return String(Math.round(score * 10) / 10);
}

export function describePattern({ withIngredient, withoutIngredient }: Pattern): string {
  const isLower = withIngredient.averageComfort < withoutIngredient.averageComfort;
  return `Comfort tended to be ${isLower ? 'lower' : 'higher'} in the 24 hours after you ate it`;
}

/** Returns null when no other ingredient was eaten on nearly the same days. */
export function describeCompanions({ companions }: Pattern): string | null {
  if (companions.length === 0) {
    return null;
  }
  const names = companions.map(({ name }) => name.toLowerCase()).join(', ');
  return `Nearly always eaten with ${names}, so your Log can't tell them apart.`;
}

/** Says what is missing from a report without patterns. */
export function explainMissingPatterns(report: PatternReport): { title: string; message: string } {
  const { ratedDayCount, observedDayCount, minGroupDayCount, testedIngredientCount } = report;
  const requiredDayCount = 2 * minGroupDayCount;

  if (observedDayCount < requiredDayCount) {
    const skippedDayCount = ratedDayCount - observedDayCount;
    const sentences = [
      'A day counts when you log ingredients, then score your comfort within 24 hours.',
      `You have ${observedDayCount} of ${requiredDayCount} so far.`,
      skippedDayCount > 0 && `${formatCount(skippedDayCount, 'other day')} had only a score.`,
    ];
    return {
      title: `At least ${formatCount(requiredDayCount - observedDayCount, 'more day')} to go`,
      message: sentences.filter(Boolean).join(' '),
    };
  }
  if (testedIngredientCount === 0) {
    return {
      title: 'Nothing to compare yet',
      message: `An ingredient needs ${minGroupDayCount} scored days with it and ${minGroupDayCount} without. None has both in your ${observedDayCount} days so far.`,
    };
  }
  return {
    title: 'Nothing stands out',
    message: `We compared ${formatCount(testedIngredientCount, 'ingredient')} over ${observedDayCount} days. None differs clearly from your usual ups and downs. More days make a pattern easier to spot.`,
  };
}
