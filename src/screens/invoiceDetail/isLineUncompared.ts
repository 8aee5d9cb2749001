import {getLineWarnings} from '../../domain';
import type {InvoiceLine} from '../../services/generatedApi';

/** True for a tracked line whose unit does not convert to its product's, so that it has no price point. */
export function isLineUncompared(line: InvoiceLine): boolean {
  return getLineWarnings(line, line.product?.baseUnit ?? null).some(
    ({code}) => code === 'pack_size_required' || code === 'unit_not_convertible',
  );
}
