import {act, waitFor} from '@testing-library/react-native';
import {createFixture, createPage} from '../../jest/fixtures';
import {renderBusinessHook} from '../../jest/renderBusinessHook';
import {StubServer} from '../../jest/StubServer';
import {cacheInvalidated} from '../sync/syncSlice';
import type {Supplier} from './generatedApi';
import {useApiList, useFullList} from './useApiList';

const [DAIRY, FARM] = ['Dale Dairy', 'Moor Farm'].map(name => createFixture<Supplier>('Supplier', {name}));

function createServer() {
  return new StubServer().on('listSuppliers', ({cursor}) =>
    cursor ? createPage([FARM]) : createPage([DAIRY], 'next'),
  );
}

function useSupplierSearch(search: string) {
  return useApiList('listSuppliers', {search}, {matchesFilters: supplier => supplier.name.includes(search)});
}

async function renderTwoPages() {
  const hook = await renderBusinessHook(useSupplierSearch, {server: createServer(), initialProps: ''});
  await waitFor(() => expect(hook.result.current.items).toEqual([DAIRY]));
  await act(async () => hook.result.current.loadMore());
  await waitFor(() => expect(hook.result.current.items).toEqual([DAIRY, FARM]));
  return hook;
}

it('ends after the page with no cursor', async () => {
  const {result} = await renderTwoPages();

  expect(result.current.hasMore).toBe(false);
});

it('keeps the loaded pages when the list is refetched', async () => {
  const {result, runtime, server} = await renderTwoPages();

  act(() => void runtime.store.dispatch(cacheInvalidated()));
  await waitFor(() => expect(server.getRequests('listSuppliers')).toHaveLength(4));

  expect(result.current.items).toEqual([DAIRY, FARM]);
});

it('shows the first page after an offline restart', async () => {
  const {server, device, setConnected, stop} = await renderTwoPages();
  await setConnected(false);
  await stop();

  const {result} = await renderBusinessHook(useSupplierSearch, {server, device, initialProps: ''});

  expect(result.current.items).toEqual([DAIRY]);
});

it('keeps the stored page when the app is killed during a refetch', async () => {
  const {server, device, runtime, stop} = await renderTwoPages();
  server.on('listSuppliers', () => new Promise(() => {}));
  await act(async () => void runtime.store.dispatch(cacheInvalidated()));
  await stop();

  const {result} = await renderBusinessHook(useSupplierSearch, {server, device, initialProps: ''});

  expect(result.current.items).toEqual([DAIRY]);
});

it('searches the cached rows when offline', async () => {
  const {result, rerender, setConnected} = await renderTwoPages();
  await setConnected(false);

  rerender('Farm');

  expect(result.current).toMatchObject({items: [FARM], isPartial: true, error: undefined});
});

it('reports network_error when offline with nothing cached', async () => {
  const {result, setConnected} = await renderBusinessHook(() =>
    useApiList('listOrders', {}, {isCacheOnly: true}),
  );

  await setConnected(false);

  expect(result.current).toMatchObject({isLoading: false, error: {code: 'network_error'}});
});

it('follows every cursor for a full list', async () => {
  const {result} = await renderBusinessHook(() => useFullList('listSuppliers', {}), {server: createServer()});

  await waitFor(() => expect(result.current.items).toEqual([DAIRY, FARM]));
});
