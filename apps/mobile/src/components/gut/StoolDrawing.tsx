import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

const SHAPES: Record<number, ReactElement> = {
  1: (
    <>
      <Circle cx={9} cy={16} r={3.8} />
      <Circle cx={23} cy={13} r={3.4} />
      <Circle cx={16} cy={27} r={4} />
      <Circle cx={31} cy={24} r={3.7} />
    </>
  ),
  2: (
    <>
      <Circle cx={7} cy={22} r={5} />
      <Circle cx={13} cy={18} r={5.5} />
      <Circle cx={17} cy={23} r={5} />
      <Circle cx={23} cy={17.5} r={5.5} />
      <Circle cx={27} cy={22.5} r={5} />
      <Circle cx={33} cy={19} r={5} />
    </>
  ),
  3: (
    <Path d="M8 14h3l2 6 1-6h10l1 5 2-5h5a6 6 0 0 1 0 12h-1l-1-4-1.5 4H21l-2-6-1 6H8a6 6 0 0 1 0-12z" />
  ),
  4: <Path d="M6 23c4-7 9-6 14-3s10 3 14-3" fill="none" strokeWidth={9} />,
  5: (
    <>
      <Ellipse cx={10} cy={17} rx={7} ry={4.5} />
      <Ellipse cx={29} cy={14.5} rx={7.5} ry={4.5} />
      <Ellipse cx={21} cy={27} rx={7.5} ry={4.5} />
    </>
  ),
  6: (
    <>
      <Path d="M10 28a4 4 0 0 1-1-7.5 4.5 4.5 0 0 1 5.5-5 5 5 0 0 1 9-.5 4.5 4.5 0 0 1 6.5 4.5 4.3 4.3 0 0 1-1 8.5 6 6 0 0 1-6.5.5 6 6 0 0 1-6.5 0 6 6 0 0 1-6-.5z" />
      <Circle cx={3} cy={27} r={1.6} />
      <Circle cx={36.5} cy={26} r={1.9} />
      <Circle cx={34} cy={16} r={1.3} />
    </>
  ),
  7: (
    <Path
      d="M4 13q4-4 8 0t8 0 8 0 8 0M4 20q4-4 8 0t8 0 8 0 8 0M4 27q4-4 8 0t8 0 8 0 8 0"
      fill="none"
      strokeWidth={2.6}
    />
  ),
};

interface StoolDrawingProps {
  stoolForm: number;
  size: number;
  color: ColorName;
}

export function StoolDrawing({ stoolForm, size, color }: StoolDrawingProps) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <G fill={colors[color]} stroke={colors[color]} strokeWidth={0} strokeLinecap="round">
        {SHAPES[stoolForm]}
      </G>
    </Svg>
  );
}
