import type { ComponentType } from 'react';

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/**
 * Stores photos until they are uploaded. A `photoPath` is relative and may be persisted. A URI may
 * not, because iOS moves the app's container during an update.
 */
export interface PhotoFileService {
  /** Moves the temporary file at `sourceUri` to permanent storage and returns its `photoPath`. */
  savePhoto: (userId: string, sourceUri: string) => Promise<string>;
  getPhotoUri: (photoPath: string) => string;
  /** Returns the value for a `FormData` field, or null when the file does not exist. */
  createUploadPart: (photoPath: string) => Promise<Blob | null>;
  deletePhoto: (photoPath: string) => Promise<void>;
  deleteAccountPhotos: (userId: string) => Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** A resized JPEG in the cache directory. */
export interface TemporaryPhoto {
  uri: string;
  /** ISO 8601 instant from the EXIF data of the original. */
  capturedAt: string | null;
}

export interface PhotoPickerService {
  requestPermission: (source: PhotoSource) => Promise<boolean>;
  /** Returns null when the user cancels. */
  pickPhoto: (source: PhotoSource) => Promise<TemporaryPhoto | null>;
  /** Returns, once, a photo that was picked after Android had destroyed the app's activity. */
  getPendingPhoto: () => Promise<TemporaryPhoto | null>;
}

export interface SharingService {
  shareFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
  /** Deletes the temporary files that `shareFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
  shareLink: (url: string) => Promise<void>;
}

interface SystemSettingsService {
  openSettings: () => Promise<void>;
}

export interface DateTimePickerProps {
  title: string;
  initialValue: Date;
  maximumDate: Date;
  /** Called once, with null when the user cancels. */
  onClose: (value: Date | null) => void;
}

export interface AppServices {
  tokenStorage: TokenStorage;
  photoFiles: PhotoFileService;
  photoPicker: PhotoPickerService;
  sharing: SharingService;
  systemSettings: SystemSettingsService;
  /** Opens when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
