import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme/ThemeContext';

/** The path of src/assets/logo.svg, in a 64 by 64 view box. */
const LOGO_PATH =
  'M3 21L23 29.5C27.5 31.4 31 30 32 25.5C32.7 22.3 33.6 19.8 35.5 17.8L28.5 8.5C35 8.8 40 10.5 44 12.6C49 13.2 52.5 16.2 54 19.8L62 23L54.5 26.5C55.5 43 46 55.5 32 55.5C17.5 55.5 8 43 3 21ZM46.5 19.3a2.1 2.1 0 1 0 0 4.2a2.1 2.1 0 1 0 0-4.2ZM19.5 44.1L29.1 36.3L33.9 40.6L40.2 34.5L37.8 32.1L47 30.7L45.6 39.9L43.1 37.4L34.1 46.2L29 41.6L22 47.2Z';

/** The lark on a white tile, as on the launcher. */
export function Logo({size = 76}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Pricelark"
      className="items-center justify-center bg-on-fill"
      style={{width: size, height: size, borderRadius: size * 0.28}}>
      <Svg width={size * 0.7} height={size * 0.7} viewBox="0 0 64 64">
        <Path d={LOGO_PATH} fill={colors['primary-fill']} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
