import {useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {DecimalField} from '../../../components/form/DecimalField';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import type {FieldHandle} from '../../../components/form/useFieldFocus';
import {isCountUnit, MAX_DESCRIPTION_LENGTH, type AmountField} from '../../../domain';
import {UNIT_OPTIONS} from '../../../features/catalog/unitOptions';
import {setLineAmount} from '../../../features/invoiceDrafts/draftAmounts';
import {getDraftLineWarnings} from '../../../features/invoiceDrafts/draftChecks';
import type {LineEdit} from '../../../features/invoiceDrafts/draftEdits';
import type {LineErrors} from '../../../features/invoiceDrafts/draftErrors';
import type {DraftLine} from '../../../features/invoiceDrafts/invoiceDraft';
import {setDescription, setPackText, setUnit} from '../../../features/invoiceDrafts/lineEdits';
import {formatPackInput} from '../../../features/invoiceDrafts/lineText';
import {useFormatters} from '../../../hooks/useFormatters';
import {describeLineWarning} from '../reviewMessages';
import {AcceptPackButton} from './AcceptPackButton';
import {FieldRow} from './FieldRow';
import {LineProductField} from './LineProductField';
import {LineTermsFields} from './LineTermsFields';
import {NetPriceNote} from './NetPriceNote';

const MIN_FIELD_WIDTH = 88;

interface LineFieldsProps {
  line: DraftLine;
  errors: LineErrors;
  priceIncreasePct: string | null;
  onEdit(edit: LineEdit): void;
}

export function LineFields({line, errors, priceIncreasePct, onEdit}: LineFieldsProps): ReactElement {
  const formatters = useFormatters();
  const [isTermsRequested, setIsTermsRequested] = useState(false);
  const [hasLineTerms] = useState(line.kind !== 'product' || line.discountPct !== '');
  const quantityRef = useRef<FieldHandle>(null);
  const unitPriceRef = useRef<FieldHandle>(null);
  const warnings = getDraftLineWarnings(line);

  function getWarning(field: string): string | undefined {
    const warning = warnings.find(other => other.field === field);
    return warning && describeLineWarning(warning, line, formatters).reason;
  }

  function getAmountProps(field: AmountField) {
    return {
      isMessageHidden: true,
      value: line[field],
      error: errors[field],
      warning: getWarning(field),
      onChangeText: (value: string) => onEdit(current => setLineAmount(current, field, value)),
    };
  }

  return (
    <>
      <TextField
        label="On the invoice"
        placeholder="What was delivered"
        value={line.rawDescription}
        warning={getWarning('rawDescription')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => quantityRef.current?.focus()}
        onChangeText={text => onEdit(current => setDescription(current, text))}
      />
      {line.kind !== 'charge' && <LineProductField line={line} onEdit={onEdit} />}
      <FieldRow
        minFieldWidth={MIN_FIELD_WIDTH}
        error={errors.quantity ?? errors.pack}
        warning={getWarning('quantity') ?? getWarning('unit') ?? getWarning('packQuantity')}>
        <DecimalField
          ref={quantityRef}
          label="Quantity"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => unitPriceRef.current?.focus()}
          {...getAmountProps('quantity')}
        />
        <SelectField
          isMessageHidden
          label="Unit"
          options={UNIT_OPTIONS}
          value={line.unit}
          warning={getWarning('unit')}
          onChange={unit => onEdit(current => setUnit(current, unit))}
        />
        {line.kind === 'product' && isCountUnit(line.unit) && (
          <TextField
            isMessageHidden
            label="Each holds"
            placeholder="Size"
            value={line.packText ?? (line.pack ? formatPackInput(line.pack, formatters) : '')}
            error={errors.pack}
            warning={getWarning('packQuantity')}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={text => onEdit(current => setPackText(current, text))}
          />
        )}
      </FieldRow>
      <AcceptPackButton line={line} onEdit={onEdit} />
      <FieldRow
        minFieldWidth={MIN_FIELD_WIDTH}
        error={errors.unitPrice ?? errors.lineTotal}
        warning={getWarning('lineTotal') ?? getWarning('unitPrice')}
        hint={line.kind === 'credit' ? 'This amount is taken off the invoice.' : undefined}>
        <DecimalField
          ref={unitPriceRef}
          isMoney
          label="Unit price"
          returnKeyType="done"
          {...getAmountProps('unitPrice')}
        />
        <DecimalField isMoney label="Line total" returnKeyType="done" {...getAmountProps('lineTotal')} />
      </FieldRow>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <NetPriceNote line={line} priceIncreasePct={priceIncreasePct} />
        {!hasLineTerms && !isTermsRequested && (
          <Button
            variant="text"
            size="small"
            label="Discount, fee or return"
            onPress={() => setIsTermsRequested(true)}
          />
        )}
      </View>
      {(hasLineTerms || isTermsRequested) && (
        <LineTermsFields
          line={line}
          error={errors.discountPct}
          isScrolledIntoView={isTermsRequested}
          onEdit={onEdit}
        />
      )}
    </>
  );
}
