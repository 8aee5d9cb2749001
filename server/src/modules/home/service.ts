import {getSameDayOfPreviousMonth} from '../../domain/months.ts';
import type {BusinessScope} from '../../http/access.ts';
import {listAlerts} from '../alerts/service.ts';
import {listInvoiceSummaries} from '../invoices/listService.ts';
import {
  selectMonthSpend,
  selectOpenOrderCount,
  selectPriceIncreaseCosts,
  selectUnconfirmedInvoices,
} from './queries.ts';
import type {Home} from './schemas.ts';

const UNREAD_ALERT_COUNT = 3;
const RECENT_INVOICE_COUNT = 5;
const ZERO_SPEND = {total: '0.00', previousTotal: '0.00', changePct: null};

export async function getHome(scope: BusinessScope): Promise<Home> {
  const {pool, business, today} = scope;
  const comparisonDate = getSameDayOfPreviousMonth(today);
  const [spend, priceIncreaseCosts, alertPage, recentInvoices, openOrderCount] = await Promise.all([
    selectMonthSpend(pool, business.id, {today, comparisonDate}),
    selectPriceIncreaseCosts(pool, business, today),
    listAlerts(scope, {unread: true, limit: UNREAD_ALERT_COUNT}),
    listInvoiceSummaries(scope, {limit: RECENT_INVOICE_COUNT}),
    selectOpenOrderCount(pool, business.id),
  ]);
  // Selected afterwards: listInvoiceSummaries sets timed-out invoices to failed.
  const unconfirmedInvoices = await selectUnconfirmedInvoices(pool, business.id);
  return {
    today,
    comparisonDate,
    monthSpend: spend.find(row => row.currency === business.currency) ?? {
      currency: business.currency,
      ...ZERO_SPEND,
    },
    otherCurrencySpend: spend.filter(row => row.currency !== business.currency),
    priceIncreaseCosts,
    unreadAlertCount: alertPage.unreadAlertCount,
    latestUnreadCreatedAt: alertPage.latestUnreadCreatedAt,
    unreadAlerts: alertPage.items,
    openOrderCount,
    unconfirmedInvoices,
    recentInvoices,
  };
}
