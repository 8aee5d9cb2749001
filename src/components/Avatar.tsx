import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getInitials} from '../utils/text';
import {TILE_SIZES, type IconTileProps} from './IconTile';
import {Text} from './Text';

export function Avatar({name, size = 'regular'}: {name: string; size?: IconTileProps['size']}): ReactElement {
  const {className, textVariant} = TILE_SIZES[size];
  return (
    <View aria-hidden className={`items-center justify-center bg-primary-tint ${className}`}>
      <Text variant={textVariant} weight="800" tone="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
