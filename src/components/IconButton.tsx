import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {ColorName} from '../theme/themes';
import {Icon, type IconName} from './Icon';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: ColorName;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  size = 22,
  disabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const stateClassName = disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-50';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${stateClassName} ${className}`}>
      <Icon name={icon} size={size} tone={tone} />
    </Pressable>
  );
}
