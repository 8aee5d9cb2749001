import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Chip} from '../../../components/Chip';
import {DateField} from '../../../components/form/DateField';
import {DecimalField} from '../../../components/form/DecimalField';
import {PickerField} from '../../../components/form/PickerField';
import {TextField} from '../../../components/form/TextField';
import {addDays, MAX_NAME_LENGTH, type Decimal} from '../../../domain';
import {SupplierPickerSheet} from '../../../features/catalog/SupplierPickerSheet';
import type {DraftProblem, HeaderErrors} from '../../../features/invoiceDrafts/draftErrors';
import {
  getSupplierName,
  type DraftHeader,
  type HeaderField,
} from '../../../features/invoiceDrafts/invoiceDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {LOW_CONFIDENCE_MESSAGE} from '../reviewMessages';
import {CurrencyChoice, CurrencyTaxFields} from './CurrencyFields';
import {FieldRow} from './FieldRow';
import {ScrollTarget} from './ScrollTarget';

const MIN_FIELD_WIDTH = 150;
/** The Today and Yesterday chips fit side by side under the date. */
const MIN_WIDTH_WITH_DATE_CHIPS = 190;
const MIN_AMOUNT_WIDTH = 110;

export interface HeaderFieldsProps {
  header: DraftHeader;
  errors: HeaderErrors;
  scrollTarget: DraftProblem | undefined;
  today: string;
  /** The sum of lines and tax, which an empty total becomes. */
  expectedTotal: Decimal;
  onChange(changes: Partial<DraftHeader>): void;
  onFieldFocus(field: HeaderField): void;
}

export function HeaderFields({
  header,
  errors,
  scrollTarget,
  today,
  expectedTotal,
  onChange,
  onFieldFocus,
}: HeaderFieldsProps): ReactElement {
  const [isSupplierPickerOpen, setIsSupplierPickerOpen] = useState(false);
  const {formatAmount} = useFormatters();
  const supplierName = getSupplierName(header);

  function getScrollTrigger(...fields: (keyof HeaderErrors)[]): DraftProblem | undefined {
    const isTarget =
      scrollTarget?.area === 'header' && fields.some(field => field === scrollTarget.field && errors[field]);
    return isTarget ? scrollTarget : undefined;
  }

  function getWarning(field: HeaderField, value: string | null | undefined): string | undefined {
    if (!header.lowConfidenceFields.includes(field)) return undefined;
    return value ? LOW_CONFIDENCE_MESSAGE : 'Not found on the page.';
  }

  return (
    <>
      {header.printedCurrency !== null && (
        <ScrollTarget trigger={getScrollTrigger('currency')}>
          <CurrencyChoice
            currency={header.currency}
            printedCurrency={header.printedCurrency}
            error={errors.currency}
            onChange={onChange}
          />
        </ScrollTarget>
      )}
      <ScrollTarget trigger={getScrollTrigger('supplier')}>
        <PickerField
          label="Supplier"
          placeholder="Choose a supplier"
          valueLabel={supplierName}
          badge={header.newSupplier && <Badge tone="primary" label="New" />}
          error={errors.supplier}
          warning={getWarning('supplier', supplierName)}
          onPress={() => {
            onFieldFocus('supplier');
            setIsSupplierPickerOpen(true);
          }}
        />
      </ScrollTarget>
      <ScrollTarget trigger={getScrollTrigger('date')}>
        <FieldRow minFieldWidth={header.date === null ? MIN_WIDTH_WITH_DATE_CHIPS : MIN_FIELD_WIDTH}>
          <View onTouchStart={() => onFieldFocus('date')}>
            <DateField
              label="Date"
              placeholder="Choose"
              value={header.date}
              maximumDate={today}
              error={errors.date}
              warning={getWarning('date', header.date)}
              onChange={date => onChange({date})}
            />
            {header.date === null && (
              <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
                <Chip label="Today" onPress={() => onChange({date: today})} />
                <Chip label="Yesterday" onPress={() => onChange({date: addDays(today, -1)})} />
              </View>
            )}
          </View>
          <TextField
            label="Invoice number"
            kind="reference"
            placeholder="Optional"
            value={header.number}
            maxLength={MAX_NAME_LENGTH}
            warning={getWarning('number', header.number)}
            returnKeyType="done"
            onFocus={() => onFieldFocus('number')}
            onChangeText={number => onChange({number})}
          />
        </FieldRow>
      </ScrollTarget>
      <ScrollTarget trigger={getScrollTrigger('tax', 'total')}>
        <FieldRow minFieldWidth={MIN_AMOUNT_WIDTH}>
          <DecimalField
            isMoney
            isSigned
            label="Tax"
            placeholder={formatAmount('0')}
            value={header.tax}
            error={errors.tax}
            onFocus={() => onFieldFocus('total')}
            onChangeText={tax => onChange({tax})}
          />
          <DecimalField
            isMoney
            isSigned
            label="Total"
            placeholder={formatAmount(expectedTotal)}
            value={header.total}
            error={errors.total}
            warning={getWarning('total', header.total)}
            onFocus={() => onFieldFocus('total')}
            onChangeText={total => onChange({total})}
          />
        </FieldRow>
      </ScrollTarget>
      <CurrencyTaxFields header={header} onChange={onChange} />
      <SupplierPickerSheet
        visible={isSupplierPickerOpen}
        value={header.supplier?.id}
        onSelect={supplier => onChange({supplier, newSupplier: null})}
        onCreate={name => onChange({supplier: null, newSupplier: {name, taxId: header.newSupplier?.taxId}})}
        onClose={() => setIsSupplierPickerOpen(false)}
      />
    </>
  );
}
