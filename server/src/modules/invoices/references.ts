import type {Database} from '../../db/query.ts';
import {createValidationError, type FieldError} from '../../http/errors.ts';
import {selectResolvedProducts} from '../products/queries.ts';
import {selectSupplierById} from '../suppliers/queries.ts';
import {selectOrderSupplier} from './queries.ts';
import type {StoredInvoice} from './types.ts';

/**
 * Throws validation_failed for each id that the business does not have. Returns the invoice with the ids of merged
 * products replaced, and without a link to an order of another supplier.
 */
export async function resolveReferences(db: Database, invoice: StoredInvoice): Promise<StoredInvoice> {
  const {businessId, supplierId, orderId} = invoice;
  const errors: FieldError[] = [];
  const addError = (path: string, id: string): void => {
    errors.push({path, code: 'not_found', message: `${id} does not exist`});
  };

  if (supplierId && !(await selectSupplierById(db, businessId, supplierId)))
    addError('supplierId', supplierId);
  const order = orderId ? await selectOrderSupplier(db, businessId, orderId) : null;
  if (orderId && !order) addError('orderId', orderId);
  const productIds = invoice.lines.flatMap(line => line.productId ?? []);
  const products = await selectResolvedProducts(db, businessId, productIds);
  const lines = invoice.lines.map((line, index) => {
    if (!line.productId) return line;
    const product = products.get(line.productId);
    if (!product) addError(`lines.${index}.productId`, line.productId);
    return {...line, productId: product?.id ?? null};
  });
  if (errors.length > 0) throw createValidationError(errors);

  const isOrderOfOtherSupplier = supplierId !== null && order?.supplierId !== supplierId;
  return {...invoice, orderId: isOrderOfOtherSupplier ? null : orderId, lines};
}
