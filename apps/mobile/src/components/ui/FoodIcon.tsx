import { Image } from 'expo-image';

import { foodIconSources } from './foodIconSources';

const FALLBACK_ICON_NAME = 'plate';

type FoodIconProps = {
  /** An icon name from the ingredient catalog. An unknown or missing name shows a plate. */
  name: string | null | undefined;
  size: number;
};

export function FoodIcon({ name, size }: FoodIconProps) {
  const source = foodIconSources[name ?? FALLBACK_ICON_NAME] ?? foodIconSources[FALLBACK_ICON_NAME];

  return (
    <Image
      source={source}
      style={{ width: size, height: size }}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
    />
  );
}
