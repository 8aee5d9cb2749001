import type {PackSize} from '../../domain/packSize.ts';
import type {ExtractedHeader} from '../../extraction/types.ts';
import type {InvoiceLine} from './lineSchemas.ts';
import type {Invoice} from './schemas.ts';

export interface InvoiceKey {
  businessId: string;
  invoiceId: string;
}

export interface StoredLine extends Omit<
  InvoiceLine,
  'product' | 'suggestedProducts' | 'proposedPack' | 'previousPrice' | 'confidence' | 'fieldConfidence'
> {
  /** Null stands for a confidence of 1 in every field. */
  fieldConfidence: InvoiceLine['fieldConfidence'] | null;
  /** The pack size that extraction read, which can come from a column other than the description. */
  extractedPack: PackSize | null;
  /** True until the user or confirmation sets productId or newProduct; each fetch matches the line again. */
  isProductPending: boolean;
  /** The same for packQuantity and packUnit. */
  isPackPending: boolean;
}

/** An invoice as the database holds it, before matching. */
export interface StoredInvoice extends Pick<
  Invoice,
  | 'id'
  | 'businessId'
  | 'status'
  | 'failureReason'
  | 'version'
  | 'supplierId'
  | 'newSupplier'
  | 'orderId'
  | 'number'
  | 'date'
  | 'subtotal'
  | 'tax'
  | 'total'
  | 'pricesIncludeTax'
  | 'createdBy'
  | 'createdAt'
  | 'confirmedAt'
> {
  /** Null stands for the business's currency, until the user chooses one or confirms. */
  currency: string | null;
  /** True when confirmation computed `total`, which then follows the lines. */
  isTotalDerived: boolean;
  /** Null stands for a confidence of 1 in every field. */
  fieldConfidence: Invoice['fieldConfidence'] | null;
  extractionRaw: Pick<ExtractedHeader, 'currency' | 'adjustments' | 'fieldLocations'> | null;
  lines: StoredLine[];
}

export type MatchedLine = StoredLine & Pick<InvoiceLine, 'product' | 'proposedPack'>;

export interface MatchedInvoice extends StoredInvoice, Pick<Invoice, 'supplier'> {
  lines: MatchedLine[];
}
