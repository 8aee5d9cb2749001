import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {useState, type ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {Logo} from '../components/Logo';
import {Text} from '../components/Text';
import {ROLE_LABELS} from '../features/auth/roles';
import {useAccount} from '../features/auth/useAccount';
import {useBusiness} from '../features/auth/useBusiness';
import {useAppSelector} from '../store/hooks';
import {selectSyncStatus, type SyncStatus} from '../sync/syncStatus';
import type {ColorName} from '../theme/themes';
import {BusinessSwitcherSheet} from './BusinessSwitcherSheet';
import {DrawerItem} from './DrawerItem';
import type {StackParamList} from './routes';
import {useBadgeCounts} from './useBadgeCounts';

const SYNC_ICONS: Record<SyncStatus['kind'], {name: IconName; tone: ColorName}> = {
  synced: {name: 'cloud-done-outline', tone: 'success'},
  sending: {name: 'cloud-upload-outline', tone: 'primary'},
  retrying: {name: 'cloud-offline-outline', tone: 'warning'},
  offline: {name: 'cloud-offline-outline', tone: 'warning'},
  rejected: {name: 'alert-circle-outline', tone: 'danger'},
};

export function DrawerContent({navigation}: DrawerContentComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const business = useBusiness();
  const account = useAccount().data;
  const invitationCount = account?.invitations.length ?? 0;
  const syncStatus = useAppSelector(selectSyncStatus);
  const {openOrderCount} = useBadgeCounts();
  const isOpen = useDrawerStatus() === 'open';
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  function openScreen(screen: keyof StackParamList, params?: object): void {
    navigation.navigate('Stack', {screen, params, pop: true});
    navigation.closeDrawer();
  }

  return (
    <View testID="drawer" aria-hidden={!isOpen} className="flex-1 bg-surface">
      <View className="bg-header px-5 pb-3" style={{paddingTop: insets.top + 16}}>
        <Logo size={52} />
        <Pressable
          role="button"
          aria-label={`${business.name}, switch business`}
          onPress={() => setIsSwitcherVisible(true)}
          className="mt-1.5 py-2 active:opacity-70">
          <View className="flex-row items-center gap-1.5">
            <Text variant="heading" tone="on-fill" numberOfLines={2} className="shrink">
              {business.name}
            </Text>
            <Icon name="chevron-down" size={18} tone="on-fill" />
          </View>
          <Text variant="detail" tone="on-fill-muted" numberOfLines={1}>
            {ROLE_LABELS[business.role]} · {account?.user.email}
          </Text>
        </Pressable>
      </View>
      <ScrollView>
        <View className="p-3">
          <DrawerItem
            label="Home"
            icon="home"
            isActive
            onPress={() => openScreen('Tabs', {screen: 'Home'})}
          />
          <DrawerItem label="Suppliers" icon="storefront-outline" onPress={() => openScreen('Suppliers')} />
          <DrawerItem label="Products" icon="cube-outline" onPress={() => openScreen('Products')} />
          <DrawerItem
            label="Orders"
            icon="cart-outline"
            badge={openOrderCount > 0 ? `${openOrderCount} open` : undefined}
            onPress={() => openScreen('Orders')}
          />
          <DrawerItem
            label="Waiting to sync"
            icon="cloud-upload-outline"
            badge={syncStatus.writeCount > 0 ? String(syncStatus.writeCount) : undefined}
            badgeTone={syncStatus.kind === 'rejected' ? 'danger' : 'warning'}
            onPress={() => openScreen('WriteQueue')}
          />
          {invitationCount > 0 && (
            <DrawerItem
              label="Invitations"
              icon="mail-unread-outline"
              badge={String(invitationCount)}
              onPress={() => openScreen('Invitations')}
            />
          )}
          <DrawerItem label="Settings" icon="settings-outline" onPress={() => openScreen('Settings')} />
        </View>
      </ScrollView>
      <View className="flex-row items-center gap-2 px-6 pt-3" style={{paddingBottom: insets.bottom + 16}}>
        <Icon size={18} {...SYNC_ICONS[syncStatus.kind]} />
        <Text variant="detail" tone="muted" className="flex-1">
          {syncStatus.message}
        </Text>
      </View>
      <BusinessSwitcherSheet
        visible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
        onAddBusiness={() => openScreen('CreateBusiness')}
      />
    </View>
  );
}
