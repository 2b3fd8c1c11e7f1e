import type { Post } from '@/api/generated';

/** The fields that a post and its preview have in common. */
export type PostContent = Pick<Post, 'photoKey' | 'dishName' | 'caption' | 'ingredients'>;

/** Unlike a meal's title, this never falls back to the meal type, which is private. */
export function getPostTitle({ dishName }: Pick<Post, 'dishName'>): string {
  return dishName || 'Shared meal';
}
