import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStyleHook, useTheme } from '@/theme';

/** A frameless `TextInput` in the theme's colors. */
export function AppTextInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.brand}
      // iOS ignores `cursorColor`. Android would paint the selection opaque, which hides the text.
      selectionColor={Platform.OS === 'ios' ? colors.brand : undefined}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The caret, or the frame that the caller draws, is the focus indicator.
  input: { color: colors.textPrimary, outlineStyle: 'solid', outlineWidth: 0 },
}));
