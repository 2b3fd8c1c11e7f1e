import { buildLinePath, createChartScale } from './chartScale';

test('a day is centered in its column', () => {
  expect(createChartScale(280, 7, [0, 40]).getX(1)).toBe(60);
});

test('the line is interrupted at a day without a value, but not at a zero', () => {
  const scale = { columnWidth: 1, getX: (index: number) => index, getY: (value: number) => value };

  expect(buildLinePath([2, 0, 1, undefined, 3, 2], scale)).toBe('M 0 2 L 1 0 L 2 1 M 4 3 L 5 2');
});
