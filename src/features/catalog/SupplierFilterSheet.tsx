import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {IconTile} from '../../components/IconTile';
import {OptionSheet, type Option} from '../../components/overlay/OptionSheet';
import type {Supplier} from '../../services/generatedApi';
import {useFullList} from '../../services/useApiList';
import {useSuppliers} from './useCatalog';

const MAX_COUNT_WITHOUT_SEARCH = 7;

const ALL_SUPPLIERS_OPTION = {
  value: null,
  label: 'All suppliers',
  leading: <IconTile icon="storefront-outline" size="small" />,
};

interface SupplierFilterSheetProps {
  visible: boolean;
  suppliers: Supplier[];
  value: string | undefined;
  onChange(supplierId: string | undefined): void;
  onClose(): void;
}

/** Includes archived suppliers, last, because their invoices stay in history and reports. */
export function useFilterSuppliers(): Supplier[] {
  const activeSuppliers = useSuppliers().items;
  const archivedSuppliers = useFullList('listSuppliers', {archived: 'true'}).items;
  const activeIds = new Set(activeSuppliers.map(({id}) => id));
  return [...activeSuppliers, ...archivedSuppliers.filter(({id}) => !activeIds.has(id))];
}

function createOption({id, name, archived}: Supplier): Option<string | null> {
  return {
    value: id,
    label: name,
    description: archived ? 'Archived' : undefined,
    leading: <Avatar name={name} size="small" />,
  };
}

export function SupplierFilterSheet({
  suppliers,
  value,
  onChange,
  ...sheetProps
}: SupplierFilterSheetProps): ReactElement {
  return (
    <OptionSheet
      {...sheetProps}
      title="Supplier"
      options={[ALL_SUPPLIERS_OPTION, ...suppliers.map(createOption)]}
      value={value ?? null}
      onSelect={supplierId => onChange(supplierId ?? undefined)}
      searchPlaceholder={suppliers.length > MAX_COUNT_WITHOUT_SEARCH ? 'Search suppliers' : undefined}
    />
  );
}
