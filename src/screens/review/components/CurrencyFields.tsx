import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {SelectField} from '../../../components/form/SelectField';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {Text} from '../../../components/Text';
import {CURRENCY_OPTIONS} from '../../../features/auth/businessForm';
import type {DraftHeader} from '../../../features/invoiceDrafts/invoiceDraft';

interface CurrencyChoiceProps {
  currency: string;
  printedCurrency: string;
  error: string | undefined;
  onChange(changes: Partial<DraftHeader>): void;
}

export function CurrencyChoice({
  currency,
  printedCurrency,
  error,
  onChange,
}: CurrencyChoiceProps): ReactElement {
  const choices = [
    {label: `Use ${printedCurrency}`, code: printedCurrency},
    {label: `Keep ${currency}`, code: currency},
  ];
  return (
    <FieldFrame
      label="Currency"
      error={error}
      warning={`The page shows ${printedCurrency}, not ${currency}. Nothing is converted.`}>
      <View className="flex-row gap-2.5">
        {choices.map(({label, code}) => (
          <Button
            key={label}
            variant="secondary"
            size="small"
            className="flex-1"
            label={label}
            onPress={() => onChange({currency: code, printedCurrency: null})}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface CurrencyTaxFieldsProps {
  header: DraftHeader;
  onChange(changes: Partial<DraftHeader>): void;
}

/** One line of text until the user asks to change the currency or the tax basis. */
export function CurrencyTaxFields({header, onChange}: CurrencyTaxFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="detail" tone="muted">
          {header.currency} · prices {header.pricesIncludeTax ? 'include' : 'exclude'} tax
        </Text>
        <Button
          variant="text"
          size="small"
          label="Change"
          aria-label="Change currency or tax"
          onPress={() => setIsExpanded(true)}
        />
      </View>
    );
  }
  return (
    <View>
      {header.printedCurrency === null && (
        <SelectField
          label="Currency"
          options={CURRENCY_OPTIONS}
          searchPlaceholder="Search currencies"
          value={header.currency}
          onChange={currency => onChange({currency})}
        />
      )}
      <SwitchRow
        label="Prices include tax"
        value={header.pricesIncludeTax}
        onChange={pricesIncludeTax => onChange({pricesIncludeTax})}
      />
    </View>
  );
}
