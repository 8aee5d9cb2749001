import {act, waitFor} from '@testing-library/react-native';
import {createFixture, createPage} from '../../jest/fixtures';
import {renderBusinessHook} from '../../jest/renderBusinessHook';
import {StubProblem, StubServer} from '../../jest/StubServer';
import {useSuppliers} from '../features/catalog/useCatalog';
import type {Supplier} from '../services/generatedApi';
import {useWrite, type WriteOptions} from './useWrite';

const SUPPLIER = createFixture<Supplier>('Supplier', {name: 'Dale Dairy'});

async function renderSupplierWriter() {
  const server = new StubServer().on('createSupplier', () => {
    server.on('listSuppliers', createPage([SUPPLIER]));
    return SUPPLIER;
  });
  const renderedCounts: number[] = [];
  const hook = await renderBusinessHook(
    () => {
      const suppliers = useSuppliers();
      renderedCounts.push(suppliers.items.length);
      return {suppliers, submitWrite: useWrite()};
    },
    {server},
  );
  await waitFor(() => expect(hook.result.current.suppliers.isLoading).toBe(false));

  function createSupplier(options?: WriteOptions) {
    const body = {id: SUPPLIER.id, name: SUPPLIER.name};
    return act(() => hook.result.current.submitWrite('createSupplier', {body}, options));
  }
  return {...hook, createSupplier, renderedCounts};
}

afterEach(() => jest.restoreAllMocks());

it('resolves with the reply when online', async () => {
  const {createSupplier} = await renderSupplierWriter();

  expect(await createSupplier()).toEqual({status: 'synced', reply: SUPPLIER});
});

it('resolves with queued when offline, and marks the row', async () => {
  const {createSupplier, setConnected, result} = await renderSupplierWriter();
  await setConnected(false);

  expect(await createSupplier()).toMatchObject({status: 'queued'});
  expect(result.current.suppliers.items).toMatchObject([{name: 'Dale Dairy', syncState: 'pending'}]);
});

it('resolves with queued when the server is slow', async () => {
  const {createSupplier, server} = await renderSupplierWriter();
  server.on('createSupplier', () => new Promise(() => {}));

  expect(await createSupplier({timeoutMs: 10})).toMatchObject({status: 'queued'});
});

it('hands a rejection back to the form, and takes the write off the queue', async () => {
  const {createSupplier, server, runtime} = await renderSupplierWriter();
  server.on('createSupplier', new StubProblem(422, 'validation_failed'));

  expect(await createSupplier()).toMatchObject({status: 'rejected', error: {code: 'validation_failed'}});
  expect(runtime.writeQueue.getSnapshot().writes).toEqual([]);
});

it('reports a write that could not be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {createSupplier, device} = await renderSupplierWriter();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  expect(await createSupplier()).toMatchObject({status: 'rejected', error: {code: 'storage_failed'}});
});

it('shows a queued row exactly once in every render until it has been refetched', async () => {
  const {createSupplier, setConnected, renderedCounts, result} = await renderSupplierWriter();
  await setConnected(false);
  await createSupplier();
  renderedCounts.length = 0;

  await setConnected(true);
  await waitFor(() => expect(result.current.suppliers.writes).toEqual([]));

  expect(new Set(renderedCounts)).toEqual(new Set([1]));
});
