import type { Ref } from 'react';
import { type TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import type { Unit } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { createStyleHook, MIN_TOUCH_TARGET, radius, spacing, typography } from '@/theme';

const MAX_FONT_SCALE = 1.4;
const MAX_TEXT_LENGTH = 7;
const DIGIT_WIDTH = 11;
const UNIT_LABELS: Record<Unit, string> = { g: 'g', ml: 'ml', piece: 'pc', serving: 'serv' };

interface AmountFieldProps extends TextInputProps {
  /** Identifies the row in the accessible names. */
  rowLabel: string;
  value: string;
  unit: Unit;
  isInvalid: boolean;
  onUnitPress: () => void;
  ref?: Ref<TextInput>;
}

export function AmountField({
  rowLabel,
  unit,
  isInvalid,
  onUnitPress,
  ...inputProps
}: AmountFieldProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textWidth = (inputProps.value.length + 1) * DIGIT_WIDTH * fontScale;

  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <AppTextInput
        aria-label={`Amount of ${rowLabel}`}
        placeholder="–"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { width: Math.max(textWidth, MIN_TOUCH_TARGET) }]}
        {...inputProps}
      />
      <PressableScale
        aria-label={`Unit of ${rowLabel}: ${unit}`}
        onPress={onUnitPress}
        style={styles.unitButton}
      >
        <AppText variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {UNIT_LABELS[unit]}
        </AppText>
        <Icon name="chevronDown" size={14} color="textSecondary" />
      </PressableScale>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.error },
  input: {
    padding: 0,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    textAlign: 'right',
  },
  unitButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
}));
