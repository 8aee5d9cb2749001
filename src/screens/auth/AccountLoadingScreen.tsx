import type {ReactElement} from 'react';
import {AppHeader} from '../../components/AppHeader';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useSignOut} from '../../features/auth/useSignOut';
import {QueryErrorState} from '../../services/QueryErrorState';
import type {QueryState} from '../../services/useCachedQuery';
import {SplashScreen} from '../startup/SplashScreen';

/** Shown after sign-in until the account is in the cache. */
export function AccountLoadingScreen({query}: {query: QueryState}): ReactElement {
  const signOut = useSignOut();
  if (query.error === undefined) return <SplashScreen />;
  return (
    <Screen header={<AppHeader title="Pricelark" />}>
      <ScrollContent>
        <QueryErrorState query={query} />
        <Button variant="text" label="Sign out" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
