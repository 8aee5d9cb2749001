import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {MAX_COMPACT_FONT_SCALE} from '../theme/typography';
import {Text} from './Text';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-[14px] bg-surface-raised px-0.5 ${className}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow px-0.5 py-1 active:opacity-60">
            <View
              className={`grow items-center justify-center rounded-[10px] border px-2 ${isSelected ? 'border-border bg-surface' : 'border-transparent'}`}>
              <Text
                variant="detail"
                weight="700"
                tone={isSelected ? 'primary' : 'muted-strong'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
