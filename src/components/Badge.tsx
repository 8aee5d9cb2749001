import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TONE_COLORS, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
  'aria-label'?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  className = '',
  'aria-label': ariaLabel,
}: BadgeProps): ReactElement {
  const {content, tintClassName} = TONE_COLORS[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-[3px] ${tintClassName} ${className}`}>
      {icon && <Icon name={icon} size={12} tone={content} />}
      <Text aria-label={ariaLabel} variant="caption" weight="700" tone={content} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** An unread count. Renders nothing when count is 0. */
export function CountBadge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      className={`h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger-fill px-1 ${className}`}>
      <Text variant="caption" weight="800" tone="on-fill" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
