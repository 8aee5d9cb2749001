import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {ColorName} from '../theme/themes';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

const VARIANTS = {
  primary: {className: 'bg-primary-fill', tone: 'on-fill'},
  secondary: {className: 'border border-border-strong bg-surface', tone: 'primary'},
  danger: {className: 'bg-danger-fill', tone: 'on-fill'},
  success: {className: 'bg-success-fill', tone: 'on-fill'},
  text: {className: '', tone: 'primary'},
  dangerText: {className: '', tone: 'danger'},
} satisfies Record<string, {className: string; tone: ColorName}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  className = '',
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const {className: variantClassName, tone} = VARIANTS[variant];
  const isSmall = size === 'small';
  const hasContainer = variantClassName !== '';
  const iconSize = isSmall ? 16 : 20;
  const sizeClassName = isSmall ? 'min-h-11 gap-1 rounded-control' : 'min-h-[52px] gap-2 rounded-[14px]';
  const stateClassName = disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-70';
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`min-w-11 flex-row items-center justify-center py-2 ${hasContainer ? 'px-3.5' : ''} ${sizeClassName} ${variantClassName} ${stateClassName} ${className}`}>
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text variant={isSmall ? 'detail' : 'button'} weight="700" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Pressable>
  );
}
