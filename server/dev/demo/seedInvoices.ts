import {setTimeout as sleep} from 'node:timers/promises';
import {addDays} from '../../src/domain/calendar.ts';
import {AMOUNT_SCALE, sumDecimals} from '../../src/domain/decimal.ts';
import type {BusinessScope} from '../../src/http/access.ts';
import {setAlertRead} from '../../src/modules/alerts/service.ts';
import {getInvoice} from '../../src/modules/invoices/readService.ts';
import type {Invoice} from '../../src/modules/invoices/schemas.ts';
import {confirmInvoice, createInvoice, uploadInvoice} from '../../src/modules/invoices/service.ts';
import {renderInvoicePdf} from '../documents/renderInvoice.ts';
import {createDemoDeliveries, createDemoDelivery, type DemoDelivery} from './demoDeliveries.ts';
import {DEMO_SUPPLIERS} from './demoSuppliers.ts';
import type {DemoCatalog} from './seedCatalog.ts';

const UNREAD_ALERT_DAYS = 7;
const POLL_INTERVAL_MS = 50;

async function uploadDelivery(
  scope: BusinessScope,
  {supplier, number, date, lines}: DemoDelivery,
): Promise<Invoice> {
  const {name, currency} = scope.business;
  const pdf = await renderInvoicePdf({
    supplier: {name: supplier.details.name},
    customer: {name},
    number,
    date,
    currency,
    taxRatePct: supplier.taxRatePct,
    lines: lines.map(({item: {description, unit}, quantity, unitPrice}) => ({
      description,
      unit,
      quantity,
      unitPrice,
    })),
  });
  let invoice = await uploadInvoice(scope, {contents: [pdf]});
  while (invoice.status === 'processing') {
    await sleep(POLL_INTERVAL_MS);
    invoice = await getInvoice(scope, invoice.id);
  }
  return invoice;
}

/** Each supplier's latest delivery is an upload, and so has a page image. The others are manual entries. */
async function confirmDelivery(
  scope: BusinessScope,
  catalog: DemoCatalog,
  delivery: DemoDelivery,
): Promise<void> {
  const {supplier, number, date, lines} = delivery;
  const invoice = delivery.isLatest ? await uploadDelivery(scope, delivery) : await createInvoice(scope, {});
  const subtotal = sumDecimals(lines.map(line => line.lineTotal));
  const tax = subtotal.times(supplier.taxRatePct).dividedBy(100).toFixed(AMOUNT_SCALE);
  const {alerts} = await confirmInvoice(scope, invoice.id, {
    version: invoice.version,
    supplierId: catalog.getSupplierId(supplier),
    number,
    date,
    subtotal: subtotal.toFixed(AMOUNT_SCALE),
    tax,
    total: subtotal.plus(tax).toFixed(AMOUNT_SCALE),
    lines: lines.map(({item, ...amounts}, index) => ({
      ...amounts,
      id: invoice.lines[index]?.id,
      rawDescription: item.description,
      productId: catalog.getProductId(item),
      unit: item.unit,
      packQuantity: item.pack?.quantity ?? null,
      packUnit: item.pack?.unit ?? null,
    })),
  });
  if (date < addDays(scope.today, -UNREAD_ALERT_DAYS)) {
    for (const alert of alerts) await setAlertRead(scope, alert.id, true);
  }
}

/** Confirms a year of invoices, and leaves two from today to review. Requires a running worker. */
export async function seedInvoices(scope: BusinessScope, catalog: DemoCatalog): Promise<void> {
  for (const delivery of createDemoDeliveries(scope.today)) await confirmDelivery(scope, catalog, delivery);
  for (const supplier of DEMO_SUPPLIERS.slice(-2)) {
    await uploadDelivery(scope, createDemoDelivery(supplier, scope.today, 0));
  }
}
