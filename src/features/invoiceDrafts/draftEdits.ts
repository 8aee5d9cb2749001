import {Decimal, getPackSize} from '../../domain';
import type {InvoiceLine, InvoicePreview, TotalsAdjustment} from '../../services/generatedApi';
import {createBlankLine} from './createDraft';
import type {DraftHeader, DraftLine, InvoiceDraft} from './invoiceDraft';
import {resetSupplierMatch} from './lineEdits';

export type DraftEdit = (draft: InvoiceDraft) => InvoiceDraft;
export type LineEdit = (line: DraftLine) => DraftLine;

/** The fields that select the price series with which the lines are compared. */
const SERIES_FIELDS = ['supplier', 'date', 'currency', 'pricesIncludeTax'] as const;
const DUPLICATE_FIELDS = ['supplier', 'number'] as const;

/** Withdraws what the server derived from the changed fields, until the next preview. */
export function editHeader(draft: InvoiceDraft, changes: Partial<DraftHeader>): InvoiceDraft {
  const lowConfidenceFields = draft.header.lowConfidenceFields.filter(field => !(field in changes));
  // A linked order belongs to the previous supplier.
  const isSameSupplier = changes.supplier === undefined || changes.supplier?.id === draft.header.supplier?.id;
  const orderId = isSameSupplier ? draft.header.orderId : null;
  const header = {...draft.header, lowConfidenceFields, orderId, ...changes};
  const isChanged = (field: keyof DraftHeader): boolean =>
    JSON.stringify(header[field]) !== JSON.stringify(draft.header[field]);
  // The pack sizes of a confirmed invoice were accepted by the user, and do not come from an alias.
  const lines =
    isSameSupplier || draft.baseStatus === 'confirmed' ? draft.lines : draft.lines.map(resetSupplierMatch);
  return {
    ...draft,
    header,
    lines: SERIES_FIELDS.some(isChanged) ? lines.map(line => ({...line, previousPrice: null})) : lines,
    duplicate: DUPLICATE_FIELDS.some(isChanged) ? null : draft.duplicate,
  };
}

/** The other lines keep their identity, so that their cards do not re-render. */
export function editLine(draft: InvoiceDraft, lineId: string, edit: LineEdit): InvoiceDraft {
  return {...draft, lines: draft.lines.map(line => (line.id === lineId ? edit(line) : line))};
}

export function insertLine(draft: InvoiceDraft, line: DraftLine, index = draft.lines.length): InvoiceDraft {
  return {...draft, lines: [...draft.lines.slice(0, index), line, ...draft.lines.slice(index)]};
}

export function deleteLine(draft: InvoiceDraft, lineId: string): InvoiceDraft {
  return {...draft, lines: draft.lines.filter(line => line.id !== lineId)};
}

export function createAdjustmentLine(id: string, {description, amount}: TotalsAdjustment): DraftLine {
  const value = new Decimal(amount);
  return {
    ...createBlankLine(id),
    rawDescription: description,
    kind: value.isNegative() ? 'credit' : 'charge',
    quantity: '1',
    unitPrice: value.abs().toFixed(),
    lineTotal: value.abs().toFixed(),
    matchSource: 'user',
  };
}

function applyLinePreview(line: DraftLine, preview: InvoiceLine): DraftLine {
  const updated: DraftLine = {
    ...line,
    product: preview.product,
    newProduct: preview.newProduct,
    matchSource: line.matchSource === 'user' ? 'user' : 'server',
    suggestedProducts: preview.suggestedProducts,
    previousPrice: preview.previousPrice?.normalizedPrice ?? null,
    pack: line.packText === null ? getPackSize(preview) : line.pack,
  };
  return JSON.stringify(updated) === JSON.stringify(line) ? line : updated;
}

/** Takes the server's matches, previous prices and duplicate. Nothing that the user typed changes. */
export function applyPreview(
  draft: InvoiceDraft,
  {supplier, duplicate, lines}: InvoicePreview,
): InvoiceDraft {
  const previews = new Map(lines.map(line => [line.id, line]));
  const isSupplierResolved = supplier !== null && draft.header.supplier === null;
  return {
    ...draft,
    duplicate,
    header: isSupplierResolved ? {...draft.header, supplier, newSupplier: null} : draft.header,
    lines: draft.lines.map(line => {
      const preview = previews.get(line.id);
      return preview ? applyLinePreview(line, preview) : line;
    }),
  };
}
