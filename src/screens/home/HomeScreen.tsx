import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../navigation/ScreenHeader';

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Home" />} hasTabBar>
      {null}
    </Screen>
  );
}
