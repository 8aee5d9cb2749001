import type {PriceEntry} from '../../services/generatedApi';

export const TAX_INCLUDED_LABEL = 'incl. tax';

/** Joins the parts that are set with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Dale Dairy", or "Dale Dairy (incl. tax)". */
export function getSeriesLabel({supplierName, includesTax}: PriceEntry): string {
  return includesTax ? `${supplierName} (${TAX_INCLUDED_LABEL})` : supplierName;
}
