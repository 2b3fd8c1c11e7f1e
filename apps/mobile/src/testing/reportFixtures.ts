import { http, HttpResponse } from 'msw';

import type {
  Pattern,
  PatternReport,
  ReportDetails,
  ReportMeal,
  ReportSummary,
  ReportTotals,
} from '@/api/generated';
import { listDates } from '@/utils/reportPeriods';

import { API_URL } from './environment';
import { mockServer } from './mockServer';

const TOTALS: ReportTotals = {
  startDate: '2027-01-04',
  endDate: '2027-01-10',
  mealCount: 3,
  loggedDayCount: 1,
  distinctIngredientCount: 9,
  plantCount: 6,
  weeklyPlantCount: 6,
  averageFiber: { min: 18, max: 27 },
  fiberDayCount: 1,
  unestimatedMealCount: 1,
};
const ONION = { key: 'onion', name: 'Onion', icon: 'onion' };

const REPORT_MEAL: ReportMeal = {
  id: '00000000-0000-4000-8000-0000000000a1',
  photoKey: null,
  icons: ['onion'],
  dishName: 'Lentil soup',
  mealType: 'lunch',
  eatenAt: '2027-01-04T12:00:00Z',
  timezoneOffset: 0,
};

export const ONION_PATTERN: Pattern = {
  ingredient: ONION,
  companions: [],
  withIngredient: { dayCount: 20, averageComfort: 2.64 },
  withoutIngredient: { dayCount: 50, averageComfort: 4 },
  meals: [{ meal: REPORT_MEAL, comfort: 2 }],
};

export function createReportSummary(overrides: Partial<ReportSummary> = {}): ReportSummary {
  return {
    ...TOTALS,
    isInProgress: true,
    dailySummaries: listDates(TOTALS).map((date, index) =>
      index === 0
        ? { date, mealCount: 3, fiber: { min: 18, max: 27 } }
        : { date, mealCount: 0, fiber: null },
    ),
    plants: [{ name: 'onion', icon: 'onion' }],
    previous: { ...TOTALS, mealCount: 5, weeklyPlantCount: 2, averageFiber: { min: 10, max: 15 } },
    ...overrides,
  };
}

export function createPatternReport(overrides: Partial<PatternReport> = {}): PatternReport {
  return {
    endDate: '2027-01-09',
    dayCount: 90,
    ratedDayCount: 70,
    observedDayCount: 70,
    minGroupDayCount: 5,
    testedIngredientCount: 30,
    patterns: [],
    ...overrides,
  };
}

const DETAILS: ReportDetails = {
  mealTypes: [{ mealType: 'lunch', mealCount: 3 }],
  topIngredients: [{ ingredient: ONION, mealCount: 2 }],
  gutScores: {
    comfort: { average: 2.5, days: [{ date: '2027-01-04', average: 2.5, min: 2, max: 3 }] },
    bloating: { average: 0, days: [{ date: '2027-01-04', average: 0, min: 0, max: 0 }] },
    stoolForm: { average: null, days: [] },
  },
  lowComfortDays: [{ date: '2027-01-04', comfort: 2, meals: [REPORT_MEAL] }],
  patternReport: createPatternReport({ patterns: [ONION_PATTERN] }),
};

/** Returns the list that receives the path and query of each report request. */
export function mockReportApi(summary = createReportSummary()): string[] {
  const requests: string[] = [];
  mockServer.use(
    http.get(`${API_URL}/reports/:name`, ({ request, params }) => {
      requests.push(request.url.replace(API_URL, ''));
      return HttpResponse.json(params.name === 'summary' ? summary : DETAILS);
    }),
    http.get(`${API_URL}/evidence/citations`, () => HttpResponse.json([])),
  );
  return requests;
}
