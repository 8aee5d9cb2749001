import type {ReactElement} from 'react';
import {OptionSheet} from '../../../components/overlay/OptionSheet';
import {UNIT_OPTIONS} from '../../../features/catalog/unitOptions';
import {getLinePrice, type GuideIndex} from '../../../features/orderDrafts/draftLines';
import type {OrderDraftLine} from '../../../features/orderDrafts/orderDraft';
import {useFormatters} from '../../../hooks/useFormatters';

interface UnitSheetProps {
  visible: boolean;
  line: OrderDraftLine;
  guide: GuideIndex | undefined;
  onChange(line: OrderDraftLine): void;
  onClose(): void;
}

/** Lists the units that have a price first. Choosing one keeps the line's number. */
export function UnitSheet({visible, line, guide, onChange, onClose}: UnitSheetProps): ReactElement {
  const {formatUnitPrice} = useFormatters();
  const pricedOptions = UNIT_OPTIONS.flatMap(option => {
    const price = getLinePrice(line, option.value, guide);
    return price === null
      ? []
      : [{...option, description: `${option.description} · ${formatUnitPrice(price)}`}];
  });
  const unpricedOptions = UNIT_OPTIONS.filter(({value}) => getLinePrice(line, value, guide) === null);
  return (
    <OptionSheet
      visible={visible}
      title="Order by"
      subtitle={line.productName}
      options={[...pricedOptions, ...unpricedOptions]}
      value={line.unit}
      onSelect={unit => onChange({...line, unit, lastKnownPrice: getLinePrice(line, unit, guide)})}
      onClose={onClose}
    />
  );
}
