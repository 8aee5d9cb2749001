import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';
import {Text} from '../Text';
import {BaseInput} from './BaseInput';
import {FieldMessage, type FieldProps} from './FieldFrame';
import {useFieldFocus} from './useFieldFocus';

export const CODE_LENGTH = 6;

export interface CodeInputProps extends Pick<FieldProps, 'ref' | 'label' | 'error' | 'disabled'> {
  value: string;
  onChangeText(code: string): void;
  onComplete?(code: string): void;
  autoFocus?: boolean;
}

/** One transparent input lies over the cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({
  ref,
  label,
  value,
  onChangeText,
  onComplete,
  error,
  disabled,
  autoFocus,
}: CodeInputProps): ReactElement {
  const {frameRef, inputRef} = useFieldFocus(ref);
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    // maxLength would truncate a pasted "123 456" before the space is removed.
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  function getCellClassName(index: number): string {
    if (error) return 'border border-danger-line';
    return isFocused && index === Math.min(value.length, CODE_LENGTH - 1)
      ? 'border-2 border-accent'
      : 'border border-border-strong';
  }

  return (
    <View ref={frameRef} collapsable={false} className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View key={index} className="h-14 flex-1">
              <View
                className={`flex-1 items-center justify-center rounded-control bg-surface ${getCellClassName(index)}`}>
                <Text variant="figureSmall" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  {value[index]}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <BaseInput
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          editable={!disabled}
          autoFocus={autoFocus}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {position: 'absolute', width: '100%', height: '100%', opacity: 0.02, fontSize: 1},
});
