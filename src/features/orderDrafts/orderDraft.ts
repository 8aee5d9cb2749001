import {z} from 'zod';
import {UNITS} from '../../domain';
import type {OrderCreation, PurchaseOrder} from '../../services/generatedApi';
import type {DraftType} from '../drafts/useDrafts';

const orderDraftLineSchema = z.object({
  /** Equal to productId, except on a product's second line, which merging two products can leave. */
  key: z.string(),
  productId: z.string(),
  productName: z.string(),
  quantity: z.string(),
  unit: z.enum(UNITS),
  /** Per `unit`. Used while the supplier's order guide is unavailable. */
  lastKnownPrice: z.string().nullable(),
});
export type OrderDraftLine = z.infer<typeof orderDraftLineSchema>;

const orderDraftSchema = z.object({
  id: z.string(),
  /** The order's version when editing began. Null until a createOrder write is queued. */
  version: z.number().nullable(),
  number: z.string().nullable(),
  supplierId: z.string(),
  supplierName: z.string(),
  lines: z.array(orderDraftLineSchema),
  note: z.string(),
  deliveryDate: z.string().nullable(),
});
export type OrderDraft = z.infer<typeof orderDraftSchema>;

/** Holds only the edits that have not been handed to the write queue. */
export const ORDER_DRAFT_TYPE: DraftType<OrderDraft> = {name: 'order', version: 1, schema: orderDraftSchema};

export function createEmptyDraft(id: string, supplier: {id: string; name: string}): OrderDraft {
  return {
    id,
    version: null,
    number: null,
    supplierId: supplier.id,
    supplierName: supplier.name,
    lines: [],
    note: '',
    deliveryDate: null,
  };
}

export function createDraftFromOrder(order: PurchaseOrder): OrderDraft {
  const {id, version, number, supplierId, supplierName, note, deliveryDate} = order;
  const lines = order.lines.map(({productId, productName, quantity, unit, lastKnownPrice}, index) => {
    const isFirstOfProduct = order.lines.findIndex(other => other.productId === productId) === index;
    const key = isFirstOfProduct ? productId : `${productId}/${index}`;
    return {key, productId, productName, quantity, unit, lastKnownPrice};
  });
  return {
    id,
    version,
    number: number || null,
    supplierId,
    supplierName,
    lines,
    note: note ?? '',
    deliveryDate,
  };
}

/** Keeps the supplier, lines and note. The delivery date belongs to the source order alone. */
export function duplicateOrder(order: PurchaseOrder, id: string): OrderDraft {
  return {...createDraftFromOrder(order), id, version: null, number: null, deliveryDate: null};
}

export function changeSupplier(draft: OrderDraft, supplier: {id: string; name: string}): OrderDraft {
  if (supplier.id === draft.supplierId) return draft;
  const lines = draft.lines.map(line => ({...line, lastKnownPrice: null}));
  return {...draft, supplierId: supplier.id, supplierName: supplier.name, lines};
}

/** Such a draft is never stored or queued. */
export function isNewAndEmpty({version, lines, note}: OrderDraft): boolean {
  return version === null && lines.length === 0 && note.trim() === '';
}

export function getOrderContent({
  supplierId,
  note,
  deliveryDate,
  lines,
}: OrderDraft): Omit<OrderCreation, 'id'> {
  return {
    supplierId,
    note: note.trim() || null,
    deliveryDate,
    lines: lines.map(({productId, quantity, unit}) => ({productId, quantity, unit})),
  };
}
