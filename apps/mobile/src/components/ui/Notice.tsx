import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone, tones, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A tinted, full-width message inside a screen or sheet. */
export function Notice({ message, tone = 'warning', icon = 'info', style }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="bodySmallStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.tile,
  },
  message: { flex: 1 },
});
