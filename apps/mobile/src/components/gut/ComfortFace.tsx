import { Image } from 'expo-image';

const FACE_SOURCES: Record<number, number> = {
  1: require('../../../assets/comfort-icons/very-bad.webp'),
  2: require('../../../assets/comfort-icons/bad.webp'),
  3: require('../../../assets/comfort-icons/okay.webp'),
  4: require('../../../assets/comfort-icons/good.webp'),
  5: require('../../../assets/comfort-icons/great.webp'),
};

export function ComfortFace({ comfort, size }: { comfort: number; size: number }) {
  return (
    <Image
      source={FACE_SOURCES[comfort]}
      style={{ width: size, height: size }}
      accessible={false}
      accessibilityLabel=""
    />
  );
}
