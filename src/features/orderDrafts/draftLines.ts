import {Decimal, getDisplayUnit, getPriceInUnit, MAX_LINE_COUNT, type Unit} from '../../domain';
import type {LineProduct, OrderGuideItem} from '../../services/generatedApi';
import type {OrderDraft, OrderDraftLine} from './orderDraft';

/** A supplier's order guide by product id, the most often bought first. */
export type GuideIndex = ReadonlyMap<string, OrderGuideItem>;

export function getQuantityStep(unit: Unit): string {
  return unit === 'g' || unit === 'ml' ? '100' : '1';
}

/** A line with the usual quantity, in the unit of the last purchase. */
export function createGuideLine(item: OrderGuideItem): OrderDraftLine {
  const {productId, productName, unit, medianQuantity} = item;
  const quantity = medianQuantity ?? getQuantityStep(unit);
  return {key: productId, productId, productName, quantity, unit, lastKnownPrice: getPriceInUnit(item, unit)};
}

export function createProductLine(
  {id, name, baseUnit}: LineProduct,
  guide: GuideIndex | undefined,
): OrderDraftLine {
  const item = guide?.get(id);
  if (item) return createGuideLine(item);
  const unit = getDisplayUnit(baseUnit);
  return {key: id, productId: id, productName: name, quantity: '1', unit, lastKnownPrice: null};
}

/** Appends the lines that the draft does not have yet, up to MAX_LINE_COUNT. */
export function addLines(draft: OrderDraft, lines: OrderDraftLine[]): OrderDraft {
  const keys = new Set(draft.lines.map(line => line.key));
  return {
    ...draft,
    lines: [...draft.lines, ...lines.filter(line => !keys.has(line.key))].slice(0, MAX_LINE_COUNT),
  };
}

/** Replaces the line with the same key, or appends `line`. A quantity of 0 removes it. */
export function setLine(draft: OrderDraft, line: OrderDraftLine): OrderDraft {
  if (new Decimal(line.quantity).isZero()) {
    return {...draft, lines: draft.lines.filter(({key}) => key !== line.key)};
  }
  const lines = draft.lines.map(other => (other.key === line.key ? line : other));
  return addLines({...draft, lines}, [line]);
}

/** The supplier's current price of the line's product per `unit`, or null when there is none. */
export function getLinePrice(line: OrderDraftLine, unit: Unit, guide: GuideIndex | undefined): string | null {
  const item = guide?.get(line.productId);
  if (item) return getPriceInUnit(item, unit);
  return unit === line.unit ? line.lastKnownPrice : null;
}

export function refreshPrices(lines: OrderDraftLine[], guide: GuideIndex | undefined): OrderDraftLine[] {
  return lines.map(line => {
    const lastKnownPrice = getLinePrice(line, line.unit, guide);
    return lastKnownPrice === line.lastKnownPrice ? line : {...line, lastKnownPrice};
  });
}
