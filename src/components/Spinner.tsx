import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import type {ColorName} from '../theme/themes';

interface SpinnerProps {
  tone?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({tone = 'primary', size = 'small'}: SpinnerProps): ReactElement {
  const {colors} = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[tone]} size={size} />;
}
