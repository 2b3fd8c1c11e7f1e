import type { Page } from '@playwright/test';

import type { Meal, MealInput, Post, PostInput } from '../../src/api/generated';
import type { Account } from './accounts';
import { createMeal } from './journal';
import { getButton } from './locators';

type PostOptions = Partial<MealInput & Omit<PostInput, 'mealId'>>;

export async function createPost(account: Account, options: PostOptions = {}): Promise<Post> {
  const { caption = '', visibility = 'public', ...mealOverrides } = options;
  const meal = await createMeal(account, mealOverrides);
  return account.api.post('/posts', { mealId: meal.id, caption, visibility });
}

export async function createAiMeal(account: Account, dishName: string): Promise<Meal> {
  const photoKey = await account.api.uploadPhoto();
  const { analysisId } = await account.api.post<{ analysisId: string }>('/meals/analyze', {
    photoKey,
  });
  return createMeal(account, { dishName, photoKey, analysisId });
}

export async function createComment(account: Account, post: Post, body: string): Promise<void> {
  await account.api.post(`/posts/${post.id}/comments`, { body });
}

/** Opens Compose from the detail screen of one of today's meals. */
export async function openCompose(page: Page, dishName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('button', { name: dishName }).click();
  await getButton(page, 'Post').click();
  await page.getByRole('heading', { name: 'New post' }).waitFor();
}
