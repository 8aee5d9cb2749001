import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {getDateRange, type Period} from '../../features/periods/period';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useToday} from '../../hooks/useToday';
import type {TabParamList} from '../../navigation/routes';
import type {InvoiceStatus} from '../../services/generatedApi';
import type {InvoiceFilters} from './invoiceFilters';

export interface InvoiceSelection {
  search: string;
  period: Period;
  supplierId?: string;
  status?: InvoiceStatus;
}

const EMPTY_SELECTION: InvoiceSelection = {search: '', period: 'allTime'};

interface SelectionState {
  selection: InvoiceSelection;
  /** The selection as request arguments, with the search debounced. */
  filters: InvoiceFilters;
  isFiltered: boolean;
  updateSelection(changes: Partial<InvoiceSelection>): void;
  clearSelection(): void;
}

/** The search and filters of the Invoices tab. Navigating to it with parameters replaces them. */
export function useInvoiceSelection(): SelectionState {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Invoices'>>();
  const {params} = useRoute<RouteProp<TabParamList, 'Invoices'>>();
  const [selection, setSelection] = useState<InvoiceSelection>({...EMPTY_SELECTION, ...params});
  useEffect(() => {
    if (params === undefined) return;
    setSelection({...EMPTY_SELECTION, ...params});
    navigation.replaceParams(undefined);
  }, [navigation, params]);

  const today = useToday();
  const {period, supplierId, status} = selection;
  const typedSearch = selection.search.trim();
  const debouncedSearch = useDebouncedValue(typedSearch);
  const search = typedSearch === '' ? '' : debouncedSearch;
  const filters = useMemo(
    () => ({search, supplierId, status, ...getDateRange(period, today)}),
    [search, supplierId, status, period, today],
  );

  return {
    selection,
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    updateSelection: changes => setSelection(current => ({...current, ...changes})),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
