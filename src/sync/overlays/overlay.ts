import type {OrderGuide, Product, Supplier} from '../../services/generatedApi';
import type {Write} from '../writeTypes';

/** `syncState` is set while the record shows a write that the server has not accepted. */
export type Overlaid<Value> = Value & {syncState?: 'pending' | 'rejected'};

/** What a write refers to by id only, and a screen shows by name. */
export interface OverlayContext {
  currency: string;
  suppliers: Supplier[];
  products: Product[];
  /** By supplier id: the cached order guides that price queued orders. */
  orderGuides?: Record<string, OrderGuide | undefined>;
}

/** How one type of record reflects writes. */
export interface Overlay<Value extends {id: string}> {
  /** The records that `write` creates. */
  create(write: Write): Value[];
  /** Returns `record` itself when `write` does not concern it, and null when `write` deletes it. */
  update<Extended extends Value>(record: Extended, write: Write): Extended | null;
}

function markRecord<Value>(record: Value, {reply, rejection}: Write): Overlaid<Value> {
  if (reply !== undefined) return {...record, syncState: undefined};
  return {...record, syncState: rejection === undefined ? 'pending' : 'rejected'};
}

/** Applies `writes` in order. Created records come first, the newest at the top; untouched ones keep their identity. */
export function overlayRecords<Value extends {id: string}, Extended extends Value>(
  overlay: Overlay<Value>,
  records: Extended[],
  writes: Write[],
): Overlaid<Extended | Value>[] {
  let result: Overlaid<Extended | Value>[] = records;
  for (const write of writes) {
    const existing = result;
    const created = overlay.create(write).filter(({id}) => !existing.some(record => record.id === id));
    const updated = existing.flatMap(record => {
      const next = overlay.update(record, write);
      if (next === null) return [];
      return [next === record || record.syncState === 'rejected' ? next : markRecord(next, write)];
    });
    result = [...created.map(record => markRecord(record, write)), ...updated];
  }
  return result;
}

/** One record with `writes` applied. Undefined when it is deleted, or neither cached nor created by a write. */
export function overlayRecord<Value extends {id: string}, Extended extends Value>(
  overlay: Overlay<Value>,
  id: string,
  record: Extended | undefined,
  writes: Write[],
): Overlaid<Extended | Value> | undefined {
  // A merged product answers under another id than the one requested.
  const recordId = record?.id ?? id;
  return overlayRecords(overlay, record ? [record] : [], writes).find(other => other.id === recordId);
}

export function findName(
  records: {id: string; name: string}[],
  id: string | null | undefined,
): string | undefined {
  return records.find(record => record.id === id)?.name;
}

export function getQueuedTimestamp(write: Write): string {
  return new Date(write.queuedAt).toISOString();
}
