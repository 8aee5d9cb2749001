import type {PropsWithChildren, ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const APPEARANCES = {
  default: {className: 'border-border-strong bg-surface', tone: 'muted'},
  filled: {className: 'border-primary-fill bg-primary-fill', tone: 'on-fill'},
  tinted: {className: 'border-accent bg-primary-tint', tone: 'primary'},
} as const;

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

/** The pill is 36 points high inside a 44-point touch target. */
function BaseChip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  selectedAppearance,
  'aria-label': ariaLabel = label,
}: ChipProps & {selectedAppearance: 'filled' | 'tinted'}): ReactElement {
  const {className, tone} = APPEARANCES[isSelected ? selectedAppearance : 'default'];
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="max-w-64 py-1 active:opacity-70">
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${className}`}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="detail" weight="700" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

export function Chip(props: ChipProps): ReactElement {
  return <BaseChip selectedAppearance="filled" {...props} />;
}

/** Opens a picker. isSelected means that the filter has a value. */
export function FilterChip(props: Omit<ChipProps, 'trailingIcon'>): ReactElement {
  return <BaseChip selectedAppearance="tinted" trailingIcon="chevron-down" {...props} />;
}

/** Scrolls to the screen's edges from inside a parent with 16 points of padding, or wraps. */
export function ChipRow({
  isWrapping = false,
  children,
}: PropsWithChildren<{isWrapping?: boolean}>): ReactElement {
  if (isWrapping) return <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>;
  return (
    <View className="-mx-4 -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row items-center gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
