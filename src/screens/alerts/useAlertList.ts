import {useCallback, useMemo} from 'react';
import {useToast} from '../../components/overlay/ToastContext';
import {addDays, QUANTITY_WINDOW_DAYS} from '../../domain';
import {useBusiness} from '../../features/auth/useBusiness';
import {useToday} from '../../hooks/useToday';
import {getErrorMessage} from '../../services/errorMessages';
import type {PriceAlert} from '../../services/generatedApi';
import {useApiList, type ListState} from '../../services/useApiList';
import {alertOverlay, overlayUnreadCount} from '../../sync/overlays/alerts';
import {overlayRecords} from '../../sync/overlays/overlay';
import {useWrite} from '../../sync/useWrite';
import {sortByCost} from './sortByCost';

const VIEW_FILTERS = {all: {}, unread: {unread: 'true'}, cost: {sort: 'cost'}} as const;

export type AlertView = keyof typeof VIEW_FILTERS;

interface AlertList {
  list: ListState<'listAlerts'>;
  alerts: PriceAlert[];
  unreadCount: number;
  /** False once the business is known to have no alert in any view. */
  hasAlerts: boolean;
  markAllRead(): Promise<void>;
}

export function useAlertList(view: AlertView): AlertList {
  const {currency} = useBusiness();
  const submitWrite = useWrite();
  const showToast = useToast();
  const costStartDate = addDays(useToday(), -QUANTITY_WINDOW_DAYS);
  const matchesFilters = useCallback(
    (alert: PriceAlert) => view !== 'cost' || (alert.monthlyCost !== null && alert.date > costStartDate),
    [view, costStartDate],
  );
  const list = useApiList('listAlerts', VIEW_FILTERS[view], {matchesFilters});
  const fullList = useApiList('listAlerts', VIEW_FILTERS.all, {isCacheOnly: true});
  const {items, isPartial} = list;
  const {firstPage, writes} = isPartial ? fullList : list;

  const alerts = useMemo(() => {
    const overlaidAlerts = overlayRecords(alertOverlay, items, writes);
    if (view === 'unread') return overlaidAlerts.filter(alert => !alert.read);
    return view === 'cost' && isPartial ? sortByCost(overlaidAlerts, currency) : overlaidAlerts;
  }, [items, writes, view, isPartial, currency]);

  async function markAllRead(): Promise<void> {
    const createdUntil = firstPage?.latestUnreadCreatedAt;
    if (!createdUntil) return;
    const result = await submitWrite('markAllAlertsRead', {body: {createdUntil}}, {timeoutMs: 0});
    if (result.status === 'rejected') showToast({tone: 'danger', message: getErrorMessage(result.error)});
    else showToast({message: 'All alerts marked as read'});
  }

  return {
    list,
    alerts,
    unreadCount: firstPage ? overlayUnreadCount(firstPage, writes) : 0,
    hasAlerts: fullList.firstPage?.items.length !== 0,
    markAllRead,
  };
}
