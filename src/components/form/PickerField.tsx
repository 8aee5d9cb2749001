import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {INPUT_TYPOGRAPHY} from '../../theme/typography';
import {Icon, type IconName} from '../Icon';
import {IconButton, type IconButtonProps} from '../IconButton';
import {Text} from '../Text';
import {FieldFrame, getControlClassName, type FieldProps} from './FieldFrame';
import {useFieldFocus} from './useFieldFocus';

export interface PickerFieldProps extends FieldProps {
  valueLabel: string | null | undefined;
  onPress(): void;
  placeholder?: string;
  icon?: IconName;
  badge?: ReactNode;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
  /** Adds a second button that acts on the value. */
  action?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;
}

/** Looks like an input, and opens a picker that the caller renders. */
export function PickerField({
  ref,
  valueLabel,
  onPress,
  placeholder = 'Choose',
  icon = 'chevron-down',
  badge,
  onClear,
  action,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const {frameRef} = useFieldFocus(ref);
  const isClearable = onClear !== undefined && Boolean(valueLabel);
  const placeholderTone = fieldProps.warning ? 'muted-strong' : 'muted';
  return (
    <FieldFrame frameRef={frameRef} {...fieldProps}>
      <View className={getControlClassName(fieldProps, false)}>
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}, ${valueLabel || placeholder}`}
          disabled={fieldProps.disabled}
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-2 self-stretch py-2 pl-3.5 pr-3 active:opacity-60">
          <Text
            tone={valueLabel ? 'foreground' : placeholderTone}
            numberOfLines={2}
            style={INPUT_TYPOGRAPHY}
            className="flex-1">
            {valueLabel || placeholder}
          </Text>
          {badge}
          {!isClearable && <Icon name={icon} size={18} tone="muted" />}
        </Pressable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            size={18}
            tone="muted"
            label={`Clear ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
        {action && (
          <View className="justify-center self-stretch border-l border-border px-0.5">
            <IconButton size={20} {...action} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
