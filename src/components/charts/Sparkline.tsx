import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';
import type {ColorName} from '../../theme/themes';

const DOT_RADIUS = 3;

interface SparklineProps {
  /** Decimal strings, oldest first. */
  values: readonly string[];
  width?: number;
  height?: number;
}

function getTrendTone(change: number): ColorName {
  if (change === 0) return 'muted';
  return change > 0 ? 'danger-line' : 'success';
}

/** Coloured by the last change. Decorative: the text beside it states that change. */
export function Sparkline({values, width = 56, height = 26}: SparklineProps): ReactElement | null {
  const {colors} = useTheme();
  const numbers = values.map(Number);
  const [previousValue, lastValue] = numbers.slice(-2);
  if (previousValue === undefined || lastValue === undefined) return null;

  const minValue = Math.min(...numbers);
  const range = Math.max(...numbers) - minValue;
  const getX = (index: number): number =>
    DOT_RADIUS + (index / (numbers.length - 1)) * (width - 2 * DOT_RADIUS);
  const getY = (value: number): number =>
    range === 0 ? height / 2 : height - DOT_RADIUS - ((value - minValue) / range) * (height - 2 * DOT_RADIUS);
  const color = colors[getTrendTone(lastValue - previousValue)];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={numbers.map((value, index) => `${getX(index)},${getY(value)}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getX(numbers.length - 1)} cy={getY(lastValue)} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
