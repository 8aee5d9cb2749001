import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {Badge} from '../components/Badge';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import type {Tone} from '../theme/tones';

interface DrawerItemProps {
  label: string;
  icon: IconName;
  isActive?: boolean;
  badge?: string;
  badgeTone?: Tone;
  onPress(): void;
}

export function DrawerItem({
  label,
  icon,
  isActive = false,
  badge,
  badgeTone = 'primary',
  onPress,
}: DrawerItemProps): ReactElement {
  const tone = isActive ? 'primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={badge === undefined ? label : `${label}, ${badge}`}
      onPress={onPress}
      className={`min-h-[50px] flex-row items-center gap-3.5 rounded-row px-3.5 py-2 active:opacity-60 ${isActive ? 'bg-primary-tint' : ''}`}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="title" tone={tone} className="flex-1">
        {label}
      </Text>
      {badge !== undefined && <Badge label={badge} tone={badgeTone} />}
    </Pressable>
  );
}
