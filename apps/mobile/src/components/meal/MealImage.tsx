import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Photo } from '@/components/photo/Photo';
import { FoodPlate } from '@/components/ui/FoodPlate';

interface MealImageProps {
  photoKey: string | null;
  localPhoto?: string | null;
  /** The ingredients' food icons, drawn on a plate when there is no photo. */
  icons: readonly (string | null)[];
  size: 'thumbnail' | 'full';
  accessibilityLabel?: string;
  /** Must give the component a size. */
  style?: StyleProp<ViewStyle>;
}

export function MealImage({ localPhoto, icons, style, ...photoProps }: MealImageProps) {
  return (
    <View style={[styles.frame, style]}>
      {photoProps.photoKey || localPhoto ? (
        <Photo {...photoProps} photoPath={localPhoto} style={StyleSheet.absoluteFill} />
      ) : (
        <FoodPlate icons={icons} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
