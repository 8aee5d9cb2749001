import {getDisplayPrice, type Unit} from '../../domain';
import type {Formatters} from '../../utils/formatters';

export interface PriceChange {
  previousPrice: string;
  newPrice: string;
  baseUnit: Unit;
  includesTax: boolean;
}

/** £7.20 → £8.10/kg */
export function formatPriceChange(change: PriceChange, formatters: Formatters): string {
  const {previousPrice, newPrice, baseUnit, includesTax} = change;
  const previousText = formatters.formatUnitPrice(getDisplayPrice(previousPrice, baseUnit));
  const newText = formatters.formatPricePerUnit(newPrice, baseUnit);
  return `${previousText}\u00a0→\u00a0${newText}${includesTax ? ' incl. tax' : ''}`;
}
