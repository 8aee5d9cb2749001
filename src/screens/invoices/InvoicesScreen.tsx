import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../navigation/ScreenHeader';

export function InvoicesScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Invoices" />} hasTabBar>
      {null}
    </Screen>
  );
}
