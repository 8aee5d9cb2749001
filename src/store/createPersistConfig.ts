import type {PersistConfig, PersistedState} from 'redux-persist';
import {logError} from '../utils/logError';
import {RecordStorage, type RecordStorageOptions} from './RecordStorage';

export interface SliceCodec<State, Value> {
  /** A value that is identical (===) to the one last saved is not written again. */
  toRecords(state: State): Record<string, Value>;
  fromRecords(records: Record<string, Value>): Partial<State>;
}

/** A redux-persist config whose storage engine keeps the slice as versioned, validated records. */
export function createPersistConfig<State, Value>(
  options: RecordStorageOptions<Value>,
  codec: SliceCodec<State, Value>,
): PersistConfig<State> {
  const key = options.keyPrefix;
  const recordStorage = new RecordStorage(options);
  const savedRecords = new Map<string, Value>();

  async function getStoredState(): Promise<PersistedState> {
    const records = await recordStorage.loadRecords();
    Object.entries(records).forEach(([id, value]) => savedRecords.set(id, value));
    return {...codec.fromRecords(records), _persist: {version: options.version, rehydrated: false}};
  }

  async function saveRecord(id: string, value: Value): Promise<void> {
    savedRecords.set(id, value);
    try {
      await recordStorage.saveRecord(id, value);
    } catch (error) {
      savedRecords.delete(id);
      throw error;
    }
  }

  function deleteRecord(id: string): Promise<void> {
    savedRecords.delete(id);
    return recordStorage.deleteRecord(id);
  }

  async function saveRecords(records: Record<string, Value>): Promise<void> {
    const removedIds = [...savedRecords.keys()].filter(id => !(id in records));
    const changedEntries = Object.entries(records).filter(([id, value]) => savedRecords.get(id) !== value);
    await Promise.all([
      ...removedIds.map(deleteRecord),
      ...changedEntries.map(([id, value]) => saveRecord(id, value)),
    ]);
  }

  return {
    key,
    version: options.version,
    getStoredState,
    serialize: false,
    // 0 disables the rehydration timeout, after which the slice would start empty.
    timeout: 0,
    writeFailHandler: error => logError(`Persisting slice "${key}" failed`, error),
    storage: {
      getItem: getStoredState,
      setItem: (_key: string, state: State) => saveRecords(codec.toRecords(state)),
      removeItem: () => saveRecords({}),
    },
  };
}

/** For a slice that is small enough to be one record. */
export function createSingleRecordCodec<State>(): SliceCodec<State, State> {
  // redux-persist mutates and passes the same object each time, so the record must be a copy.
  return {toRecords: state => ({state: {...state}}), fromRecords: records => records.state ?? {}};
}
