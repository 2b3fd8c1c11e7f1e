import { StyleSheet } from 'react-native';

import { MealImage } from '@/components/meal/MealImage';
import { radius } from '@/theme';
import type { PostContent } from '@/utils/posts';

interface PostImageProps {
  post: PostContent;
  size: 'thumbnail' | 'full';
  localPhoto?: string | null;
}

export function PostImage({ post, size, localPhoto }: PostImageProps) {
  return <MealImage meal={{ ...post, localPhoto }} size={size} style={postImageStyles[size]} />;
}

export const postImageStyles = StyleSheet.create({
  full: { aspectRatio: 4 / 3, borderRadius: radius.photo },
  thumbnail: { aspectRatio: 6 / 5, borderRadius: radius.card },
});
