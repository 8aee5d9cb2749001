export {useAllSuppliers} from './useCatalog';
