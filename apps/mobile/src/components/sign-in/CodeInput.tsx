import type { RefObject } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { createStyleHook, radius, spacing, typography, useTheme } from '@/theme';
import { toAsciiDigits } from '@/utils/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  inputRef: RefObject<OtpInputRef | null>;
  invalid: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ inputRef, invalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      onTextChange={onChange}
      focusColor={invalid ? colors.error : colors.brand}
      textProps={{ maxFontSizeMultiplier: 1.4 }}
      textInputProps={{
        'aria-label': 'Sign-in code',
        style: styles.input,
        // By default OtpInput truncates and rejects a pasted code that contains whitespace.
        maxLength: undefined,
        onChangeText: (text) => inputRef.current?.setValue(toAsciiDigits(text).replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: styles.container,
        pinCodeContainerStyle: invalid ? styles.invalidCell : styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const cell = { flex: 1, height: 62, borderRadius: radius.tile, backgroundColor: colors.surface };

  return {
    container: { gap: spacing.sm },
    // TalkBack skips a view with opacity 0, which is OtpInput's default on Android.
    input: { opacity: 0.02, color: 'transparent' },
    cell: { ...cell, borderColor: colors.borderStrong },
    invalidCell: { ...cell, borderColor: colors.error },
    focusedCell: { borderWidth: 2 },
    digit: { ...typography.title, color: colors.textPrimary },
  };
});
