import { View } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

import { type IconName, icons } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the enclosing control or adjacent text provides the accessible name. */
export function Icon({ name, size = 22, color = 'textPrimary', strokeWidth = 1.8 }: IconProps) {
  const { colors } = useTheme();
  const SvgIcon = icons[name];

  return (
    <View aria-hidden>
      <SvgIcon width={size} height={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
