import type { Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { typography } from '@/theme';

const MAX_FONT_SCALE = 1.4;

interface InlineTextInputProps extends TextInputProps {
  variant: 'title' | 'bodyStrong';
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** A frameless input for one line of text. It wraps, and a hidden copy of the text sets its height. */
export function InlineTextInput({
  variant,
  onChangeText,
  style,
  ...inputProps
}: InlineTextInputProps) {
  return (
    <View>
      <AppText
        aria-hidden
        variant={variant}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textBreakStrategy="simple"
        style={[style, styles.hiddenText]}
      >
        {inputProps.value || inputProps.placeholder}
      </AppText>
      <AppTextInput
        multiline
        scrollEnabled={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
        style={[StyleSheet.absoluteFill, typography[variant], styles.input, style]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenText: { opacity: 0 },
  input: {
    padding: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
  },
});
