import {AMOUNT_SCALE, Decimal, sumDecimals} from './decimal.ts';
import type {LineKind} from './lineKinds.ts';
import {convertQuantity, isCountUnit, type Unit} from './units.ts';

/** Weighed goods rarely match the ordered weight exactly. */
const MEASURED_QUANTITY_TOLERANCE = '0.02';
/** The rounding that the line check also allows. */
const AMOUNT_TOLERANCE = '0.02';

export interface OrderedLine {
  productId: string;
  productName: string;
  quantity: string;
  unit: Unit;
  lastKnownPrice: string | null;
}

export interface BilledLine {
  productId: string | null;
  productName: string;
  kind: LineKind;
  quantity: string;
  unit: Unit;
  lineTotal: string;
  packQuantity: string | null;
  packUnit: Unit | null;
}

/** Quantities and prices are in `unit`. */
export type OrderDifference = {productName: string; unit: Unit} & (
  | {type: 'shortage' | 'excess'; orderedQuantity: string; billedQuantity: string}
  | {type: 'priceIncrease'; expectedPrice: string; billedPrice: string; extraCost: string}
  | {type: 'unitMismatch'; orderedQuantity: string}
);

function convertBilledQuantity(
  {quantity, unit, packQuantity, packUnit}: BilledLine,
  targetUnit: Unit,
): Decimal | null {
  const packContent = packQuantity && packUnit && convertQuantity(packQuantity, packUnit, targetUnit);
  return convertQuantity(quantity, unit, targetUnit) ?? (packContent ? packContent.times(quantity) : null);
}

function compareQuantity(ordered: OrderedLine, billedQuantity: Decimal): OrderDifference[] {
  const {productName, unit, quantity: orderedQuantity} = ordered;
  const tolerance = isCountUnit(unit) ? 0 : new Decimal(orderedQuantity).times(MEASURED_QUANTITY_TOLERANCE);
  if (billedQuantity.minus(orderedQuantity).abs().lte(tolerance)) return [];
  const type = billedQuantity.lt(orderedQuantity) ? 'shortage' : 'excess';
  return [{type, productName, unit, orderedQuantity, billedQuantity: billedQuantity.toFixed()}];
}

function comparePrice(
  ordered: OrderedLine,
  billedQuantity: Decimal,
  billedTotal: Decimal,
): OrderDifference[] {
  const {productName, unit, lastKnownPrice: expectedPrice} = ordered;
  if (expectedPrice === null || billedQuantity.isZero()) return [];
  const extraCost = billedTotal.minus(billedQuantity.times(expectedPrice));
  if (extraCost.lte(AMOUNT_TOLERANCE)) return [];
  const billedPrice = billedTotal.dividedBy(billedQuantity).toFixed();
  return [
    {
      type: 'priceIncrease',
      productName,
      unit,
      expectedPrice,
      billedPrice,
      extraCost: extraCost.toFixed(AMOUNT_SCALE),
    },
  ];
}

function compareProduct(ordered: OrderedLine, billedLines: BilledLine[]): OrderDifference[] {
  const quantities = billedLines.map(line => convertBilledQuantity(line, ordered.unit));
  if (!quantities.every(quantity => quantity !== null)) {
    return [
      {
        type: 'unitMismatch',
        productName: ordered.productName,
        unit: ordered.unit,
        orderedQuantity: ordered.quantity,
      },
    ];
  }
  const billedQuantity = sumDecimals(quantities);
  const billedTotal = sumDecimals(billedLines.map(line => line.lineTotal));
  return [...compareQuantity(ordered, billedQuantity), ...comparePrice(ordered, billedQuantity, billedTotal)];
}

/** One entry for each product. An order repeats a product after two of its products were merged. */
function combineOrderedLines(lines: readonly OrderedLine[]): Map<string, OrderedLine> {
  const linesByProductId = new Map<string, OrderedLine>();
  for (const line of lines) {
    const first = linesByProductId.get(line.productId);
    const addedQuantity = first && convertQuantity(line.quantity, line.unit, first.unit);
    const combined = first && {
      ...first,
      quantity: addedQuantity?.plus(first.quantity).toFixed() ?? first.quantity,
    };
    linesByProductId.set(line.productId, combined ?? line);
  }
  return linesByProductId;
}

/** What the invoice bills short of, beyond, or at a higher price than the order. Charges and credits are ignored. */
export function compareInvoiceWithOrder(
  orderedLines: readonly OrderedLine[],
  billedLines: readonly BilledLine[],
): OrderDifference[] {
  const orderedByProductId = combineOrderedLines(orderedLines);
  const productLines = billedLines.filter(line => line.kind === 'product');
  const unorderedLines = productLines.filter(
    line => line.productId === null || !orderedByProductId.has(line.productId),
  );
  return [
    ...[...orderedByProductId.values()].flatMap(ordered =>
      compareProduct(
        ordered,
        productLines.filter(line => line.productId === ordered.productId),
      ),
    ),
    ...unorderedLines.map(({productName, unit, quantity}): OrderDifference => ({
      type: 'excess',
      productName,
      unit,
      orderedQuantity: '0',
      billedQuantity: quantity,
    })),
  ];
}
