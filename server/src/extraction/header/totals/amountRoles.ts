import type {PageLayout} from '../../layout/types.ts';
import {hasAny, mergeMeanings, type Meaning} from '../cells/concepts.ts';
import {findLabelledCells, isLabel} from '../cells/findLabels.ts';
import type {AmountCell, LabelledCell} from '../cells/types.ts';

/** payable is the amount due, which may include earlier invoices or exclude payments. */
export type AmountRole =
  | 'total'
  | 'payable'
  | 'subtotal'
  | 'tax'
  | 'fee'
  | 'discount'
  | 'rounding'
  | 'payment'
  | 'balance'
  | 'other';

interface RoleReading {
  role: AmountRole;
  /** How specific the label is, from 0 to 5. */
  strength: number;
}

export interface Amount extends RoleReading, LabelledCell<AmountCell> {
  /** Unsigned. */
  cents: number;
  label: Meaning | undefined;
}

const RATE_TOTAL_STRENGTH = 2.5;

function readRole(label: Meaning): RoleReading | null {
  const isTotal = hasAny(label, 'total');
  const isSum = isTotal || hasAny(label, 'amount');
  const isDocument = hasAny(label, 'invoice', 'creditNote', 'document', 'receipt', 'deliveryNote');
  if (hasAny(label, 'carried', 'change')) return {role: 'other', strength: 5};
  if (hasAny(label, 'previous') || (hasAny(label, 'account') && hasAny(label, 'balance', 'total', 'due'))) {
    return {role: 'balance', strength: 5};
  }
  if (hasAny(label, 'tax') && hasAny(label, 'excluding')) {
    return {role: hasAny(label, 'fee', 'discount') ? readAdjustmentRole(label) : 'subtotal', strength: 5};
  }
  if (hasAny(label, 'including') && (isSum || hasAny(label, 'payable', 'net')) && !isIncludedTax(label)) {
    return {role: 'total', strength: 5};
  }
  if (hasAny(label, 'payable') || (hasAny(label, 'due') && (isSum || hasAny(label, 'balance')))) {
    return {role: hasAny(label, 'tax') && !hasAny(label, 'including') ? 'tax' : 'payable', strength: 4.5};
  }
  if (hasAny(label, 'quantity', 'price', 'taxId') && !(isTotal && hasAny(label, 'price')))
    return {role: 'other', strength: 3};
  if (hasAny(label, 'rounding') && isTotal) return {role: 'total', strength: 5};
  if (hasAny(label, 'discount', 'fee', 'rounding')) return {role: readAdjustmentRole(label), strength: 4};
  if (hasAny(label, 'subtotal')) return {role: 'subtotal', strength: 4.5};
  if (hasAny(label, 'gross') && hasAny(label, 'including')) return {role: 'total', strength: 4};
  if (hasAny(label, 'tax'))
    return {role: hasAny(label, 'rate') && !isSum ? 'other' : 'tax', strength: isTotal ? 5 : 4};
  if (hasAny(label, 'net') || (isTotal && hasAny(label, 'item'))) return {role: 'subtotal', strength: 4};
  if (hasAny(label, 'payment')) return {role: 'payment', strength: 4};
  if (hasAny(label, 'balance')) return {role: 'payable', strength: 2.5};
  if (hasAny(label, 'delivery')) return {role: 'fee', strength: 3};
  if ((isDocument || hasAny(label, 'final')) && (isSum || label.concepts.size > 1))
    return {role: 'total', strength: 5};
  if (isTotal) return {role: 'total', strength: 4};
  return isSum || hasAny(label, 'gross') ? {role: 'total', strength: 2} : null;
}

function readAdjustmentRole(label: Meaning): AmountRole {
  if (hasAny(label, 'rounding')) return 'rounding';
  return hasAny(label, 'discount') ? 'discount' : 'fee';
}

/** "VAT included in total" names the tax; "Total including VAT" names the total. Concepts are in reading order. */
function isIncludedTax(label: Meaning): boolean {
  const concepts = [...label.concepts];
  const sumIndex = concepts.findIndex(concept => ['total', 'amount', 'payable', 'net'].includes(concept));
  return concepts.indexOf('including') < sumIndex && hasAny(label, 'tax');
}

/** Returns the role that label gives an amount. Unknown words weaken it, as in "Total dairy". */
export function classifyLabel(label: Meaning): RoleReading | null {
  const reading = readRole(label);
  return reading && {...reading, strength: Math.max(0.5, reading.strength - Math.min(3, label.unknownCount))};
}

/** The labels of an amount, most direct first. A label at the start of a row applies to each of its amounts. */
function listLabels({
  leftLabel,
  upperLabel,
  isInline,
  cellsBefore,
  cellsAfter,
  columnDepth,
}: LabelledCell): Meaning[] {
  const nearestText = cellsBefore.find(
    cell => cell.kind === 'text' && (cell.unknownCount > 0 || isLabel(cell)),
  );
  const rowLabel = leftLabel ?? (isLabel(nearestText) ? nearestText : undefined);
  const isTableRow = [cellsBefore[0], cellsAfter[0]].some(cell => cell?.kind === 'amount');
  if (!rowLabel) return upperLabel ? [upperLabel] : [];
  if (!upperLabel || (isInline && !isTableRow)) return [rowLabel];
  if (!isTableRow) return columnDepth === 0 ? [rowLabel, upperLabel] : [rowLabel];
  return hasAny(rowLabel, 'total') ? [mergeMeanings([rowLabel, upperLabel])] : [upperLabel, rowLabel];
}

function classifyAmount(labelled: LabelledCell<AmountCell>): Amount {
  const readings = listLabels(labelled).flatMap(label => {
    const reading = classifyLabel(label);
    return reading ? [{...reading, label}] : [];
  });
  // A weak label beside the amount is often unrelated text, so a specific label above it wins.
  const reading = readings.find(({strength}) => strength >= 3) ?? readings[0];
  const {role, strength, label} = reading ?? {role: 'other', strength: 0, label: undefined};
  return {...labelled, cents: Math.abs(labelled.cell.cents), role, strength, label};
}

/** In a table of tax rates, each amount of the "Total" column is the total of one rate. */
function weakenRateTotal(amount: Amount, amounts: Amount[]): Amount {
  const isColumnTotal = ({role, label, upperLabel}: Amount): boolean =>
    role === 'total' && label === upperLabel;
  const isRateTotal =
    isColumnTotal(amount) &&
    amounts.some(
      other =>
        isColumnTotal(other) &&
        other.label === amount.label &&
        other.cents > 0 &&
        other.cents !== amount.cents,
    );
  return isRateTotal ? {...amount, strength: Math.min(RATE_TOTAL_STRENGTH, amount.strength)} : amount;
}

/** A till calls the change "Balance". It is the payment before it less the total. */
function markChange(amount: Amount, index: number, amounts: Amount[]): Amount {
  const payment = amounts[index - 1];
  const isChange =
    hasAny(amount.label, 'balance') &&
    payment?.role === 'payment' &&
    amounts.slice(0, index - 1).some(({cents}) => cents === payment.cents - amount.cents);
  return isChange ? {...amount, role: 'other', strength: 5} : amount;
}

export function findAmounts(pages: readonly PageLayout[]): Amount[] {
  return findLabelledCells(pages)
    .filter((labelled): labelled is LabelledCell<AmountCell> => labelled.cell.kind === 'amount')
    .map(classifyAmount)
    .map(markChange)
    .map((amount, _, amounts) => weakenRateTotal(amount, amounts));
}
