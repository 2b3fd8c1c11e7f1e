import type { PhotoFileService } from '@/services';

const CACHE_NAME = 'photos';

// Cache Storage keeps the photos across reloads. This index exists because getPhotoUri is synchronous.
const photosByPath = new Map<string, { blob: Blob; uri: string }>();

function indexPhoto(photoPath: string, blob: Blob): void {
  photosByPath.set(photoPath, { blob, uri: URL.createObjectURL(blob) });
}

export async function loadStoredPhotos(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      indexPhoto(new URL(request.url).pathname.slice(1), await response.blob());
    }
  }
}

async function deletePhoto(photoPath: string): Promise<void> {
  photosByPath.delete(photoPath);
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(`/${photoPath}`);
}

export const browserPhotoFiles: PhotoFileService = {
  async savePhoto(userId, sourceUri) {
    const photoPath = `${userId}/${crypto.randomUUID()}.jpg`;
    const blob = await (await fetch(sourceUri)).blob();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${photoPath}`, new Response(blob));
    indexPhoto(photoPath, blob);
    return photoPath;
  },

  getPhotoUri: (photoPath) => photosByPath.get(photoPath)?.uri ?? '',

  createUploadPart: async (photoPath) => photosByPath.get(photoPath)?.blob ?? null,

  deletePhoto,

  async deleteAccountPhotos(userId) {
    const photoPaths = [...photosByPath.keys()].filter((path) => path.startsWith(`${userId}/`));
    await Promise.all(photoPaths.map(deletePhoto));
  },
};
