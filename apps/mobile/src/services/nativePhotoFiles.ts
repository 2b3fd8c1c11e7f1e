import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFileService } from './types';

const PHOTO_DIRECTORY_NAME = 'photos';

function getAccountDirectory(userId: string): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME, userId);
}

function getPhotoFile(photoPath: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoPath);
}

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const nativePhotoFiles: PhotoFileService = {
  async savePhoto(userId, sourceUri) {
    const photoPath = `${userId}/${randomUUID()}.jpg`;
    getAccountDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getPhotoFile(photoPath));
    return photoPath;
  },

  getPhotoUri: (photoPath) => getPhotoFile(photoPath).uri,

  async createUploadPart(photoPath) {
    const file = getPhotoFile(photoPath);
    if (!file.exists) {
      return null;
    }
    // React Native's FormData takes this object in place of a Blob and streams the file at `uri`.
    // It copies own properties only, so the `File` itself, whose `uri` is a getter, does not work.
    const part = { uri: file.uri, name: file.name, type: 'image/jpeg' };
    return part as typeof part & Blob;
  },

  deletePhoto: async (photoPath) => deleteIfExists(getPhotoFile(photoPath)),

  deleteAccountPhotos: async (userId) => deleteIfExists(getAccountDirectory(userId)),
};
