import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Photo } from '@/components/photo/Photo';
import { FoodPlate } from '@/components/ui/FoodPlate';

interface MealImageProps {
  /** Without a photo, or when it fails to load, the ingredients' icons are drawn on a plate. */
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
  const photoId = localPhoto ?? photoKey;
  // Not a boolean, because a list recycles this component for other meals.
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {photoId !== null && (
        <Photo
          {...photoProps}
          photoKey={photoKey}
          photoPath={localPhoto}
          onLoad={() => setFailedPhotoId(null)}
          onError={() => setFailedPhotoId(photoId)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(photoId === null || photoId === failedPhotoId) && (
        <FoodPlate icons={ingredients.map(({ icon }) => icon)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
