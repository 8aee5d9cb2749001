import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps, ReactElement} from 'react';
import {useTheme} from '../theme/ThemeContext';
import type {ColorName} from '../theme/themes';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Hidden from screen readers: the control that contains the icon has the label. */
export function Icon({name, size = 20, tone = 'foreground'}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
