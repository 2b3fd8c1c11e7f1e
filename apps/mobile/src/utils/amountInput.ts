import { toAsciiDigits } from './text';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// The separator in "1,500" or "1.500" groups thousands in some regions and is decimal in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

type ParsedAmount =
  | { status: 'valid'; amount: number | null }
  | { status: 'ambiguous'; candidates: [number, number] }
  | { status: 'invalid' };

function roundToTwoDecimals(amount: number): number {
  return Math.round(amount * 100) / 100;
}

/** Accepts a decimal number with a comma or a point, or a fraction such as "1 1/2". */
export function parseAmountInput(input: string): ParsedAmount {
  const text = toAsciiDigits(input).replace(ARABIC_DECIMAL_SEPARATOR, '.').trim();
  if (text === '') {
    return { status: 'valid', amount: null };
  }
  const [, wholePart = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  if (denominator) {
    const amount = Number(wholePart) + Number(numerator) / Number(denominator);
    return { status: 'valid', amount: roundToTwoDecimals(amount) };
  }
  if (!DECIMAL_PATTERN.test(text)) {
    return { status: 'invalid' };
  }
  const amount = roundToTwoDecimals(Number(text.replace(',', '.')));
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { status: 'ambiguous', candidates: [amount, Number(text.replace(/[.,]/, ''))] };
  }
  return { status: 'valid', amount };
}
