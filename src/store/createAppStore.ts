import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import type {KeyValueStorage} from '../device/Device';
import {authSlice, authStateSchema} from '../features/auth/authSlice';
import {draftsCodec, draftsSlice, storedDraftSchema} from '../features/drafts/draftsSlice';
import {notificationsSlice, notificationsStateSchema} from '../features/notifications/notificationsSlice';
import {preferencesSchema, preferencesSlice} from '../features/preferences/preferencesSlice';
import {api} from '../services/api';
import type {ThunkExtra} from '../services/baseApi';
import {syncSlice} from '../sync/syncSlice';
import {API_CACHE_VERSION, apiCacheReducer, createApiCacheCodec, storedEntrySchema} from './apiCache';
import {createPersistConfig, createSingleRecordCodec} from './createPersistConfig';
import {getUserKeyPrefix, PREFERENCES_KEY_PREFIX} from './storageKeys';

function createRootReducer(storage: KeyValueStorage, userId: string) {
  const preferencesConfig = createPersistConfig(
    {storage, keyPrefix: PREFERENCES_KEY_PREFIX, version: 1, schema: preferencesSchema},
    createSingleRecordCodec(),
  );
  const authConfig = createPersistConfig(
    {storage, keyPrefix: getUserKeyPrefix(userId, 'auth'), version: 1, schema: authStateSchema},
    createSingleRecordCodec(),
  );
  const draftsConfig = createPersistConfig(
    {storage, keyPrefix: getUserKeyPrefix(userId, 'drafts'), version: 1, schema: storedDraftSchema},
    draftsCodec,
  );
  const notificationsConfig = createPersistConfig(
    {
      storage,
      keyPrefix: getUserKeyPrefix(userId, 'notifications'),
      version: 1,
      schema: notificationsStateSchema,
      isDisposable: true,
    },
    createSingleRecordCodec(),
  );
  const cacheConfig = createPersistConfig(
    {
      storage,
      keyPrefix: getUserKeyPrefix(userId, 'cache'),
      version: API_CACHE_VERSION,
      schema: storedEntrySchema,
      isDisposable: true,
    },
    createApiCacheCodec(),
  );

  return combineReducers({
    preferences: persistReducer(preferencesConfig, preferencesSlice.reducer),
    auth: persistReducer(authConfig, authSlice.reducer),
    drafts: persistReducer(draftsConfig, draftsSlice.reducer),
    notifications: persistReducer(notificationsConfig, notificationsSlice.reducer),
    api: persistReducer({...cacheConfig, whitelist: ['queries']}, apiCacheReducer),
    // The write queue persists itself, because a write must be in storage before it is sent.
    sync: syncSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

/** A store holds one user's data. Another sign-in gets another store. */
export function createAppStore(
  storage: KeyValueStorage,
  userId: string,
  extraArgument: ThunkExtra,
): AppStore {
  return configureStore({
    reducer: createRootReducer(storage, userId),
    middleware: getDefaultMiddleware =>
      // The two development checks walk the whole cache on each action.
      getDefaultMiddleware({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false}).concat(
        api.middleware,
      ),
  });
}
