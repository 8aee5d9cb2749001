import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../navigation/ScreenHeader';

export function AlertsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Alerts" />} hasTabBar>
      {null}
    </Screen>
  );
}
