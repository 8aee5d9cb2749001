import type {ReactElement} from 'react';
import {AppHeader} from '../../components/AppHeader';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';

export function FailureScreen({onRetry}: {onRetry(): void}): ReactElement {
  return (
    <Screen header={<AppHeader title="Pricelark" />}>
      <ScrollContent>
        <ErrorState
          title="Something went wrong"
          message="Your scans and saved changes are still on this phone."
          onRetry={onRetry}
        />
      </ScrollContent>
    </Screen>
  );
}
