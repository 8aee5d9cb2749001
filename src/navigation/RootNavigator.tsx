import type {ReactElement} from 'react';
import {useAccount} from '../features/auth/useAccount';
import {BusinessContext} from '../features/auth/useBusiness';
import {CurrencyContext} from '../hooks/useFormatters';
import {useRuntime} from '../runtime/RuntimeContext';
import {AccountLoadingScreen} from '../screens/auth/AccountLoadingScreen';
import {OnboardingScreen} from '../screens/auth/OnboardingScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {useAppSelector} from '../store/hooks';
import {BusinessNavigator} from './BusinessNavigator';

function AccountNavigator(): ReactElement {
  const accountQuery = useAccount();
  const selectedBusinessId = useAppSelector(state => state.auth.selectedBusinessId);
  const account = accountQuery.data;
  if (account === undefined) return <AccountLoadingScreen query={accountQuery} />;

  const business = account.businesses.find(({id}) => id === selectedBusinessId) ?? account.businesses[0];
  if (business === undefined) return <OnboardingScreen account={account} onRefresh={accountQuery.refresh} />;
  return (
    <BusinessContext value={business}>
      <CurrencyContext value={business.currency}>
        <BusinessNavigator key={business.id} />
      </CurrencyContext>
    </BusinessContext>
  );
}

export function RootNavigator(): ReactElement {
  return useRuntime().isSignedIn ? <AccountNavigator /> : <SignInScreen />;
}
