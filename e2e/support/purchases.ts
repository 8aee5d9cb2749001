import {Decimal} from '../../server/src/domain/decimal';
import {addMonths, getMonth} from '../../server/src/domain/months';
import type {ApiClient} from './ApiClient';
import {getDate} from './invoiceFlows';

/** The first day of the month that is monthOffset months from this one. */
export function getMonthStart(monthOffset: number) {
  return `${addMonths(getMonth(getDate()), monthOffset)}-01`;
}

export function formatMonth(date: string) {
  return new Date(date).toLocaleDateString('en-GB', {month: 'long', year: 'numeric', timeZone: 'UTC'});
}

/** Confirms an invoice of one line, creating the supplier and the product by name. */
export function confirmPurchase(
  api: ApiClient,
  {
    supplier = 'Dale Dairy',
    product = 'Butter',
    quantity = '10',
    unitPrice = '2.00',
    tax = '0',
    date = getDate(),
    number = undefined as string | undefined,
    currency = 'GBP',
  } = {},
) {
  const lineTotal = new Decimal(quantity).times(unitPrice);
  return api.createConfirmedInvoice({
    newSupplier: {name: supplier},
    number,
    date,
    currency,
    tax,
    total: lineTotal.plus(tax).toFixed(2),
    lines: [{rawDescription: product, quantity, unit: 'kg', unitPrice, lineTotal: lineTotal.toFixed(2)}],
  });
}

/** Buys the product at 2.00 a week ago and at 2.10 today, and resolves with the alert. */
export async function createAlert(api: ApiClient, fields: Parameters<typeof confirmPurchase>[1] = {}) {
  await confirmPurchase(api, {...fields, unitPrice: '2.00', date: getDate(-7)});
  const {alerts} = await confirmPurchase(api, {unitPrice: '2.10', ...fields});
  return alerts[0];
}
