import {act, waitFor} from '@testing-library/react-native';
import {createFixture, createPage} from '../../../jest/fixtures';
import {renderBusinessHook} from '../../../jest/renderBusinessHook';
import {StubServer} from '../../../jest/StubServer';
import type {Supplier} from '../../services/generatedApi';
import {useWrite} from '../../sync/useWrite';
import {useAllSuppliers, useSuppliers} from './useCatalog';

const ACTIVE = createFixture<Supplier>('Supplier', {id: 'active', name: 'Moor Farm'});
const ARCHIVED = createFixture<Supplier>('Supplier', {id: 'archived', name: 'Dale Dairy', archived: true});

it('lists a supplier as active, in name order, while its restore is queued', async () => {
  const server = new StubServer()
    .on('listSuppliers', ({archived}) => createPage([archived ? ARCHIVED : ACTIVE]))
    .on('updateSupplier', () => new Promise(() => {}));
  const {result} = await renderBusinessHook(
    () => ({all: useAllSuppliers(), active: useSuppliers(), submitWrite: useWrite()}),
    {server},
  );
  await waitFor(() => expect(result.current.all.items).toHaveLength(2));

  await act(() =>
    result.current.submitWrite('updateSupplier', {id: ARCHIVED.id, body: {archived: false}}, {timeoutMs: 0}),
  );

  expect(result.current.active.items.map(({name}) => name)).toEqual(['Dale Dairy', 'Moor Farm']);
});
