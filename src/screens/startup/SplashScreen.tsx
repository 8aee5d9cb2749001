import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';

export function SplashScreen(): ReactElement {
  return (
    <View aria-busy className="flex-1 items-center justify-center bg-header">
      <Logo size={96} />
    </View>
  );
}
