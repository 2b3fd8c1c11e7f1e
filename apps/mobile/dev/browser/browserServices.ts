import { showSuccessToast } from '@/components/ui/toasts';
import type { AppServices, SharingService, TokenStorage } from '@/services';

import { setDevFlag } from '../devFlags';
import { browserAppleSignIn } from './browserAppleSignIn';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserPhotoFiles } from './browserPhotoFiles';

const TOKEN_KEY = 'session-token';

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const sharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const downloadLink = document.createElement('a');
    downloadLink.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    downloadLink.download = fileName;
    downloadLink.click();
  },

  // A page cannot delete its downloads.
  deleteSharedFiles: async () => {},

  async shareLink(url) {
    await navigator.clipboard.writeText(url.replace('bellyleaf://', `${location.origin}/`));
    showSuccessToast('Link copied');
  },
};

/** Simulates a user who grants the permission in the system's settings. */
async function openSettings(): Promise<void> {
  await setDevFlag('dev-permission-denied', false);
  await setDevFlag('dev-notifications-denied', false);
  showSuccessToast('Permission granted (simulated)');
}

export const browserServices = {
  appleSignIn: browserAppleSignIn,
  tokenStorage,
  photoFiles: browserPhotoFiles,
  sharing,
  systemSettings: { openSettings },
  DateTimePicker: BrowserDateTimePicker,
} satisfies Partial<AppServices>;
