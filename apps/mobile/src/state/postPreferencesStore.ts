import type { Post } from '@/api/generated';

import { createAccountStore } from './accountStore';

export const usePostPreferencesStore = createAccountStore<{ visibility: Post['visibility'] }>(
  () => ({ visibility: 'public' }),
  { name: 'post-preferences', version: 1 },
);
