import {useContext, useState, type ReactElement} from 'react';
import {Platform, View, type TextInputProps} from 'react-native';
import {FocusedFieldContext} from '../ScrollContent';
import {Text} from '../Text';
import {BaseInput} from './BaseInput';
import {FieldFrame, getControlClassName, type FieldProps} from './FieldFrame';
import {useFieldFocus} from './useFieldFocus';

const INPUT_KINDS = {
  text: {autoCapitalize: 'sentences'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  reference: {autoCapitalize: 'characters', autoCorrect: false},
  email: {keyboardType: 'email-address', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {keyboardType: 'phone-pad', autoComplete: 'tel'},
  // The decimal pad of iOS has no key that closes it. returnKeyType adds a toolbar with one.
  decimal: {keyboardType: 'decimal-pad', returnKeyType: 'done', selectTextOnFocus: true},
  // The decimal pad of iOS has no minus key.
  signedDecimal: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    selectTextOnFocus: true,
    autoCorrect: false,
  },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'editable'> {
  value: string;
  onChangeText(text: string): void;
  /** Selects the keypad, capitalisation and autofill. */
  kind?: keyof typeof INPUT_KINDS;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  ref,
  label,
  error,
  warning,
  hint,
  isMessageHidden,
  disabled,
  className,
  kind = 'text',
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {frameRef, inputRef} = useFieldFocus(ref);
  const [isFocused, setIsFocused] = useState(false);
  const focusedFieldRef = useContext(FocusedFieldContext);
  const fieldProps = {label, error, warning, hint, isMessageHidden, disabled, className};
  const affixTone = warning ? 'muted-strong' : 'muted';

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    if (focusedFieldRef === null) return;
    if (hasFocus) focusedFieldRef.current = frameRef.current;
    // The blur can arrive after the next field's focus.
    else if (focusedFieldRef.current === frameRef.current) focusedFieldRef.current = null;
  }

  return (
    <FieldFrame frameRef={frameRef} {...fieldProps}>
      <View className={getControlClassName(fieldProps, isFocused)}>
        {prefix ? (
          <Text tone={affixTone} weight="600" className="pl-3.5">
            {prefix}
          </Text>
        ) : null}
        <BaseInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? warning ?? hint ?? undefined}
          editable={!disabled}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch py-3 ${prefix ? 'pl-1' : 'pl-3.5'} ${suffix ? 'pr-1' : 'pr-3.5'} ${inputProps.multiline ? 'max-h-60 min-h-24' : ''}`}
          onFocus={event => {
            changeFocus(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            changeFocus(false);
            onBlur?.(event);
          }}
          {...INPUT_KINDS[kind]}
          {...inputProps}
        />
        {suffix ? (
          <Text tone={affixTone} weight="600" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
