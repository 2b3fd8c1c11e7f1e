const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// The separator in "1,500" or "1.500" groups thousands in some regions and is decimal in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

type ParsedAmount =
  | { status: 'valid'; amount: number | null }
  | { status: 'ambiguous'; candidates: [number, number] }
  | { status: 'invalid' };

/** Accepts a comma or a point as the decimal separator, and rounds to two decimal places. */
export function parseAmountInput(input: string): ParsedAmount {
  const text = input.trim();
  if (text === '') {
    return { status: 'valid', amount: null };
  }
  if (!DECIMAL_PATTERN.test(text)) {
    return { status: 'invalid' };
  }
  const amount = Math.round(Number(text.replace(',', '.')) * 100) / 100;
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { status: 'ambiguous', candidates: [amount, Number(text.replace(/[.,]/, ''))] };
  }
  return { status: 'valid', amount };
}
