import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from './ThemeContext';

/** Sets the variables behind the colour classes. Each root view needs one: the app and every Modal. */
export function ThemeScope({children}: PropsWithChildren): ReactElement {
  const {colors} = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
