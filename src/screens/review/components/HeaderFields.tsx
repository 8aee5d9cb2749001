import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {DateField} from '../../../components/form/DateField';
import {DecimalField} from '../../../components/form/DecimalField';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {PickerField} from '../../../components/form/PickerField';
import {SelectField} from '../../../components/form/SelectField';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {TextField} from '../../../components/form/TextField';
import {Text} from '../../../components/Text';
import {addDays, MAX_NAME_LENGTH, type Decimal} from '../../../domain';
import {CURRENCY_OPTIONS} from '../../../features/auth/businessForm';
import {SupplierPickerSheet} from '../../../features/catalog/SupplierPickerSheet';
import type {HeaderErrors} from '../../../features/invoiceDrafts/draftErrors';
import {
  getSupplierName,
  type DraftHeader,
  type HeaderField,
} from '../../../features/invoiceDrafts/invoiceDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {LOW_CONFIDENCE_MESSAGE} from '../reviewMessages';
import {FieldRow} from './FieldRow';

const MIN_FIELD_WIDTH = 150;
const MIN_AMOUNT_WIDTH = 110;

export interface HeaderFieldsProps {
  header: DraftHeader;
  errors: HeaderErrors;
  today: string;
  /** The sum of lines and tax, which an empty total becomes. */
  expectedTotal: Decimal;
  onChange(changes: Partial<DraftHeader>): void;
  onFieldFocus(field: HeaderField): void;
}

export function HeaderFields({
  header,
  errors,
  today,
  expectedTotal,
  onChange,
  onFieldFocus,
}: HeaderFieldsProps): ReactElement {
  const [isSupplierPickerOpen, setIsSupplierPickerOpen] = useState(false);
  const [hasExtraFields, setHasExtraFields] = useState(false);
  const {formatAmount} = useFormatters();
  const {currency, printedCurrency} = header;
  const supplierName = getSupplierName(header);
  const setCurrency = (code: string): void => onChange({currency: code, printedCurrency: null});

  function getWarning(field: HeaderField, value: string | null | undefined): string | undefined {
    if (!header.lowConfidenceFields.includes(field)) return undefined;
    return value ? LOW_CONFIDENCE_MESSAGE : 'Not found on the page.';
  }

  return (
    <>
      {printedCurrency !== null && (
        <FieldFrame
          label="Currency"
          error={errors.currency}
          warning={`The page shows ${printedCurrency}, not ${currency}. Nothing is converted.`}>
          <View className="flex-row gap-2.5">
            <Button
              variant="secondary"
              size="small"
              className="flex-1"
              label={`Use ${printedCurrency}`}
              onPress={() => setCurrency(printedCurrency)}
            />
            <Button
              variant="secondary"
              size="small"
              className="flex-1"
              label={`Keep ${currency}`}
              onPress={() => setCurrency(currency)}
            />
          </View>
        </FieldFrame>
      )}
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
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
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
      {header.date === null && (
        <View className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
          <Text variant="detail" tone="muted">
            Dated
          </Text>
          <Chip label="Today" onPress={() => onChange({date: today})} />
          <Chip label="Yesterday" onPress={() => onChange({date: addDays(today, -1)})} />
        </View>
      )}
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
      {hasExtraFields ? (
        <View>
          {printedCurrency === null && (
            <SelectField
              label="Currency"
              options={CURRENCY_OPTIONS}
              searchPlaceholder="Search currencies"
              value={currency}
              onChange={setCurrency}
            />
          )}
          <SwitchRow
            label="Prices include tax"
            value={header.pricesIncludeTax}
            onChange={pricesIncludeTax => onChange({pricesIncludeTax})}
          />
        </View>
      ) : (
        <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="detail" tone="muted">
            {currency} · prices {header.pricesIncludeTax ? 'include' : 'exclude'} tax
          </Text>
          <Button
            variant="text"
            size="small"
            label="Change"
            aria-label="Change currency or tax"
            onPress={() => setHasExtraFields(true)}
          />
        </View>
      )}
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
