import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {ILLUSTRATIONS, type IllustrationName} from '../assets/illustrations';
import {useTheme} from '../theme/ThemeContext';

export function Illustration({name, size = 168}: {name: IllustrationName; size?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={74} fill={colors['primary-tint']} />
        <Circle cx={143} cy={30} r={5} fill={colors['accent-soft']} />
        <Circle cx={153} cy={46} r={2.5} fill={colors.accent} />
        <Circle cx={13} cy={126} r={3.5} fill={colors['accent-soft']} />
        <G fill="none" stroke={colors.accent} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          {ILLUSTRATIONS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
