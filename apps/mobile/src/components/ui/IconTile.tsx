import { StyleSheet, View } from 'react-native';

import { type Tone, tones, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[tones[tone].background];

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
