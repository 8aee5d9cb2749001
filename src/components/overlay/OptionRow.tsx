import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-control px-3 py-2 active:opacity-60 ${isSelected ? 'bg-primary-tint' : ''}`}>
      {leading}
      <View className="flex-1">
        <Text
          variant="title"
          weight={isSelected ? '700' : '600'}
          tone={isSelected ? 'primary' : 'foreground'}>
          {label}
        </Text>
        {description ? (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && (
        <Icon name={role === 'checkbox' ? 'checkbox' : 'checkmark-circle'} size={22} tone="primary" />
      )}
      {!isSelected && role === 'checkbox' && <Icon name="square-outline" size={22} tone="muted" />}
    </Pressable>
  );
}
