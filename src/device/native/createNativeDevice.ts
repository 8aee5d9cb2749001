import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../Device';
import {camera} from './camera';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {imageCompressor} from './imageCompressor';
import {createKeychain} from './keychain';
import {links} from './links';
import {getLocaleSettings} from './locale';
import {createNotifications} from './notifications';
import {PdfView} from './PdfView';
import {shareSheet} from './shareSheet';

/** Call once, before the first render: it registers the notification event handlers. */
export function createNativeDevice(): Device {
  const storage = createAsyncStorage('pricelark');
  // Read once: every component that formats a value asks, and each read is four synchronous native calls.
  const localeSettings = getLocaleSettings();
  return {
    camera,
    filePicker,
    imageCompressor,
    fileStore,
    PdfView,
    shareSheet,
    clipboard,
    notifications: createNotifications(storage),
    connectivity: createConnectivity(),
    DatePicker,
    keychain: createKeychain(storage),
    storage,
    links,
    getLocaleSettings: () => localeSettings,
  };
}
