import {z} from 'zod';
import type {KeyValueStorage} from '../device/Device';
import {logError} from '../utils/logError';

/** Android cannot read back a stored value of about 2 MB. */
export const MAX_VALUE_BYTES = 1_000_000;

const envelopeSchema = z.object({version: z.number(), value: z.unknown()});

/** An upper bound: a UTF-16 code unit outside ASCII takes at most 3 bytes in UTF-8. */
export function estimateUtf8Bytes(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

export interface RecordStorageOptions<Value> {
  storage: KeyValueStorage;
  keyPrefix: string;
  version: number;
  schema: z.ZodType<Value>;
  /** True for records that can be fetched again. Other invalid records stay in storage, for recovery. */
  isDisposable?: boolean;
}

/** Stores each record under its own key, so that size limits and corruption affect one record only. */
export class RecordStorage<Value> {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: RecordStorageOptions<Value>) {}

  /** Skips records that are invalid or of another version. */
  async loadRecords(): Promise<Record<string, Value>> {
    const {storage, keyPrefix} = this.options;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
    const records: Record<string, Value> = {};
    await Promise.all(
      keys.map(async key => {
        const text = await storage.getItem(key);
        try {
          if (text !== null) records[key.slice(keyPrefix.length)] = this.parseRecord(text);
        } catch (error) {
          logError(`Stored value "${key}" is invalid`, error);
          if (this.options.isDisposable) await storage.removeItem(key);
        }
      }),
    );
    return records;
  }

  saveRecord(id: string, value: Value): Promise<void> {
    const {storage, keyPrefix, version} = this.options;
    return this.runInOrder(() => {
      const text = JSON.stringify({version, value});
      const byteCount = estimateUtf8Bytes(text);
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(`byteCount ${byteCount} of "${id}" exceeds MAX_VALUE_BYTES ${MAX_VALUE_BYTES}`);
      }
      return storage.setItem(keyPrefix + id, text);
    });
  }

  deleteRecord(id: string): Promise<void> {
    return this.runInOrder(() => this.options.storage.removeItem(this.options.keyPrefix + id));
  }

  private parseRecord(text: string): Value {
    const {version, value} = envelopeSchema.parse(JSON.parse(text));
    if (version !== this.options.version) {
      throw new Error(`version ${version} differs from the current version ${this.options.version}`);
    }
    return this.options.schema.parse(value);
  }

  /** The caller of each operation receives its failure; later operations still run. */
  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

export async function deleteKeysWithPrefix(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
