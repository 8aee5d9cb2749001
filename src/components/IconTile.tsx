import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TONE_COLORS, type Tone} from '../theme/tones';
import {Icon, type IconName} from './Icon';

export const TILE_SIZES = {
  small: {className: 'h-[30px] w-[30px] rounded-[10px]', iconSize: 16, textVariant: 'caption'},
  regular: {className: 'h-10 w-10 rounded-control', iconSize: 20, textVariant: 'title'},
  large: {className: 'h-14 w-14 rounded-row', iconSize: 28, textVariant: 'heading'},
} as const;

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({icon, tone = 'primary', size = 'regular'}: IconTileProps): ReactElement {
  const {content, tintClassName} = TONE_COLORS[tone];
  const {className, iconSize} = TILE_SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${tintClassName}`}>
      <Icon name={icon} size={iconSize} tone={content} />
    </View>
  );
}
