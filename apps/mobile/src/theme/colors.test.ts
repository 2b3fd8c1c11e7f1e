import { type ColorName, darkColors, lightColors, tones } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor: string): number {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

/** The contrast ratio as WCAG 2 defines it. */
function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = ['background', 'surface', 'surfaceInset'];
const textColors: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'brand',
  'accent',
  'gutData',
  'warning',
  'error',
];
const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  ...textColors.flatMap((foreground) => surfaces.map((background) => ({ foreground, background }))),
  ...Object.values(tones),
  { foreground: 'textPrimary', background: 'surfaceRaised' },
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme meets the minimum contrast ratio', (_themeName, colors) => {
  const failingPairs = colorPairs.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
