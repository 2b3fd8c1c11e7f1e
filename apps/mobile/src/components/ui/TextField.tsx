import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  type TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { createStyleHook, radius, spacing, typography } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import type { IconName } from './icons';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Uses `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates; the form's schema enforces it. */
  maxCharacters?: number;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  trailing,
  maxCharacters,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasFooter = Boolean(error) || Boolean(hint) || maxCharacters !== undefined;

  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <AppText aria-hidden variant="bodySmallStrong" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textTertiary" />}
        <AppTextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? <FieldError message={error} /> : <AppText variant="caption">{hint}</AppText>}
          </View>
          {maxCharacters !== undefined && (
            <CharacterCounter text={inputProps.value ?? ''} maxCharacters={maxCharacters} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
  // No `lineHeight`: it shifts the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 14,
    paddingLeft: 0,
    paddingRight: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
