import {AppState} from 'react-native';
import {persistStore, type Persistor} from 'redux-persist';
import type {Device} from '../device/Device';
import {revokeBusinessAccess, watchMemberships} from '../features/auth/membership';
import type {Session} from '../features/auth/Session';
import {createRequestSender, type SendRequest} from '../services/httpClient';
import {buildRequest} from '../services/operations';
import {createAppStore, type AppStore} from '../store/createAppStore';
import {createWriteQueue} from '../sync/createWriteQueue';
import {createWriteSender} from '../sync/sendWrite';
import {cacheInvalidated, connectivityChanged, queueChanged} from '../sync/syncSlice';
import type {WriteQueue} from '../sync/WriteQueue';
import {ConnectivityMonitor} from './ConnectivityMonitor';

/** The user id while nobody is signed in. Requests made with it are cancelled. */
const ANONYMOUS_USER_ID = 'anonymous';

/** Everything that belongs to one sign-in. A change of user stops it and starts another. */
export interface Runtime {
  session: Session;
  userId: string;
  isSignedIn: boolean;
  store: AppStore;
  writeQueue: WriteQueue;
  sendRequest: SendRequest;
  /** Resolves when nothing more will be written to the cache or the drafts. */
  stop(): Promise<void>;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

export async function startRuntime(device: Device, session: Session): Promise<Runtime> {
  const sessionState = session.getState();
  const isSignedIn = sessionState.status === 'signedIn';
  const userId = isSignedIn ? sessionState.userId : ANONYMOUS_USER_ID;

  const connectivityMonitor = new ConnectivityMonitor({
    onChange(isConnected) {
      store.dispatch(connectivityChanged(isConnected));
      writeQueue.setOnline(isConnected);
    },
    sendProbe: () => sendRequest(buildRequest('getAccount', undefined)),
  });
  const sendAsUser = createRequestSender(session, userId);
  const sendRequest: SendRequest = async request => {
    const result = await connectivityMonitor.observeRequest(() => sendAsUser(request));
    const businessId = request.headers?.businessId;
    if (result.error?.code === 'business_not_found' && businessId)
      store.dispatch(revokeBusinessAccess(businessId));
    return result;
  };

  const {storage, fileStore} = device;
  const store: AppStore = createAppStore(storage, userId, {sendRequest});
  const writeQueue = createWriteQueue({
    userId,
    storage,
    fileStore,
    sendWrite: createWriteSender(sendRequest, fileStore),
  });
  const unsubscribeFromQueue = writeQueue.subscribe(event => store.dispatch(queueChanged(event)));
  const [persistor] = await Promise.all([rehydrateStore(store), writeQueue.load()]);

  const unsubscribeFromMemberships = watchMemberships(store, device);
  const unsubscribeFromConnectivity = device.connectivity.subscribe(isConnected =>
    connectivityMonitor.recordReport(isConnected),
  );
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') persistor.flush();
    if (appState !== 'active') return;
    store.dispatch(cacheInvalidated());
    writeQueue.sendNow();
  });

  async function stop(): Promise<void> {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    connectivityMonitor.stop();
    unsubscribeFromMemberships();
    unsubscribeFromQueue();
    persistor.pause();
    await Promise.all([persistor.flush(), writeQueue.stop()]);
  }

  return {session, userId, isSignedIn, store, writeQueue, sendRequest, stop};
}
