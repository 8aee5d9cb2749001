import {
  checkInvoiceTotal,
  computeLineAmount,
  Decimal,
  parseTypedDecimal,
  type AmountField,
  type PricedLine,
  type TotalCheck,
} from '../../domain';
import type {DraftLine, InvoiceDraft} from './invoiceDraft';

function parseAmounts(line: DraftLine): Parameters<typeof computeLineAmount>[0] {
  const lineTotal = parseTypedDecimal(line.lineTotal);
  return {
    kind: line.kind,
    quantity: parseTypedDecimal(line.quantity),
    unitPrice: parseTypedDecimal(line.unitPrice),
    discountPct: parseTypedDecimal(line.discountPct),
    lineTotal: lineTotal && line.kind === 'credit' ? new Decimal(lineTotal).negated().toFixed() : lineTotal,
  };
}

/** The line as the shared rules take it. An amount that is empty or no number counts as 0. */
export function toPricedLine(line: DraftLine): Required<PricedLine> {
  const {kind, quantity, unitPrice, discountPct, lineTotal} = parseAmounts(line);
  return {
    kind,
    quantity: quantity ?? '0',
    unit: line.unit,
    unitPrice: unitPrice ?? '0',
    discountPct: discountPct ?? null,
    lineTotal: lineTotal ?? '0',
    packQuantity: line.pack?.quantity ?? null,
    packUnit: line.pack?.unit ?? null,
    proposedPack: line.proposedPack,
  };
}

export function checkDraftTotal({header, lines}: Pick<InvoiceDraft, 'header' | 'lines'>): TotalCheck {
  return checkInvoiceTotal({
    lines: lines.map(toPricedLine),
    tax: parseTypedDecimal(header.tax),
    total: parseTypedDecimal(header.total),
    pricesIncludeTax: header.pricesIncludeTax,
  });
}

function chooseComputedField(line: DraftLine, editedField: AmountField): AmountField {
  if (editedField === 'quantity')
    return line.unitPrice === '' && line.lineTotal !== '' ? 'unitPrice' : 'lineTotal';
  if (editedField === 'unitPrice')
    return line.quantity === '' && line.lineTotal !== '' ? 'quantity' : 'lineTotal';
  return line.quantity === '' && line.unitPrice !== '' ? 'quantity' : 'unitPrice';
}

/** Keeps a printed price or quantity that gives the total exactly: 82.40 ÷ 4.36 kg is 18.90, not 18.8991. */
export function fillAmount(line: DraftLine, field: AmountField): DraftLine {
  const amounts = parseAmounts(line);
  const isExact = amounts.lineTotal !== null && computeLineAmount(amounts, 'lineTotal') === amounts.lineTotal;
  const value = isExact ? null : computeLineAmount(amounts, field);
  return value === null ? line : {...line, [field]: new Decimal(value).abs().toFixed()};
}

/** Sets one of quantity, unitPrice and lineTotal, and fills another from the remaining two. */
export function setLineAmount(line: DraftLine, field: AmountField, value: string): DraftLine {
  let computed = line.computedAmount;
  if (computed === null || computed.field === field || line[computed.field] === '') {
    const computedField = chooseComputedField(line, field);
    computed = {field: computedField, originalValue: line[computedField]};
  }
  const edited: DraftLine = {
    ...line,
    [field]: value,
    [computed.field]: computed.originalValue,
    computedAmount: computed,
    lowConfidenceFields: line.lowConfidenceFields.filter(other => other !== field),
  };
  return fillAmount(edited, computed.field);
}
