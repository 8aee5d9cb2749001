import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** A file in temporary storage: a photo that was just taken, or a copy of a picked file. */
export interface TemporaryFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

/** A file in the documents directory. The path is relative because iOS moves that directory on updates. */
export interface StoredFile {
  relativePath: string;
  name: string;
  mimeType: string;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
export type Unsubscribe = () => void;

export interface CameraHandle {
  /** Resolves with an upright JPEG that is compressed for upload. */
  takePhoto(): Promise<TemporaryFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called when the device has no usable camera, or the capture session fails. */
  onError(error: Error): void;
}

export interface Camera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  View: ComponentType<CameraViewProps>;
}

export interface FilePicker {
  /** Picks images and PDFs. Resolves with an empty array when the user cancels. */
  pickFiles(): Promise<TemporaryFile[]>;
}

export interface ImageCompressor {
  /** Resolves with an upright JPEG that is compressed for upload. Rejects when the image cannot be decoded. */
  compressImage(file: TemporaryFile): Promise<TemporaryFile>;
}

export interface FileStore {
  storeFile(file: TemporaryFile): Promise<StoredFile>;
  /** Succeeds when the file does not exist. */
  deleteFile(file: StoredFile): Promise<void>;
  /** Resolves with a URI for `Image` or `PdfView`. */
  getFileUri(file: StoredFile): Promise<string>;
  appendToFormData(formData: FormData, fieldName: string, file: StoredFile): Promise<void>;
  /** Downloads to the cache directory and resolves with the local URI. Rejects on a status other than 2xx. */
  downloadFile(request: {url: string; headers: Record<string, string>; fileName: string}): Promise<string>;
  /** Resolves with the local URI of an earlier download, or null. */
  findDownloadedFile(fileName: string): Promise<string | null>;
  clearDownloads(): Promise<void>;
}

export interface PdfViewProps {
  /** A local URI. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  onError(error: Error): void;
}

/** Each method resolves with false when the user dismisses the share sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<boolean>;
  shareFile(file: {uri: string; name: string; mimeType: string}): Promise<boolean>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export type NotificationData = Record<string, string>;

export interface Notifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: {
    id: string;
    title: string;
    body: string;
    data: NotificationData;
  }): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls the listener with the current state, and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Dates are YYYY-MM-DD strings. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  colorScheme: 'light' | 'dark';
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface Keychain {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Links {
  isWhatsAppInstalled(): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface LocaleSettings {
  /** BCP 47, such as en-GB. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
  /** ISO 4217. */
  currencyCode: string | null;
  /** IANA name. */
  timeZone: string;
}

/** Every capability that needs native code. The entry point passes an implementation to `App`. */
export interface Device {
  camera: Camera;
  filePicker: FilePicker;
  imageCompressor: ImageCompressor;
  fileStore: FileStore;
  PdfView: ComponentType<PdfViewProps>;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  notifications: Notifications;
  connectivity: Connectivity;
  /** Mounted while a date is being chosen: a system dialog on Android, an inline calendar on iOS. */
  DatePicker: ComponentType<DatePickerProps>;
  keychain: Keychain;
  storage: KeyValueStorage;
  links: Links;
  getLocaleSettings(): LocaleSettings;
}
