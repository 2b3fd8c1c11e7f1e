import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createStyleHook, MIN_TOUCH_TARGET, radius, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. With `showDot`, it must also state what the dot indicates. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'filled';
  color?: ColorName;
  showDot?: boolean;
  pending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'filled' ? 'background' : 'textPrimary',
  showDot = false,
  pending = false,
  disabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <PressableScale
      aria-label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      {pending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      {showDot && <View style={styles.dot} />}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.textPrimary },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
