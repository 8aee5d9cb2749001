import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from '../Icon';
import {Text} from '../Text';
import type {FieldHandle} from './useFieldFocus';

export interface FieldProps {
  ref?: Ref<FieldHandle>;
  label: string;
  error?: string | null;
  /** Why the value needs a check. Turns the field amber. */
  warning?: string | null;
  hint?: string | null;
  /** For a narrow field, whose row shows the message at full width. */
  isMessageHidden?: boolean;
  disabled?: boolean;
  className?: string;
}

type FieldMessageProps = Pick<FieldProps, 'error' | 'warning' | 'hint'>;

/** The classes of the bordered box around a field's value. */
export function getControlClassName({error, warning, disabled}: FieldProps, isFocused: boolean): string {
  const className = 'min-h-[52px] flex-row items-center rounded-control border';
  if (error) return `${className} border-danger-line bg-surface`;
  if (warning) return `${className} border-warning-line bg-warning-tint`;
  if (disabled) return `${className} border-border bg-surface-raised`;
  return `${className} bg-surface ${isFocused ? 'border-accent' : 'border-border-strong'}`;
}

/** Shows the first of error, warning and hint that is set, and announces an error. */
export function FieldMessage({error, warning, hint}: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  const problem = error || warning;
  if (!problem)
    return hint ? (
      <Text variant="detail" tone="muted">
        {hint}
      </Text>
    ) : null;
  const tone = error ? 'danger' : 'warning';
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={14} tone={tone} />
      </View>
      <Text role={error ? 'alert' : undefined} variant="detail" weight="600" tone={tone} className="shrink">
        {problem}
      </Text>
    </View>
  );
}

export function FieldFrame({
  frameRef,
  label,
  error,
  warning,
  hint,
  isMessageHidden = false,
  className = '',
  children,
}: Omit<FieldProps, 'ref'> & {frameRef?: Ref<View>; children: ReactNode}): ReactElement {
  return (
    <View ref={frameRef} collapsable={false} className={`gap-1.5 ${className}`}>
      <Text variant="label" tone="primary" className="px-0.5">
        {label}
      </Text>
      {children}
      {!isMessageHidden && <FieldMessage error={error} warning={warning} hint={hint} />}
    </View>
  );
}
