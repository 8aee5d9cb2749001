import {addDays} from '../../src/domain/calendar.ts';
import {AMOUNT_SCALE, Decimal} from '../../src/domain/decimal.ts';
import {DEMO_SUPPLIERS, HISTORY_DAYS, type DemoItem, type DemoSupplier} from './demoSuppliers.ts';

/** Trade by calendar month, January first. */
const SEASONAL_FACTORS = [0.85, 0.9, 0.95, 1, 1.05, 1.1, 1.2, 1.25, 1.05, 1, 1, 1.3];
/** Varies quantities from one delivery to the next, with the same result on every run. */
const QUANTITY_FACTORS = [1, 0.85, 1.15, 1, 1.25, 0.9, 1];

export interface DemoDelivery {
  supplier: DemoSupplier;
  number: string;
  date: string;
  isLatest: boolean;
  lines: {item: DemoItem; quantity: string; unitPrice: string; lineTotal: string}[];
}

function getUnitPrice(item: DemoItem, daysAgo: number): string {
  const price = item.prices.findLast(([startDaysAgo]) => startDaysAgo >= daysAgo);
  if (!price) throw new Error(`${item.productName} has no price at daysAgo ${daysAgo}`);
  return price[1];
}

export function createDemoDelivery(supplier: DemoSupplier, today: string, daysAgo: number): DemoDelivery {
  const date = addDays(today, -daysAgo);
  const sequence = Math.ceil((HISTORY_DAYS - daysAgo) / supplier.intervalDays);
  const seasonalFactor = SEASONAL_FACTORS[new Date(date).getUTCMonth()] ?? 1;
  const lines = supplier.items.map((item, index) => {
    const quantityFactor = QUANTITY_FACTORS[(sequence + index * 2) % QUANTITY_FACTORS.length] ?? 1;
    const quantity = String(Math.round(item.usualQuantity * seasonalFactor * quantityFactor));
    const unitPrice = getUnitPrice(item, daysAgo);
    return {
      item,
      quantity,
      unitPrice,
      lineTotal: new Decimal(quantity).times(unitPrice).toFixed(AMOUNT_SCALE),
    };
  });
  const number = `${supplier.numberPrefix}${HISTORY_DAYS - daysAgo + 100}`;
  return {supplier, number, date, isLatest: daysAgo === supplier.lastDeliveryDaysAgo, lines};
}

/** A year of deliveries from every supplier, oldest first. */
export function createDemoDeliveries(today: string): DemoDelivery[] {
  const deliveries: DemoDelivery[] = [];
  for (const supplier of DEMO_SUPPLIERS) {
    for (
      let daysAgo = supplier.lastDeliveryDaysAgo;
      daysAgo <= HISTORY_DAYS;
      daysAgo += supplier.intervalDays
    ) {
      deliveries.push(createDemoDelivery(supplier, today, daysAgo));
    }
  }
  return deliveries.sort((first, second) => first.date.localeCompare(second.date));
}
