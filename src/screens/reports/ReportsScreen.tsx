import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../navigation/ScreenHeader';

export function ReportsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Reports" />} hasTabBar>
      {null}
    </Screen>
  );
}
