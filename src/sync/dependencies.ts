import {getRecordId, isCreate, type StoredWrite} from './writeTypes';

/**
 * True when `write` makes no sense without `earlier`: it refers to the record that `earlier`
 * creates, or it changes the same record and was queued before `earlier` was rejected.
 */
function dependsOn(write: StoredWrite, earlier: StoredWrite): boolean {
  const recordId = getRecordId(earlier);
  if (recordId === undefined) return false;
  // A record id is a UUID, so it occurs in the arguments only as a reference.
  if (isCreate(earlier)) return JSON.stringify(write.args).includes(recordId);
  return getRecordId(write) === recordId && write.queuedAt < (earlier.rejection?.rejectedAt ?? Infinity);
}

/** The writes that depend on one of `roots`, directly or not. `writes` is in queue order. */
export function findDependants(writes: StoredWrite[], roots: StoredWrite[]): StoredWrite[] {
  const dependants: StoredWrite[] = [];
  for (const write of writes) {
    const earlierWrites = [...roots, ...dependants].filter(other => other.queuedAt < write.queuedAt);
    if (earlierWrites.some(earlier => dependsOn(write, earlier))) dependants.push(write);
  }
  return dependants;
}

/** Pending writes that wait for the user to resolve a rejected one. */
export function findBlockedWrites(writes: StoredWrite[]): StoredWrite[] {
  const rejectedWrites = writes.filter(write => write.rejection !== undefined);
  return findDependants(writes, rejectedWrites).filter(write => write.rejection === undefined);
}

export function findNextWrite(writes: StoredWrite[]): StoredWrite | undefined {
  const blockedWrites = findBlockedWrites(writes);
  const sendableWrites = writes.filter(
    write => write.rejection === undefined && !blockedWrites.includes(write),
  );
  const [first] = sendableWrites;
  if (first === undefined) return undefined;
  // A corrected write keeps its position, and may refer to a record that was created while correcting it.
  return sendableWrites.slice(1).find(later => isCreate(later) && dependsOn(first, later)) ?? first;
}

/** The rejected write that `write` repeats: the same operation and record, and at least the same fields. */
export function findSupersededWrite(
  writes: StoredWrite[],
  write: Pick<StoredWrite, 'businessId' | 'operation' | 'args'>,
): StoredWrite | undefined {
  const recordId = getRecordId(write);
  // Two bulk writes, such as assignCategory, can have the same fields and concern different records.
  if (recordId === undefined && write.operation !== 'updateBusiness') return undefined;
  return writes.find(
    other =>
      other.rejection !== undefined &&
      other.businessId === write.businessId &&
      other.operation === write.operation &&
      getRecordId(other) === recordId &&
      (isCreate(other) ||
        Object.keys(other.args.body ?? {}).every(field => field in (write.args.body ?? {}))),
  );
}
