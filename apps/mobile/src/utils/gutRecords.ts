import type { GutRecord } from '@/api/generated';

export const COMFORT_OPTIONS = [
  { value: 1, label: 'Very bad' },
  { value: 2, label: 'Bad' },
  { value: 3, label: 'Okay' },
  { value: 4, label: 'Good' },
  { value: 5, label: 'Great' },
];

export const STOOL_FORM_OPTIONS = [
  { value: 1, label: 'Hard pellets' },
  { value: 2, label: 'Firm and lumpy' },
  { value: 3, label: 'Firm with cracks' },
  { value: 4, label: 'Smooth and soft' },
  { value: 5, label: 'Soft pieces' },
  { value: 6, label: 'Mushy' },
  { value: 7, label: 'Watery' },
];

export const BLOATING_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1, label: 'Mild' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'Strong' },
];

export interface ScaleOption {
  value: number;
  label: string;
}

export function getOptionLabel(options: ScaleOption[], value: number): string {
  return options.find((option) => option.value === value)?.label ?? String(value);
}

/** Returns one phrase for each recorded scale, comfort first. */
export function describeGutValues({ comfort, stoolForm, bloating }: GutRecord): string[] {
  const phrases = [];
  if (comfort !== null) {
    phrases.push(`Feeling ${getOptionLabel(COMFORT_OPTIONS, comfort).toLowerCase()}`);
  }
  if (stoolForm !== null) {
    phrases.push(`Stool type ${stoolForm}`);
  }
  if (bloating !== null) {
    phrases.push(`${bloating === 0 ? 'No' : getOptionLabel(BLOATING_OPTIONS, bloating)} bloating`);
  }
  return phrases;
}
