import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePostSubscriptionStore } from '@/state/postSubscriptionStore';

/** Keeps the comments of the post current while the calling screen has the focus. */
export function usePostEvents(postId: string): void {
  useFocusEffect(
    useCallback(() => {
      usePostSubscriptionStore.setState({ postId });
      return () => {
        // The next screen can subscribe before this cleanup runs.
        if (usePostSubscriptionStore.getState().postId === postId) {
          usePostSubscriptionStore.setState({ postId: null });
        }
      };
    }, [postId]),
  );
}
