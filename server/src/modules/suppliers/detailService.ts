import {AMOUNT_SCALE, sumDecimals} from '../../domain/decimal.ts';
import {addMonths, getMonth} from '../../domain/months.ts';
import type {BusinessScope} from '../../http/access.ts';
import {listInvoiceSummaries} from '../invoices/listService.ts';
import {listProducts} from '../products/readService.ts';
import type {SupplierDetail, SupplierSpend} from './detailSchemas.ts';
import {isSupplierInUse, selectSupplierSpendByMonth} from './queries.ts';
import {getSupplier} from './service.ts';

const SPEND_MONTH_COUNT = 12;
const PRODUCT_PAGE_SIZE = 50;
const RECENT_INVOICE_COUNT = 5;

async function getSupplierSpend(
  {pool, business, today}: BusinessScope,
  id: string,
): Promise<SupplierSpend[]> {
  const firstMonth = addMonths(getMonth(today), 1 - SPEND_MONTH_COUNT);
  const months = Array.from({length: SPEND_MONTH_COUNT}, (_, index) => addMonths(firstMonth, index));
  const allRows = await selectSupplierSpendByMonth(pool, business, id, `${firstMonth}-01`);
  return [...new Set(allRows.map(row => row.currency))].map(currency => {
    const rows = allRows.filter(row => row.currency === currency);
    return {
      currency,
      total: sumDecimals(rows.map(row => row.total)).toFixed(AMOUNT_SCALE),
      invoiceCount: rows.reduce((count, row) => count + row.invoiceCount, 0),
      months: months.map(month => ({month, total: rows.find(row => row.month === month)?.total ?? '0.00'})),
    };
  });
}

export async function getSupplierDetail(scope: BusinessScope, id: string): Promise<SupplierDetail> {
  const supplier = await getSupplier(scope.pool, scope.business.id, id);
  const [isInUse, spend, products, recentInvoices] = await Promise.all([
    isSupplierInUse(scope.pool, scope.business.id, id),
    getSupplierSpend(scope, id),
    listProducts(scope, {supplierId: id, limit: PRODUCT_PAGE_SIZE}),
    listInvoiceSummaries(scope, {supplierId: id, limit: RECENT_INVOICE_COUNT}),
  ]);
  return {...supplier, isInUse, spend, products, recentInvoices};
}
