import type {ReactElement} from 'react';
import {Decimal, type DecimalValue} from '../domain';
import {useFormatters} from '../hooks/useFormatters';
import {Badge} from './Badge';

export function PriceChangeBadge({changePct}: {changePct: DecimalValue}): ReactElement {
  const {formatPercent} = useFormatters();
  const change = new Decimal(changePct);
  if (change.isZero()) return <Badge label="No change" />;
  const label = formatPercent(change.abs());
  return change.isPositive() ? (
    <Badge tone="danger" icon="arrow-up" label={label} aria-label={`Up ${label}`} />
  ) : (
    <Badge tone="success" icon="arrow-down" label={label} aria-label={`Down ${label}`} />
  );
}
