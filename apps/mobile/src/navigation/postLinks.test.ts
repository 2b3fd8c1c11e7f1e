import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderHookWithProviders } from '@/testing';

import { createPostLink, subscribeToPostLinks, usePostLinkNavigation } from './postLinks';

const postId = '6f1f0c1e-8f5b-4a57-9d0e-2b7c6f3a9e11';

async function launchApp(url: string | null): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  await act(async () => subscribeToPostLinks());
}

test('a link received before sign-in opens the post after sign-in', async () => {
  await launchApp(createPostLink(postId));

  const { getCurrentRoute } = await renderHookWithProviders(usePostLinkNavigation);

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId } });
});

test('a link received while signed in opens the post', async () => {
  await launchApp(null);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  const { getCurrentRoute } = await renderHookWithProviders(usePostLinkNavigation);

  await act(async () => emitUrl({ url: createPostLink(postId) }));

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId } });
});

test('a link does not open again at the next sign-in', async () => {
  await launchApp(createPostLink(postId));
  const firstSession = await renderHookWithProviders(usePostLinkNavigation);
  await firstSession.unmountAsync();

  const { getCurrentRoute } = await renderHookWithProviders(usePostLinkNavigation);

  expect(getCurrentRoute()?.name).toBe('Test');
});

test('a link without a post identifier is ignored', async () => {
  await launchApp('bellyleaf://posts/');

  const { getCurrentRoute } = await renderHookWithProviders(usePostLinkNavigation);

  expect(getCurrentRoute()?.name).toBe('Test');
});
