import type {Supplier} from '../../services/generatedApi';
import {useApiQuery} from '../../services/useApiQuery';
import {supplierOverlay} from '../../sync/overlays/catalog';
import {overlayRecord} from '../../sync/overlays/overlay';
import {useSuppliers} from '../catalog/useCatalog';

/** Reads the cached supplier list, and fetches a supplier that it lacks, such as an archived one. */
export function useSupplierContact(id: string): Supplier | undefined {
  const {items, isLoading} = useSuppliers();
  const listedSupplier = items.find(supplier => supplier.id === id);
  const {data, writes} = useApiQuery('getSupplier', {id}, {skip: isLoading || listedSupplier !== undefined});
  return listedSupplier ?? overlayRecord(supplierOverlay, id, data, writes);
}
