import type { GutRecord } from '@/api/generated';

export function createTestGutRecord(overrides: Partial<GutRecord> = {}): GutRecord {
  return {
    id: 'record-1',
    recordedAt: '2027-01-09T09:15:00Z',
    timezoneOffset: 0,
    localDate: '2027-01-09',
    stoolForm: null,
    bloating: null,
    comfort: 4,
    note: null,
    mealIds: [],
    ...overrides,
  };
}
