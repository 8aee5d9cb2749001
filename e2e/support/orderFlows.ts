import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from './ApiClient';
import {openDrawerItem} from './drawer';
import {getButton, getDate} from './invoiceFlows';
import type {StubDevice} from './StubDevice';

export const SUPPLIER_NAME = 'Greenfield Produce';
export const FIRST_ORDER_NUMBER = `PO-${getDate().slice(0, 4)}-0001`;

/** A supplier with one invoice: 12 kg of tomatoes at 2.10, and 5 kg of lemons at 2.60. */
export async function seedSupplier(api: ApiClient, fields: object = {}) {
  const supplier = await api.post('/suppliers', {
    name: SUPPLIER_NAME,
    contactName: 'Sam',
    phone: '+447700900123',
    email: `orders-${randomUUID()}@greenfield.example`,
    ...fields,
  });
  const {invoice} = await api.createConfirmedInvoice({
    supplierId: supplier.id,
    number: 'GF-100',
    date: getDate(-7),
    lines: [
      {rawDescription: 'Tomatoes', quantity: '12', unit: 'kg', unitPrice: '2.10', lineTotal: '25.20'},
      {rawDescription: 'Lemons', quantity: '5', unit: 'kg', unitPrice: '2.60', lineTotal: '13.00'},
    ],
  });
  const lines = invoice.lines.map(({productId, quantity, unit}) => ({productId, quantity, unit}));

  /** An order of the invoice's two lines. */
  async function createOrder(status = 'draft', orderFields: object = {}) {
    let order = await api.post('/orders', {supplierId: supplier.id, lines, ...orderFields});
    for (const nextStatus of status === 'draft' ? [] : new Set(['sent', status])) {
      order = await api.patch(`/orders/${order.id}`, {version: order.version, status: nextStatus});
    }
    return order;
  }

  /** A later invoice: 10 kg of tomatoes at 2.40, and the same lemons. */
  function buildLaterInvoice() {
    const [tomatoLine, lemonLine] = lines;
    return {
      supplierId: supplier.id,
      number: 'GF-101',
      date: getDate(),
      total: '37.00',
      lines: [
        {...tomatoLine, rawDescription: 'Tomatoes', quantity: '10', unitPrice: '2.40', lineTotal: '24.00'},
        {...lemonLine, rawDescription: 'Lemons', unitPrice: '2.60', lineTotal: '13.00'},
      ],
    };
  }

  return {supplier, lines, createOrder, buildLaterInvoice};
}

export function getOrderRow(page: Page, text: string) {
  return page.getByRole('button', {name: text});
}

export async function openFirstOrder(page: Page) {
  await openDrawerItem(page, 'Orders');
  await getOrderRow(page, FIRST_ORDER_NUMBER).click();
}

/** From Home or Orders. */
export async function startOrder(page: Page, supplierName = SUPPLIER_NAME) {
  await getButton(page, 'New order').click();
  await page.getByRole('radio', {name: supplierName}).click();
}

export async function startUsualOrder(page: Page, supplierName = SUPPLIER_NAME) {
  await startOrder(page, supplierName);
  await getButton(page, 'Fill as usual').click();
}

/** Text on the top screen. The screens below it stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export async function waitForWhatsAppMessage(device: StubDevice) {
  await expect.poll(async () => (await device.getState()).openedUrls).toHaveLength(1);
  const url = new URL((await device.getState()).openedUrls[0]);
  return {address: url.origin + url.pathname, text: url.searchParams.get('text')};
}

export async function fetchOrders(api: ApiClient) {
  return (await api.get('/orders')).items;
}
