import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

const POST_LINK_PATTERN = /\/posts\/([\da-f-]{36})\/?(?:[?#]|$)/i;

// React Navigation's `linking` drops a link whose screen is not mounted. This store holds the link
// through sign-in and profile setup, between which the navigation container is remounted.
const usePendingLinkStore = create<{ postId: string | null }>(() => ({ postId: null }));

export function createPostLink(postId: string): string {
  return `bellyleaf://posts/${postId}`;
}

function storePostLink(url: string | null): void {
  const postId = url?.match(POST_LINK_PATTERN)?.[1];
  if (postId) {
    usePendingLinkStore.setState({ postId: postId.toLowerCase() });
  }
}

/** Receives the link that launched the app, and later ones until the returned function is called. */
export function subscribeToPostLinks(): () => void {
  void Linking.getInitialURL().then(storePostLink);
  const subscription = Linking.addEventListener('url', ({ url }) => storePostLink(url));
  return () => subscription.remove();
}

/** Opens each received link once. Call it in a screen that only a set-up account can reach. */
export function usePostLinkNavigation(): void {
  const navigation = useNavigation();
  const postId = usePendingLinkStore((state) => state.postId);

  useEffect(() => {
    if (postId) {
      usePendingLinkStore.setState({ postId: null });
      navigation.dispatch(StackActions.push('PostDetail', { postId }));
    }
  }, [navigation, postId]);
}
