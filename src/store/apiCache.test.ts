import {
  apiCacheReducer,
  createApiCacheCodec,
  MAX_CACHE_BYTES,
  type ApiState,
  type StoredEntry,
} from './apiCache';
import {MAX_VALUE_BYTES} from './RecordStorage';

function toRecords(entries: Record<string, StoredEntry>) {
  const codec = createApiCacheCodec();
  const state: ApiState = {...apiCacheReducer(undefined, {type: 'init'}), ...codec.fromRecords(entries)};
  return codec.toRecords(state);
}

function createEntry(endpointName: string, fulfilledTimeStamp: number, byteCount: number): StoredEntry {
  return {endpointName, fulfilledTimeStamp, data: {text: 'x'.repeat(byteCount)}};
}

const LARGE_ENTRIES = Object.fromEntries(
  [1, 2, 3, 4, 5, 6].map(time => [`invoice-${time}`, createEntry('getInvoice', time, MAX_CACHE_BYTES / 4.5)]),
);

it('drops the least recently used entries past the total limit', () => {
  expect(Object.keys(toRecords(LARGE_ENTRIES))).toEqual(['invoice-6', 'invoice-5', 'invoice-4', 'invoice-3']);
});

it('keeps the account however old it is', () => {
  expect(toRecords({...LARGE_ENTRIES, account: createEntry('getAccount', 0, 100)})).toHaveProperty('account');
});

it('omits an entry that exceeds the value limit, and keeps older ones', () => {
  const entries = {
    large: createEntry('getInvoice', 2, MAX_VALUE_BYTES),
    small: createEntry('getInvoice', 1, 10),
  };

  expect(Object.keys(toRecords(entries))).toEqual(['small']);
});

it('stores as much of a full list as fits in one value', () => {
  const data = Array.from({length: 5000}, () => ({name: '番'.repeat(120)}));

  const {products} = toRecords({products: {endpointName: 'fullList', fulfilledTimeStamp: 1, data}});

  const byteCount = Buffer.byteLength(JSON.stringify({version: 1, value: products}));
  expect(byteCount).toBeLessThan(MAX_VALUE_BYTES);
  expect(byteCount).toBeGreaterThan(MAX_VALUE_BYTES * 0.95);
});
