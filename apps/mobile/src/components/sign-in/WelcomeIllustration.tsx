import { View } from 'react-native';

import { EnterAnimation } from '@/components/ui/EnterAnimation';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Mascot } from '@/components/ui/Mascot';
import { createStyleHook, radius } from '@/theme';

const ASPECT_RATIO = 1.12;
const ICON_DELAY_STEP_MS = 60;

// Positions and sizes are fractions of the illustration's height.
const FOOD_ICONS = [
  { name: 'carrot', left: 0, top: 0.62, size: 0.17, rotate: '-6deg' },
  { name: 'kiwi', left: 0.03, top: 0.16, size: 0.18, rotate: '-10deg' },
  { name: 'broccoli', left: 0.27, top: 0, size: 0.14, rotate: '-8deg' },
  { name: 'blueberries', left: 0.87, top: 0.09, size: 0.17, rotate: '10deg' },
  { name: 'avocado', left: 0.94, top: 0.58, size: 0.18, rotate: '8deg' },
  { name: 'tomato', left: 0.73, top: 0.87, size: 0.13, rotate: '0deg' },
];

export function WelcomeIllustration({ height }: { height: number }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.illustration, { height, width: height * ASPECT_RATIO }]}>
      <EnterAnimation style={styles.circle}>
        <Mascot size={height * 0.61} />
      </EnterAnimation>
      {FOOD_ICONS.map(({ name, left, top, size, rotate }, index) => (
        <EnterAnimation
          key={name}
          delayMs={(index + 1) * ICON_DELAY_STEP_MS}
          style={[styles.icon, { left: left * height, top: top * height }]}
        >
          <View style={{ transform: [{ rotate }] }}>
            <FoodIcon name={name} size={size * height} />
          </View>
        </EnterAnimation>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    height: '83%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
  icon: { position: 'absolute' },
}));
