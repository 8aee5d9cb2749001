import {createStubDevice, type StubDevice} from '../dev/device/createStubDevice';
import {createWriteQueue} from '../src/sync/createWriteQueue';
import type {NewWrite} from '../src/sync/WriteLog';
import type {StubServer} from './StubServer';

/** Queues writes for the server's user and first business, as an earlier run of the app would have. */
export async function seedWrites(
  {account}: StubServer,
  writes: Omit<NewWrite, 'businessId'>[],
  device: StubDevice = createStubDevice(),
) {
  const queue = createWriteQueue({...device, userId: account.user.id, sendWrite: jest.fn()});
  await queue.load();
  for (const write of writes) await queue.enqueue({...write, businessId: account.businesses[0].id});
  return device;
}
