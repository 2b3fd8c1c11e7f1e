import { useState } from 'react';
import { type LayoutChangeEvent, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook, radius } from '@/theme';

import { FoodIcon } from './FoodIcon';

const MAX_ICON_COUNT = 4;
const PLATE_SIZE_RATIO = 0.8;

/** Returns the size and position of an icon, evenly spaced on a ring inside the plate. */
function getIconFrame(index: number, iconCount: number, plateSize: number) {
  const size = plateSize * (iconCount === 1 ? 0.6 : 0.52 - 0.04 * iconCount);
  const ringRadius = iconCount === 1 ? 0 : plateSize * (0.15 + 0.02 * iconCount);
  const angle = 2 * Math.PI * (index / iconCount - (iconCount === 3 ? 1 / 4 : 3 / 8));
  const center = (plateSize - size) / 2;

  return {
    size,
    left: center + ringRadius * Math.cos(angle),
    top: center + ringRadius * Math.sin(angle),
  };
}

interface FoodPlateProps {
  /** Food icon names; the first four distinct names are drawn. */
  icons: readonly (string | null | undefined)[];
  /** Must give the component a size. */
  style?: StyleProp<ViewStyle>;
}

/** The image of a meal that has no photo. */
export function FoodPlate({ icons, style }: FoodPlateProps) {
  const styles = useStyles();
  const [plateSize, setPlateSize] = useState(0);
  const distinctNames = [...new Set(icons.filter((name) => typeof name === 'string'))];
  const iconNames = distinctNames.length > 0 ? distinctNames.slice(0, MAX_ICON_COUNT) : ['bowl'];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setPlateSize(Math.min(layout.width, layout.height) * PLATE_SIZE_RATIO);
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.background, style]}>
      <View style={[styles.plate, { width: plateSize, height: plateSize }]}>
        {iconNames.map((name, index) => {
          const { size, left, top } = getIconFrame(index, iconNames.length, plateSize);
          return (
            <View key={name} style={[styles.icon, { left, top }]}>
              <FoodIcon name={name} size={size} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  background: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  plate: { borderRadius: radius.round, backgroundColor: colors.surface, ...shadows.card },
  icon: { position: 'absolute' },
}));
