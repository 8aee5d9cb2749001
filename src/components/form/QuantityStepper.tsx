import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Decimal, MAX_INTEGER_DIGITS, QUANTITY_SCALE, type Unit} from '../../domain';
import {useFormatters} from '../../hooks/useFormatters';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {formatDecimalInput, parseDecimalInput} from '../../utils/decimalInput';
import {getUnitLabel} from '../../utils/numberFormatters';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {BaseInput} from './BaseInput';

const QUANTITY_LIMIT = new Decimal(10).pow(MAX_INTEGER_DIGITS);
const CHARACTER_WIDTH = 12;
const MIN_INPUT_WIDTH = 44;
const INPUT_STYLE = {textAlign: 'center', fontWeight: '700'} as const;

interface QuantityStepperProps {
  /** The product's name, for the labels of the controls. */
  name: string;
  /** A decimal string. At "0" only an add button shows. */
  value: string;
  unit: Unit;
  onChange(value: string): void;
  step?: string;
  /** The quantity that the add button sets. Defaults to step. */
  initialValue?: string;
}

function isValidQuantity(quantity: Decimal): boolean {
  return !quantity.isNegative() && quantity.lt(QUANTITY_LIMIT) && quantity.decimalPlaces() <= QUANTITY_SCALE;
}

export function QuantityStepper({
  name,
  value,
  unit,
  onChange,
  step = '1',
  initialValue = step,
}: QuantityStepperProps): ReactElement {
  const {decimalSeparator} = useFormatters();
  const [typedText, setTypedText] = useState<string | null>(null);
  const quantity = new Decimal(value);
  const text = typedText ?? formatDecimalInput(value, decimalSeparator);
  const parseQuantity = (input: string): Decimal =>
    new Decimal(parseDecimalInput(input, decimalSeparator) ?? 0);

  function stepTo(nextQuantity: Decimal): void {
    setTypedText(null);
    if (isValidQuantity(nextQuantity)) onChange(nextQuantity.toFixed());
  }

  function handleChangeText(nextText: string): void {
    const nextQuantity = parseQuantity(nextText);
    const isNumberPrefix = /^[.,]?$/.test(nextText) || parseDecimalInput(nextText, decimalSeparator) !== null;
    if (!isNumberPrefix || !isValidQuantity(nextQuantity)) return;
    setTypedText(nextText);
    // Zero is reported on blur, so that the owner does not remove the row while "0.5" is being typed.
    if (!nextQuantity.isZero()) onChange(nextQuantity.toFixed());
  }

  function handleBlur(): void {
    if (typedText !== null && parseQuantity(typedText).isZero()) onChange('0');
    setTypedText(null);
  }

  if (quantity.isZero()) {
    return (
      <IconButton
        icon="add"
        label={`Add ${name}`}
        onPress={() => onChange(initialValue)}
        className="rounded-control bg-primary-tint"
      />
    );
  }
  return (
    <View className="flex-row items-center rounded-control bg-primary-tint">
      <IconButton
        icon="remove"
        size={20}
        label={`Decrease ${name}`}
        onPress={() => stepTo(Decimal.max(0, quantity.minus(step)))}
      />
      <View>
        <View pointerEvents="none" className="absolute inset-x-0 bottom-0.5 items-center">
          <Text variant="caption" tone="muted-strong" allowFontScaling={false}>
            {/* A lone "l" below a number reads as a rule or a 1. */}
            {unit === 'l' ? 'L' : getUnitLabel(unit, quantity)}
          </Text>
        </View>
        <BaseInput
          aria-label={`Quantity of ${name}`}
          accessibilityHint={unit}
          value={text}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="h-11 px-0 pb-3.5 pt-0"
          style={[INPUT_STYLE, {width: Math.max(MIN_INPUT_WIDTH, text.length * CHARACTER_WIDTH)}]}
        />
      </View>
      <IconButton
        icon="add"
        size={20}
        label={`Increase ${name}`}
        onPress={() => stepTo(quantity.plus(step))}
      />
    </View>
  );
}
