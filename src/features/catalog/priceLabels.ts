import type {PriceEntry} from '../../services/generatedApi';

export const TAX_INCLUDED_LABEL = 'incl. tax';

/** "Dale Dairy", or "Dale Dairy (incl. tax)". */
export function getSeriesLabel({supplierName, includesTax}: PriceEntry): string {
  return includesTax ? `${supplierName} (${TAX_INCLUDED_LABEL})` : supplierName;
}
