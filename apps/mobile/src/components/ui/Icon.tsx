import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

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

  return (
    <View aria-hidden>
      <SvgXml
        xml={icons[name]}
        width={size}
        height={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
