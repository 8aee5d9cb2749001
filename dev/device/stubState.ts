import type {Notifications, PermissionStatus, TemporaryFile} from '../../src/device/Device';

export type StubNotification = Parameters<Notifications['showNotification']>[0];
export type SharedItem = {text: string} | {uri: string; name: string; mimeType: string};

/** The inputs that tests set on the stub adapters, and the outputs that the adapters record. */
export interface StubState {
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The result of a permission request while the status is 'undetermined'. */
  permissionResponse: PermissionStatus;
  /** When false, the camera view calls onError. */
  isCameraAvailable: boolean;
  isWhatsAppInstalled: boolean;
  /** When true, the share sheet resolves with false and records nothing. */
  isShareDismissed: boolean;
  /** Browser only: replaces the sample photos in the camera view. */
  cameraPhotoUrl: string | null;
  /** Jest only: the result of pickFiles. */
  pickedFiles: TemporaryFile[];

  /** Opening the app's settings is recorded as APP_SETTINGS_URL. */
  openedUrls: string[];
  sharedItems: SharedItem[];
  clipboardText: string | null;
  notifications: StubNotification[];
}

export interface StubStateStore {
  getState(): StubState;
  setState(changes: Partial<StubState>): void;
}

export const APP_SETTINGS_URL = 'app-settings:';
export const STUB_STATE_STORAGE_KEY = 'stubDevice:state';
export const KEYCHAIN_KEY_PREFIX = 'keychain:';

export const DEFAULT_STUB_STATE: StubState = {
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionResponse: 'granted',
  isCameraAvailable: true,
  isWhatsAppInstalled: true,
  isShareDismissed: false,
  cameraPhotoUrl: null,
  pickedFiles: [],
  openedUrls: [],
  sharedItems: [],
  clipboardText: null,
  notifications: [],
};
