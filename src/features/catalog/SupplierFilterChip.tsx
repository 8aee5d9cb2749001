import {useState, type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {FilterChip} from '../../components/Chip';
import {IconTile} from '../../components/IconTile';
import {OptionSheet, type Option} from '../../components/overlay/OptionSheet';
import type {Supplier} from '../../services/generatedApi';
import {findName} from '../../sync/overlays/overlay';
import {useAllSuppliers} from './useCatalog';

const MAX_COUNT_WITHOUT_SEARCH = 7;

const ALL_SUPPLIERS_OPTION = {
  value: null,
  label: 'All suppliers',
  leading: <IconTile icon="storefront-outline" size="small" />,
};

interface SupplierFilterChipProps {
  /** The chip's label while no supplier is chosen. */
  placeholder: string;
  value: string | undefined;
  onChange(supplierId: string | undefined): void;
}

function createOption({id, name, archived}: Supplier): Option<string | null> {
  return {
    value: id,
    label: name,
    description: archived ? 'Archived' : undefined,
    leading: <Avatar name={name} size="small" />,
  };
}

/** Also offers archived suppliers, because their invoices stay in history and reports. */
export function SupplierFilterChip({placeholder, value, onChange}: SupplierFilterChipProps): ReactElement {
  const suppliers = useAllSuppliers().items;
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = value !== undefined;
  return (
    <>
      <FilterChip
        label={isSelected ? (findName(suppliers, value) ?? 'One supplier') : placeholder}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title="Supplier"
        options={[ALL_SUPPLIERS_OPTION, ...suppliers.map(createOption)]}
        value={value ?? null}
        onSelect={supplierId => onChange(supplierId ?? undefined)}
        onClose={() => setIsOpen(false)}
        searchPlaceholder={suppliers.length > MAX_COUNT_WITHOUT_SEARCH ? 'Search suppliers' : undefined}
      />
    </>
  );
}
