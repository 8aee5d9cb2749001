import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {TextInput, View} from 'react-native';
import type {
  CameraViewProps,
  Connectivity,
  Device,
  FileStore,
  KeyValueStorage,
} from '../../src/device/Device';
import {createKeychain} from './createKeychain';
import {createRecordingAdapters} from './createRecordingAdapters';
import {DEFAULT_STUB_STATE, type StubState, type StubStateStore} from './stubState';

export interface StubControls extends StubStateStore {
  setConnected(isConnected: boolean): void;
  pressNotification(notificationId: string): void;
  getStoredPaths(): string[];
}

export interface StubDevice extends Device {
  controls: StubControls;
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createMemoryFileStore(storedPaths: Set<string>): FileStore {
  const downloadUris = new Map<string, string>();
  let fileCount = 0;
  return {
    async storeFile({name, mimeType}) {
      const relativePath = `pages/${++fileCount}`;
      storedPaths.add(relativePath);
      return {relativePath, name, mimeType};
    },
    deleteFile: async ({relativePath}) => void storedPaths.delete(relativePath),
    getFileUri: async ({relativePath}) => `file:///documents/${relativePath}`,
    async appendToFormData(formData, fieldName, {relativePath}) {
      if (!storedPaths.has(relativePath)) throw new Error(`No file is stored at ${relativePath}`);
      formData.append(fieldName, relativePath);
    },
    async downloadFile({fileName}) {
      const uri = `file:///cache/${fileName}`;
      downloadUris.set(fileName, uri);
      return uri;
    },
    findDownloadedFile: async fileName => downloadUris.get(fileName) ?? null,
    clearDownloads: async () => downloadUris.clear(),
  };
}

function createConnectivity(initialValue: boolean): Connectivity & Pick<StubControls, 'setConnected'> {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createCameraView({getState}: StubStateStore): Device['camera']['View'] {
  let photoCount = 0;
  return function StubCameraView({ref, style, onError}: CameraViewProps) {
    const reportUnavailable = useEffectEvent(() => onError(new Error('isCameraAvailable is false')));
    useEffect(() => {
      if (!getState().isCameraAvailable) reportUnavailable();
    }, []);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const name = `photo-${++photoCount}.jpg`;
        return {uri: `file:///tmp/${name}`, name, mimeType: 'image/jpeg', byteCount: 1000};
      },
    }));
    return <View accessibilityLabel="Camera view" style={style} />;
  };
}

/** An in-memory Device for Jest. Mounting App again with the same instance simulates a restart. */
export function createStubDevice({
  isConnected = true,
  ...initialState
}: Partial<StubState> & {isConnected?: boolean} = {}): StubDevice {
  let state = {...DEFAULT_STUB_STATE, ...initialState};
  const store: StubStateStore = {
    getState: () => state,
    setState(changes) {
      state = {...state, ...changes};
    },
  };
  const {cameraPermission, pressNotification, ...recordingAdapters} = createRecordingAdapters(store);
  const {subscribe, setConnected} = createConnectivity(isConnected);
  const storedPaths = new Set<string>();

  return {
    ...recordingAdapters,
    camera: {...cameraPermission, View: createCameraView(store)},
    filePicker: {pickFiles: async () => state.pickedFiles},
    imageCompressor: {compressImage: async file => ({...file, mimeType: 'image/jpeg'})},
    fileStore: createMemoryFileStore(storedPaths),
    PdfView: ({style}) => <View accessibilityLabel="PDF view" style={style} />,
    connectivity: {subscribe},
    DatePicker: ({value, onSelect}) => (
      <TextInput accessibilityLabel="Date picker" value={value} onChangeText={onSelect} />
    ),
    keychain: createKeychain(createMemoryStorage()),
    storage: createMemoryStorage(),
    getLocaleSettings: () => ({
      languageTag: 'en-GB',
      regionCode: 'GB',
      currencyCode: 'GBP',
      timeZone: 'Europe/London',
    }),
    controls: {...store, setConnected, pressNotification, getStoredPaths: () => [...storedPaths]},
  };
}
