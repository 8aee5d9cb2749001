import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {TONE_COLORS, type Tone} from '../theme/tones';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** A strip spans the screen directly below the header. */
  variant?: 'card' | 'strip';
  /** Makes the whole banner a button. Do not combine with action. */
  onPress?(): void;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

export function Banner({
  message,
  detail,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  variant = 'card',
  onPress,
  action,
}: BannerProps): ReactElement {
  const {content, tintClassName} = TONE_COLORS[tone];
  const isStrip = variant === 'strip';
  const className = `flex-row items-center gap-2.5 px-4 ${isStrip ? 'min-h-11' : 'min-h-12 rounded-row'} ${tintClassName}`;
  const isActionStacked = useLayoutSize().isNarrow && Boolean(detail);
  useAnnouncement(detail ? `${message}\n${detail}` : message);
  const children = (
    <>
      <Icon name={icon} size={isStrip ? 18 : 20} tone={content} />
      <View className="flex-1">
        <View accessible={!onPress} role={onPress ? undefined : 'alert'} className="gap-0.5 py-3">
          <Text variant="detail" weight="700" tone={content}>
            {message}
          </Text>
          {detail ? (
            <Text variant="detail" tone={content}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action && isActionStacked && (
          <Button variant="text" size="small" className="-mt-3 self-start" {...action} />
        )}
      </View>
      {action && !isActionStacked && (
        <Button variant="text" size="small" className="max-w-[40%]" {...action} />
      )}
      {onPress && <Icon name="chevron-forward" size={18} tone={content} />}
    </>
  );
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
