import { useMutation } from '@tanstack/react-query';

import { type PhotoFileService, useServices } from '@/services';

import { useCurrentUser } from './account';
import type { RequestOptions } from './client';
import { ApiError } from './errors';
import { uploadPhoto } from './generated';

/** Uploads the file at `photoPath` and returns its `photoKey`. The file stays on the phone. */
export async function uploadLocalPhoto(
  photoFiles: PhotoFileService,
  photoPath: string,
  options: RequestOptions & { userId: string },
): Promise<string> {
  const file = await photoFiles.createUploadPart(photoPath);
  if (!file) {
    throw new ApiError({ code: 'photo_file_missing', message: `No file at ${photoPath}` });
  }
  const { photoKey } = await uploadPhoto({ file }, options);
  return photoKey;
}

export function useUploadPhoto() {
  const { photoFiles } = useServices();
  const userId = useCurrentUser().id;
  return useMutation({
    mutationFn: (photoPath: string) => uploadLocalPhoto(photoFiles, photoPath, { userId }),
  });
}
