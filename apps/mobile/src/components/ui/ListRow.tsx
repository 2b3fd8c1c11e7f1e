import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colors the icon tile; `error` also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  role?: 'button' | 'link';
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevronRight" size={20} color="textTertiary" />,
  disabled,
  role,
}: ListRowProps) {
  const row = (
    <View style={styles.row}>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="bodySmall">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) return row;

  return (
    <PressableScale
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {row}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
