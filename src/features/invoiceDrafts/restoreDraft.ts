import type {Invoice} from '../../services/generatedApi';
import {createInvoiceOverlay} from '../../sync/overlays/invoices';
import type {OverlayContext} from '../../sync/overlays/overlay';
import {createDraft} from './createDraft';
import type {InvoiceDraft} from './invoiceDraft';
import {proposeProduct} from './lineEdits';
import type {InvoiceSave} from './useInvoiceWrites';

/** The draft that a rejected save carried, on the version that it was based on. */
export function restoreDraft(invoice: Invoice, write: InvoiceSave, context: OverlayContext): InvoiceDraft {
  const {version = invoice.version, lines: inputs, total = invoice.total} = write.args.body;
  const saved = createInvoiceOverlay(context).update(invoice, write) ?? invoice;
  const draft = createDraft({...saved, status: 'confirmed', printedCurrency: null});
  return {
    ...draft,
    baseStatus: invoice.status === 'confirmed' ? 'confirmed' : 'review',
    version,
    header: {...draft.header, total: total ?? ''},
    lines: draft.lines.map((line, index) =>
      inputs && inputs[index]?.productId === undefined ? proposeProduct(line) : line,
    ),
  };
}
