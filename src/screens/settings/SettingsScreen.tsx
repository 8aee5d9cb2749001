import {useState, type ReactElement} from 'react';
import {DividedCard} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {GroupHeader} from '../../components/SectionHeader';
import {useAccount} from '../../features/auth/useAccount';
import {useBusiness} from '../../features/auth/useBusiness';
import {useSignOut} from '../../features/auth/useSignOut';
import {useCategories} from '../../features/catalog/useCatalog';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {ActiveBusinessCard} from './components/ActiveBusinessCard';
import {NotificationsSetting} from './components/NotificationsSetting';
import {SettingsRow} from './components/SettingsRow';
import {ThemeSetting} from './components/ThemeSetting';
import {ThresholdSheet} from './components/ThresholdSheet';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const business = useBusiness();
  const {data: account, refresh} = useAccount();
  const categoryCount = useCategories().items.length;
  const {formatCount, formatNumber} = useFormatters();
  const signOut = useSignOut();
  const [isThresholdVisible, setIsThresholdVisible] = useState(false);
  const isOwner = business.role === 'owner';
  const thresholdSummary =
    Number(business.alertThresholdPct) === 0
      ? 'Every price rise'
      : `Rises of more than ${formatNumber(business.alertThresholdPct)}%`;

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollContent onRefresh={refresh}>
        <ActiveBusinessCard />

        <GroupHeader title="Business" />
        <DividedCard>
          <SettingsRow
            icon="storefront-outline"
            title="Business details"
            subtitle="Name, address, currency"
            onPress={() => navigation.navigate('BusinessSettings')}
          />
          <SettingsRow
            icon="trending-up-outline"
            title="Alert threshold"
            subtitle={isOwner ? thresholdSummary : `${thresholdSummary}, set by the owner`}
            onPress={isOwner ? () => setIsThresholdVisible(true) : undefined}
          />
          <SettingsRow
            icon="pricetags-outline"
            title="Categories"
            subtitle={
              categoryCount > 0 ? formatCount(categoryCount, 'category', 'categories') : 'Group your products'
            }
            onPress={() => navigation.navigate('Categories')}
          />
          {isOwner && (
            <SettingsRow
              icon="people-outline"
              title="Members"
              subtitle="Invite and remove staff"
              onPress={() => navigation.navigate('Members')}
            />
          )}
        </DividedCard>

        <GroupHeader title="This phone" />
        <DividedCard>
          <NotificationsSetting />
          <ThemeSetting />
        </DividedCard>

        <GroupHeader title="Account" />
        <DividedCard>
          <SettingsRow
            icon="log-out-outline"
            title="Sign out"
            subtitle={account?.user.email}
            hasChevron={false}
            onPress={signOut}
          />
        </DividedCard>
        <DividedCard>
          {isOwner && (
            <SettingsRow
              isDestructive
              icon="trash-outline"
              title="Delete business"
              onPress={() => navigation.navigate('DeleteBusiness')}
            />
          )}
          <SettingsRow
            isDestructive
            icon="person-remove-outline"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </DividedCard>
      </ScrollContent>
      <ThresholdSheet visible={isThresholdVisible} onClose={() => setIsThresholdVisible(false)} />
    </Screen>
  );
}
