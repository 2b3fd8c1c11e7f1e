export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;

export const radius = { sheet: 32, photo: 28, card: 24, input: 20, tile: 16, round: 999 } as const;

export const motion = {
  pressScale: 0.97,
  pressDurationMs: 90,
  enterOffset: 8,
  enterDurationMs: 260,
  pulseScale: 1.35,
  pulseDurationMs: 260,
} as const;

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 68;
