import {useState} from 'react';
import {DEFAULT_REPORT_PERIOD, getDateRange, type Period} from '../../features/periods/period';
import {useToday} from '../../hooks/useToday';
import type {ReportGroup, ReportRow} from '../../services/generatedApi';
import type {ScopedArgs} from '../../services/operations';

export type ReportArgs = ScopedArgs<'getReport'>;

export interface ReportSelection {
  group: ReportGroup;
  period: Period;
  supplierId?: string;
  currency?: string;
  /** A row of the supplier or category grouping whose months are shown, in the currency of that report. */
  drillDown?: Pick<ReportRow, 'key' | 'label'> & {currency: string};
}

interface SelectionState {
  selection: ReportSelection;
  args: ReportArgs;
  updateSelection(changes: Partial<ReportSelection>): void;
}

function createReportArgs(selection: ReportSelection, today: string): ReportArgs {
  const {group, period, supplierId, currency, drillDown} = selection;
  const args = {group, supplierId, currency, ...getDateRange(period, today)};
  if (drillDown === undefined) return args;
  const rowFilter = group === 'supplier' ? {supplierId: drillDown.key} : {categoryId: drillDown.key};
  return {...args, ...rowFilter, group: 'month', currency: currency ?? drillDown.currency};
}

export function useReportSelection(): SelectionState {
  const [choices, setChoices] = useState<Partial<ReportSelection>>({});
  const {group = 'month'} = choices;
  // Until the user chooses a period, years are shown whole.
  const {period = group === 'year' ? 'allTime' : DEFAULT_REPORT_PERIOD} = choices;
  const selection = {...choices, group, period};
  return {
    selection,
    args: createReportArgs(selection, useToday()),
    updateSelection: changes => setChoices(current => ({...current, ...changes})),
  };
}
