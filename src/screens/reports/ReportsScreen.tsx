import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {DetailSkeleton} from '../../components/Skeleton';
import {useBackHandler} from '../../hooks/useBackHandler';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {QueryErrorState} from '../../services/QueryErrorState';
import {RefreshErrorBanner} from '../../services/RefreshErrorBanner';
import {useApiQuery} from '../../services/useApiQuery';
import {CalendarTable} from './components/CalendarTable';
import {ExportAction} from './components/ExportAction';
import {PriceIncreases} from './components/PriceIncreases';
import {RankedTable} from './components/RankedTable';
import {ReportControls} from './components/ReportControls';
import {ReportEmptyState} from './components/ReportEmptyState';
import {SpendCard} from './components/SpendCard';
import {isCalendarGroup} from './reportRows';
import {useReportSelection} from './useReportSelection';

export function ReportsScreen(): ReactElement {
  const {selection, args, updateSelection} = useReportSelection();
  const query = useApiQuery('getReport', args);
  const report = query.data;
  const hasRows = report !== undefined && report.rows.length > 0;
  const {drillDown} = selection;
  useBackHandler(useIsFocused() && drillDown ? () => updateSelection({drillDown: undefined}) : undefined);

  function renderReport(): ReactElement {
    if (report === undefined) return query.isLoading ? <DetailSkeleton /> : <QueryErrorState query={query} />;
    if (!hasRows) return <ReportEmptyState selection={selection} onChange={updateSelection} />;
    return (
      <>
        <RefreshErrorBanner query={query} />
        <SpendCard key={JSON.stringify(args)} report={report} />
        {isCalendarGroup(report.group) ? (
          <CalendarTable report={report} />
        ) : (
          <RankedTable
            report={report}
            onRowPress={({key, label}) =>
              updateSelection({drillDown: {key, label, currency: report.currency}})
            }
          />
        )}
        <PriceIncreases report={report} />
      </>
    );
  }

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader title="Reports">
          <ExportAction args={args} period={selection.period} isDisabled={!hasRows} />
        </ScreenHeader>
      }>
      {/* The key scrolls back to the top when a drill-down starts or ends. */}
      <ScrollContent key={drillDown?.key} onRefresh={query.refresh}>
        <ReportControls selection={selection} report={report} onChange={updateSelection} />
        {renderReport()}
      </ScrollContent>
    </Screen>
  );
}
