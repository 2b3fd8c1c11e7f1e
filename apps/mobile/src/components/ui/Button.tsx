import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  BUTTON_HEIGHT,
  type ColorName,
  createStyleHook,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  useTheme,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  /** Overrides the label color of the variant. */
  color?: ColorName;
  /** The accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'background',
  secondary: 'textPrimary',
  text: 'textPrimary',
  destructive: 'background',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  pending = false,
  disabled = false,
  color = LABEL_COLORS[variant],
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = size === 'compact';

  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      <View style={[styles.content, pending && styles.transparent]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} strokeWidth={2} />}
        <AppText
          variant={isCompact ? 'bodySmallStrong' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {pending && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { justifyContent: 'center', paddingVertical: spacing.sm, borderRadius: radius.round },
  regular: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.lg },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.textPrimary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.error },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  transparent: { opacity: 0 },
  label: { flexShrink: 1 },
}));
