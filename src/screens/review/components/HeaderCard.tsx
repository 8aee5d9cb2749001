import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {parseTypedDecimal} from '../../../domain';
import {getSupplierName, type DraftHeader} from '../../../features/invoiceDrafts/invoiceDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {joinDetails} from '../../../utils/text';
import {HeaderFields, type HeaderFieldsProps} from './HeaderFields';

interface HeaderCardProps extends HeaderFieldsProps {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

function HeaderSummary({
  header,
  hasErrors,
  onPress,
}: {
  header: DraftHeader;
  hasErrors: boolean;
  onPress(): void;
}): ReactElement {
  const {formatDate, formatMoney} = useFormatters();
  const {isNarrow} = useLayoutSize();
  const supplierName = getSupplierName(header);
  const total = parseTypedDecimal(header.total);
  const details = [
    header.number,
    header.date ? formatDate(header.date) : 'No date',
    total && formatMoney(total),
  ];
  return (
    <ListRow
      title={supplierName ?? 'No supplier'}
      titleBadge={header.newSupplier && <Badge tone="primary" label="New" />}
      subtitle={joinDetails(details)}
      leading={
        !isNarrow && (supplierName ? <Avatar name={supplierName} /> : <IconTile icon="storefront-outline" />)
      }
      trailing={<Icon name="create-outline" size={22} tone="primary" />}
      outline={hasErrors ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}

export function HeaderCard({isExpanded, onExpandedChange, ...fieldsProps}: HeaderCardProps): ReactElement {
  const {header, errors, onChange} = fieldsProps;
  if (!isExpanded)
    return (
      <HeaderSummary
        header={header}
        hasErrors={Object.keys(errors).length > 0}
        onPress={() => onExpandedChange(true)}
      />
    );

  function collapse(): void {
    if (header.lowConfidenceFields.length > 0) onChange({lowConfidenceFields: []});
    onExpandedChange(false);
  }

  return (
    <Card isPadded={false} className="gap-3 px-4 pb-1 pt-1.5">
      <View className="-mb-2 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="section" className="shrink">
          Invoice details
        </Text>
        <Button
          variant="text"
          size="small"
          label="Hide"
          trailingIcon="chevron-up"
          aria-label="Hide invoice details"
          onPress={collapse}
        />
      </View>
      <HeaderFields {...fieldsProps} />
    </Card>
  );
}
