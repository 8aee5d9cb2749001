import type {Connectivity, Device, KeyValueStorage, LocaleSettings} from '../../../src/device/Device';
import {createKeychain} from '../createKeychain';
import {createRecordingAdapters} from '../createRecordingAdapters';
import {KEYCHAIN_KEY_PREFIX} from '../stubState';
import {CameraView} from './CameraView';
import {filePicker, fileStore, imageCompressor} from './files';
import {stubStateStore} from './stubStateStore';
import {DatePicker, PdfView} from './views';

declare global {
  interface Window {
    /** Called by the preview frame and by Playwright. */
    pressNotification(notificationId: string): void;
  }
}

// Browsers expose no currency setting.
const CURRENCY_CODES_BY_REGION: Record<string, string> = {AU: 'AUD', CA: 'CAD', GB: 'GBP', US: 'USD'};

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
  };
}

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, {signal: controller.signal});
    window.addEventListener('offline', notifyListener, {signal: controller.signal});
    notifyListener();
    return () => controller.abort();
  },
};

function getLocaleSettings(): LocaleSettings {
  const {locale, timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const regionCode = new Intl.Locale(locale).maximize().region ?? 'GB';
  const currencyCode = CURRENCY_CODES_BY_REGION[regionCode] ?? 'EUR';
  return {languageTag: locale, regionCode, currencyCode, timeZone};
}

/** The preview's Device. Its state is in localStorage and IndexedDB, so a reload simulates a restart. */
export function createBrowserDevice(): Device {
  const {cameraPermission, pressNotification, ...recordingAdapters} = createRecordingAdapters(stubStateStore);
  window.pressNotification = pressNotification;
  return {
    ...recordingAdapters,
    camera: {...cameraPermission, View: CameraView},
    filePicker,
    imageCompressor,
    fileStore,
    PdfView,
    connectivity,
    DatePicker,
    keychain: createKeychain(createLocalStorage(KEYCHAIN_KEY_PREFIX)),
    storage: createLocalStorage('storage:'),
    getLocaleSettings,
  };
}
