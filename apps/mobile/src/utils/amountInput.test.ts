import { parseAmountInput } from './amountInput';

test.each([
  ['150', 150],
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['2.', 2],
  ['0,250', 0.25],
  ['1/3', 0.33],
  ['1 1/2', 1.5],
  ['١٫٥', 1.5],
  ['１５０', 150],
  [' ', null],
])('"%s" is the amount %s', (text, expectedAmount) => {
  expect(parseAmountInput(text)).toEqual({ status: 'valid', amount: expectedAmount });
});

test.each(['1,500', '1.500'])('"%s" is ambiguous', (text) => {
  expect(parseAmountInput(text)).toEqual({ status: 'ambiguous', candidates: [1.5, 1500] });
});

test('the decimal candidate has two decimals, so that it is not ambiguous itself', () => {
  expect(parseAmountInput('1,125')).toEqual({ status: 'ambiguous', candidates: [1.13, 1125] });
});

test.each(['abc', '-1', '1e3', '1,5,0', '.', '1/0'])('"%s" is invalid', (text) => {
  expect(parseAmountInput(text)).toEqual({ status: 'invalid' });
});
