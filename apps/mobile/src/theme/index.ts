export { type ColorName, mascotColors, type Tone, tones } from './colors';
export { createStyleHook } from './createStyleHook';
export { fontAssets } from './fontAssets';
export {
  BUTTON_HEIGHT,
  MIN_TOUCH_TARGET,
  motion,
  radius,
  spacing,
  TAB_BAR_HEIGHT,
} from './metrics';
export { type TextVariant, typography } from './typography';
export { useTheme } from './useTheme';
