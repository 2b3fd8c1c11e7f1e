import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses digits of equal width, so that a changing number does not shift the layout. */
  tabular?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textSecondary',
  bodySmall: 'textSecondary',
  caption: 'textTertiary',
  label: 'textTertiary',
};

// Larger multipliers break single words of the heading variants at a width of 320 pt.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.4 };
const DEFAULT_MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'textPrimary',
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
