import { create } from 'zustand';

/** The post whose comments the socket subscribes to. */
export const usePostSubscriptionStore = create<{ postId: string | null }>(() => ({ postId: null }));
