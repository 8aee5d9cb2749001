import {UNCATEGORIZED_KEY} from '../categories/schemas.ts';
import type {ReportFilter} from './schemas.ts';

/** Selects the confirmed invoices `i` of a ReportFilter. Uses $1 to $5. */
export const INVOICE_CONDITION = `i.business_id = $1 AND i.status = 'confirmed'
  AND ($2::date IS NULL OR i.date >= $2) AND ($3::date IS NULL OR i.date <= $3)
  AND ($4::uuid IS NULL OR i.supplier_id = $4) AND ($5::text IS NULL OR i.currency = $5)`;

/**
 * Selects the products `p` of a ReportFilter; a row without a product is uncategorised. Uses $6 and $7. With `=`,
 * the planner would start from the products and fetch each of their lines and invoices by index.
 */
export const CATEGORY_CONDITION = '(($6::uuid IS NULL AND NOT $7) OR p.category_id IS NOT DISTINCT FROM $6)';

/** The values of $1 to $5. */
export function getInvoiceValues(
  businessId: string,
  {from, to, supplierId, currency}: ReportFilter,
): unknown[] {
  return [businessId, from, to, supplierId, currency];
}

/** The values of $1 to $7. */
export function getFilterValues(businessId: string, filter: ReportFilter): unknown[] {
  const isUncategorized = filter.categoryId === UNCATEGORIZED_KEY;
  return [
    ...getInvoiceValues(businessId, filter),
    isUncategorized ? null : filter.categoryId,
    isUncategorized,
  ];
}
