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
  /** Resolves when the share sheet closes, also by cancellation. Its temporary file is deleted. */
  shareFile: (file: { fileName: string; mimeType: string; content: string }) => Promise<void>;
  /** Deletes the temporary files that `shareFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
  shareLink: (url: string) => Promise<void>;
}

export interface PushPrefs {
  /** The local time of the daily reminder as HH:mm, or null for no reminder. */
  reminderTime: string | null;
}

/** The daily reminder is the only system notification. */
export interface PushService {
  hasPermission: () => Promise<boolean>;
  /** Asks for permission if the system still allows it. Resolves to whether it is granted. */
  register: () => Promise<boolean>;
  /** Calls `handler` for each tap, also the one that launched the app. Returns the unsubscriber. */
  onReceive: (handler: () => void) => () => void;
  /** Replaces the scheduled reminder. */
  setPrefs: (prefs: PushPrefs) => Promise<void>;
}

/** `pending` awaits the store's approval. `unconfirmed` is paid, but the server has not granted it. */
export type BillingResult =
  'success' | 'cancelled' | 'pending' | 'unconfirmed' | 'nothingToRestore';

/** Acts for the signed-in user. `success` means that the server has granted Premium. */
export interface BillingService {
  /** Resolves to the monthly plan with its localized price, or to null if the store is unavailable. */
  getPlan: () => Promise<{ price: string } | null>;
  purchaseMonthly: () => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
  /**
   * Sends unfinished purchases to the server, now and whenever the store reports one, and calls
   * `listener` after each delivery. Returns the unsubscriber.
   */
  onChange: (listener: () => void) => () => void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Empty unless this is the first time that the user authorizes the app. */
  fullName: string;
}

export interface AppleSignInService {
  Button: ComponentType<{ onPress: () => void }>;
  /** `nonceHash` becomes the token's `nonce` claim. Returns null when the user cancels. */
  requestCredential: (nonceHash: string) => Promise<AppleCredential | null>;
}

interface SystemSettingsService {
  openSettings: () => Promise<void>;
}

export interface DateTimePickerProps {
  title: string;
  /** Defaults to `datetime`. */
  mode?: 'datetime' | 'time';
  initialValue: Date;
  maximumDate?: Date;
  /** Called once, with null when the user cancels. */
  onClose: (value: Date | null) => void;
}

export interface AppServices {
  /** Null on Android. */
  appleSignIn: AppleSignInService | null;
  billing: BillingService;
  tokenStorage: TokenStorage;
  photoFiles: PhotoFileService;
  photoPicker: PhotoPickerService;
  push: PushService;
  sharing: SharingService;
  systemSettings: SystemSettingsService;
  /** Opens when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
