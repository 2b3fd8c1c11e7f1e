import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { mascotColors } from '@/theme';

const faceStroke = {
  fill: 'none',
  stroke: mascotColors.face,
  strokeWidth: 4,
  strokeLinecap: 'round',
} as const;

const openEyes = (
  <G fill={mascotColors.face}>
    <Circle cx={60} cy={101} r={5} />
    <Circle cx={100} cy={101} r={5} />
  </G>
);

const FACES = {
  default: (
    <G>
      {openEyes}
      <Path d="M71 108c4 8 14 8 18 0" {...faceStroke} />
    </G>
  ),
  error: (
    <G>
      {openEyes}
      <Path d="M53 92l11-4M107 92l-11-4" {...faceStroke} strokeWidth={3} />
      <Path d="M72 116c4-6 12-6 16 0" {...faceStroke} />
    </G>
  ),
  success: (
    <G>
      <Path d="M54 102c3-7 9-7 12 0M94 102c3-7 9-7 12 0" {...faceStroke} />
      <Path d="M70 107h20c0 8-4 13-10 13s-10-5-10-13Z" fill={mascotColors.face} />
      <Ellipse cx={80} cy={116.5} rx={5} ry={2.8} fill={mascotColors.cheek} />
    </G>
  ),
};

export type MascotExpression = keyof typeof FACES;

interface MascotProps {
  expression?: MascotExpression;
  size?: number;
}

export function Mascot({ expression = 'default', size = 140 }: MascotProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Ellipse cx={80} cy={147} rx={40} ry={5} fill={mascotColors.face} opacity={0.08} />
        <Path
          d="M80 72c0-14 1-24 5-33"
          fill="none"
          stroke={mascotColors.stem}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M84 44c-2-22 13-35 39-33 2 24-14 38-39 33Z" fill={mascotColors.largeLeaf} />
        <Path d="M79 56C60 60 45 50 43 29c21-2 36 8 36 27Z" fill={mascotColors.smallLeaf} />
        <Rect x={58} y={132} width={44} height={14} rx={7} fill={mascotColors.bowlBase} />
        <Path d="M18 76h124c0 37-25 62-62 62S18 113 18 76Z" fill={mascotColors.bowl} />
        <Rect x={13} y={67} width={134} height={15} rx={7.5} fill={mascotColors.bowlRim} />
        <G fill={mascotColors.cheek} opacity={0.7}>
          <Ellipse cx={47} cy={111} rx={7} ry={4.5} />
          <Ellipse cx={113} cy={111} rx={7} ry={4.5} />
        </G>
        {FACES[expression]}
      </Svg>
    </View>
  );
}
