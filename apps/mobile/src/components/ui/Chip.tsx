import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, type Tone, tones, useTheme } from '@/theme';

import { AppText } from './AppText';
import { triggerHaptic } from './haptics';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Makes a pressable chip a checkbox; `tone` then applies only while it is selected. */
  selected?: boolean;
  tone?: Tone;
  disabled?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  leading,
  trailingIcon,
  selected,
  tone = selected ? 'brand' : 'neutral',
  disabled,
  onPress,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[selected === false ? 'neutral' : tone];
  const borderColor = colors[selected ? foreground : background];

  const chip = (
    <View
      style={[
        styles.chip,
        selected !== undefined && styles.selectable,
        { backgroundColor: colors[background], borderColor },
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant="chip" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      {selected && <Icon name="check" size={16} color={foreground} strokeWidth={2.2} />}
    </View>
  );

  if (!onPress) return chip;

  return (
    <PressableScale
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibleName}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={styles.touchTarget}
    >
      {chip}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 30,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 2,
  },
  selectable: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
