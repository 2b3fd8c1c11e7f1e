import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Photo } from '@/components/photo/Photo';
import { FoodPlate } from '@/components/ui/FoodPlate';

interface MealImageProps {
  /** Without a photo, the ingredients' icons are drawn on a plate. */
  meal: {
    photoKey: string | null;
    localPhoto?: string | null;
    ingredients: readonly { icon: string | null }[];
  };
  size: 'thumbnail' | 'full';
  accessibilityLabel?: string;
  /** Must give the component a size. */
  style?: StyleProp<ViewStyle>;
}

export function MealImage({ meal, style, ...photoProps }: MealImageProps) {
  const { photoKey, localPhoto, ingredients } = meal;

  return (
    <View style={[styles.frame, style]}>
      {photoKey || localPhoto ? (
        <Photo
          {...photoProps}
          photoKey={photoKey}
          photoPath={localPhoto}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <FoodPlate icons={ingredients.map(({ icon }) => icon)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
