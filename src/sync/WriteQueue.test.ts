import {createStubDevice} from '../../dev/device/createStubDevice';
import type {ApiResult} from '../services/httpClient';
import {MAX_VALUE_BYTES} from '../store/RecordStorage';
import {createWriteQueue} from './createWriteQueue';
import type {NewWrite} from './WriteLog';
import type {StoredWrite} from './writeTypes';

const REFUSED = {error: {status: 422, code: 'validation_failed'}};
const CREATE_SUPPLIER = {businessId: 'b', operation: 'createSupplier', args: {body: {id: 'supplier-1'}}};

function createEdit(body: object, id = 'invoice-1'): NewWrite {
  return {businessId: 'b', operation: 'updateInvoice', args: {id, body: {version: 1, ...body}}};
}

async function createTestContext(device = createStubDevice()) {
  const sendWrite = jest.fn<Promise<ApiResult>, [StoredWrite]>().mockResolvedValue({data: {}});
  const queue = createWriteQueue({userId: 'user-1', ...device, sendWrite});
  await queue.load();
  return {
    device,
    queue,
    sendWrite,
    getSentWrites: () => sendWrite.mock.calls.map(([write]) => write),
    async goOnline() {
      queue.setOnline(true);
      await jest.advanceTimersByTimeAsync(0);
    },
    async enqueueScan() {
      const page = await device.fileStore.storeFile({
        uri: '',
        name: '1.jpg',
        mimeType: 'image/jpeg',
        byteCount: 1,
      });
      return queue.enqueue({
        businessId: 'b',
        operation: 'uploadInvoice',
        args: {body: {id: 'scan-1'}, pages: [page]},
      });
    },
  };
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick']}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('storage', () => {
  it('sends nothing that could not be stored', async () => {
    const {device, queue, sendWrite, goOnline} = await createTestContext();
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(queue.enqueue(createEdit({}))).rejects.toThrow('disk full');
    await goOnline();

    expect(sendWrite).not.toHaveBeenCalled();
  });

  it('holds twenty 500-line invoices with each value under the size limit', async () => {
    const {device, queue} = await createTestContext();
    const lines = Array.from({length: 500}, () => ({
      rawDescription: '番'.repeat(300),
      newProduct: {name: '番'.repeat(120)},
    }));
    const setItem = jest.spyOn(device.storage, 'setItem');

    for (let index = 0; index < 20; index++) await queue.enqueue(createEdit({lines}, `invoice-${index}`));

    expect(Math.max(...setItem.mock.calls.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(
      MAX_VALUE_BYTES,
    );
    expect((await createTestContext(device)).queue.getSnapshot().writes).toHaveLength(20);
  });

  it('loads the other writes when one is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {device, queue} = await createTestContext();
    const corrupt = await queue.enqueue(createEdit({}));
    const intact = await queue.enqueue(CREATE_SUPPLIER);
    await device.storage.setItem(`users/user-1/writes/${corrupt.id}`, '{"version":1,"val');

    const restarted = await createTestContext(device);

    expect(restarted.queue.getSnapshot().writes).toEqual([intact]);
  });

  it('keeps the order when the clock is set back', async () => {
    const {device, queue} = await createTestContext();
    const first = await queue.enqueue(createEdit({}));
    jest.setSystemTime(Date.now() - 3_600_000);
    const restarted = await createTestContext(device);

    const second = await restarted.queue.enqueue(CREATE_SUPPLIER);

    expect(restarted.queue.getSnapshot().writes).toEqual([first, second]);
  });
});

describe('retries', () => {
  it('waits for Retry-After before the next attempt', async () => {
    const {queue, sendWrite, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce({error: {status: 429, code: 'rate_limited', retryAfterSeconds: 60}});
    await queue.enqueue(createEdit({}));
    await goOnline();

    await jest.advanceTimersByTimeAsync(59_000);
    expect(sendWrite).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(sendWrite).toHaveBeenCalledTimes(2);
  });

  it('sends the next write at once when a stuck one is discarded', async () => {
    const {queue, sendWrite, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce({error: {status: 500, code: 'internal_error'}});
    const stuck = await queue.enqueue(createEdit({}));
    await queue.enqueue(CREATE_SUPPLIER);
    await goOnline();

    await queue.discard(stuck.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(queue.getSnapshot().writes).toEqual([]);
  });

  it('refuses to discard the write in flight', async () => {
    const {queue, sendWrite, goOnline} = await createTestContext();
    sendWrite.mockReturnValue(new Promise(() => {}));
    const write = await queue.enqueue(createEdit({}));
    await goOnline();

    expect(await queue.discard(write.id)).toBe(false);
  });
});

describe('versions', () => {
  it('takes the version from the previous reply for that record only', async () => {
    const {queue, sendWrite, getSentWrites, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce({data: {invoice: {version: 2}}});
    await queue.enqueue(createEdit({}));
    await queue.enqueue(createEdit({}));
    await queue.enqueue(createEdit({}, 'invoice-2'));

    await goOnline();

    expect(getSentWrites().map(write => write.args.body?.version)).toEqual([1, 2, 1]);
  });

  it("leaves a version from before a colleague's edit unchanged", async () => {
    const {queue, sendWrite, getSentWrites, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce({data: {version: 4}});
    await queue.enqueue(createEdit({version: 3}));
    await queue.enqueue(createEdit({version: 2}));

    await goOnline();

    expect(getSentWrites()[1].args.body?.version).toBe(2);
  });

  it('takes no version from a reply to a write that was sent without one', async () => {
    const {queue, sendWrite, getSentWrites, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce({data: {version: 2}});
    await queue.enqueue({businessId: 'b', operation: 'retryExtraction', args: {id: 'invoice-1'}});
    await queue.enqueue(createEdit({version: 1}));

    await goOnline();

    expect(getSentWrites()[1].args.body?.version).toBe(1);
  });
});

describe('a rejected write', () => {
  it('keeps its photos', async () => {
    const {device, sendWrite, enqueueScan, goOnline} = await createTestContext();
    sendWrite.mockResolvedValue(REFUSED);
    await enqueueScan();

    await goOnline();

    expect(device.controls.getStoredPaths()).toHaveLength(1);
  });

  it('loses its photos when it is discarded', async () => {
    const {device, queue, enqueueScan} = await createTestContext();
    const scan = await enqueueScan();

    await queue.discard(scan.id);

    expect(device.controls.getStoredPaths()).toEqual([]);
  });

  it('holds back the writes that refer to its record, and no others', async () => {
    const {queue, sendWrite, getSentWrites, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce(REFUSED);
    await queue.enqueue(CREATE_SUPPLIER);
    await queue.enqueue(createEdit({supplierId: 'supplier-1'}));
    await queue.enqueue(createEdit({number: '7'}));
    await queue.enqueue(createEdit({}, 'invoice-2'));

    await goOnline();

    expect(getSentWrites().map(write => write.args.id)).toEqual([undefined, 'invoice-2']);
  });

  it('is retried with a new key, ahead of its dependants', async () => {
    const {queue, sendWrite, getSentWrites, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce(REFUSED);
    const create = await queue.enqueue(CREATE_SUPPLIER);
    await queue.enqueue(createEdit({supplierId: 'supplier-1'}));
    await goOnline();

    await queue.retry(create.id);
    await jest.advanceTimersByTimeAsync(0);

    const [, retried, dependant] = getSentWrites();
    expect([retried.operation, dependant.operation]).toEqual(['createSupplier', 'updateInvoice']);
    expect(retried.idempotencyKey).not.toBe(create.idempotencyKey);
  });

  it('is replaced by a write that repeats it', async () => {
    const {queue, sendWrite, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce(REFUSED);
    await queue.enqueue(createEdit({number: 'wrong'}));
    await goOnline();

    await queue.enqueue(createEdit({number: 'right'}));
    await jest.advanceTimersByTimeAsync(0);

    expect(queue.getSnapshot().writes).toEqual([]);
  });

  it('is sent after a record that its correction refers to', async () => {
    const {queue, sendWrite, getSentWrites, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce(REFUSED);
    const edit = await queue.enqueue(createEdit({}));
    await goOnline();
    queue.setOnline(false);

    await queue.enqueue(CREATE_SUPPLIER);
    await queue.enqueue(createEdit({supplierId: 'supplier-1'}), edit.id);
    await goOnline();

    expect(
      getSentWrites()
        .slice(1)
        .map(write => write.operation),
    ).toEqual(['createSupplier', 'updateInvoice']);
  });

  it('leaves its dependants unsent and rejected when it is discarded', async () => {
    const {queue, sendWrite, goOnline} = await createTestContext();
    sendWrite.mockResolvedValueOnce(REFUSED);
    const create = await queue.enqueue(CREATE_SUPPLIER);
    await queue.enqueue(createEdit({supplierId: 'supplier-1'}));
    await goOnline();

    await queue.discard(create.id);

    expect(queue.getSnapshot().writes).toMatchObject([{rejection: {error: {code: 'dependency_discarded'}}}]);
  });
});
