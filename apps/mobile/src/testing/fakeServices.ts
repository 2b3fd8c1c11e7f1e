import type { AppServices, TokenStorage } from '@/services';

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** Returns services that succeed, and whose functions record their calls. */
export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  let photoCount = 0;
  return {
    billing: {
      getPlan: jest.fn(async () => ({ price: '$4.99' })),
      purchaseMonthly: jest.fn(async () => 'success' as const),
      restore: jest.fn(async () => 'success' as const),
      onChange: jest.fn(() => () => {}),
    },
    appleSignIn: null,
    tokenStorage: createFakeTokenStorage(),
    photoFiles: {
      savePhoto: jest.fn(async () => `photo-${++photoCount}.jpg`),
      getPhotoUri: (photoPath) => `file:///photos/${photoPath}`,
      createUploadPart: jest.fn(async () => new Blob(['jpeg'], { type: 'image/jpeg' })),
      deletePhoto: jest.fn(async () => {}),
      deleteAccountPhotos: jest.fn(async () => {}),
    },
    photoPicker: {
      requestPermission: jest.fn(async () => true),
      pickPhoto: jest.fn(async () => ({ uri: 'file:///cache/picked.jpg', capturedAt: null })),
      getPendingPhoto: jest.fn(async () => null),
    },
    push: {
      hasPermission: jest.fn(async () => true),
      register: jest.fn(async () => true),
      onReceive: jest.fn(() => () => {}),
      setPrefs: jest.fn(async () => {}),
    },
    sharing: {
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
      shareLink: jest.fn(async () => {}),
    },
    systemSettings: { openSettings: jest.fn(async () => {}) },
    DateTimePicker: jest.fn(() => null),
    ...overrides,
  };
}
