import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {DividedCard} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CURRENCY_OPTIONS} from '../../features/auth/businessForm';
import {useBusiness} from '../../features/auth/useBusiness';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {BusinessDetailsForm} from './components/BusinessDetailsForm';
import {ReadOnlyField} from './components/ReadOnlyField';
import {formatTimeZone} from './timeZones';

export function BusinessSettingsScreen({route}: ScreenProps<'BusinessSettings'>): ReactElement {
  const {role, name, deliveryAddress, timeZone, currency} = useBusiness();
  if (role === 'owner') return <BusinessDetailsForm writeId={route.params?.writeId} />;

  const currencyLabel = CURRENCY_OPTIONS.find(option => option.value === currency)?.label ?? currency;
  return (
    <Screen header={<ScreenHeader title="Business details" />}>
      <ScrollContent>
        <DividedCard>
          <ReadOnlyField label="Business name" value={name} />
          <ReadOnlyField label="Delivery address" value={deliveryAddress ?? 'Not set'} />
          <ReadOnlyField label="Time zone" value={formatTimeZone(timeZone)} />
          <ReadOnlyField label="Currency" value={currencyLabel} />
        </DividedCard>
        <Banner
          tone="primary"
          icon="lock-closed-outline"
          message="Only the owner can change these details."
        />
      </ScrollContent>
    </Screen>
  );
}
