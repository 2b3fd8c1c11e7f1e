const chartColors = {
  chartFiber: '#3FA266',
  chartProtein: '#E06B55',
  chartCarbs: '#E5A035',
  chartFat: '#5E98D1',
};

export const lightColors = {
  background: '#FBF7F0',
  surface: '#FFFFFF',
  surfaceInset: '#F2EBDE',
  surfaceRaised: '#FFFFFF',
  surfaceTranslucent: '#FFFFFFE6',
  overlay: '#1417126B',
  border: '#EAE2D3',
  borderStrong: '#D5CBB8',
  textPrimary: '#22271F',
  textSecondary: '#545A50',
  textTertiary: '#666B61',
  brand: '#257345',
  brandTint: '#E3F2E5',
  accent: '#B93E24',
  accentTint: '#FCE9E2',
  gutData: '#6549B3',
  gutDataTint: '#EEE9FB',
  warning: '#855600',
  warningTint: '#FFF1CF',
  error: '#B93545',
  errorTint: '#FCE8EA',
  ...chartColors,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#141712',
  surface: '#1F231C',
  surfaceInset: '#2A2F26',
  surfaceRaised: '#444B3E',
  surfaceTranslucent: '#252A21EB',
  overlay: '#000000B3',
  border: '#30362C',
  borderStrong: '#4B5345',
  textPrimary: '#F4F2EA',
  textSecondary: '#C2C6BA',
  textTertiary: '#9DA396',
  brand: '#7BD39A',
  brandTint: '#1D3526',
  accent: '#FF9B7F',
  accentTint: '#41241C',
  gutData: '#BBA8F5',
  gutDataTint: '#2D2647',
  warning: '#F2C566',
  warningTint: '#3A2F12',
  error: '#FF8C98',
  errorTint: '#421F24',
  ...chartColors,
};

/** Foreground and background pairs for badges, chips and icon tiles. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
  brand: { foreground: 'brand', background: 'brandTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  gutData: { foreground: 'gutData', background: 'gutDataTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** The mascot has the same colors in both themes. */
export const mascotColors = {
  face: '#22271F',
  cheek: '#FF8F73',
  stem: '#257345',
  largeLeaf: '#3FA266',
  smallLeaf: '#7BD39A',
  bowl: '#FFC78F',
  bowlRim: '#FFDDB5',
  bowlBase: '#E99A5B',
};
