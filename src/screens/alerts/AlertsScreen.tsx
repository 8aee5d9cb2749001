import {useState, type ReactElement} from 'react';
import {HeaderAction} from '../../components/AppHeader';
import {Chip, ChipRow} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {QUANTITY_WINDOW_DAYS} from '../../domain';
import {useOpenAlert} from '../../features/alerts/useOpenAlert';
import {getListProps} from '../../features/lists/getListProps';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {AlertCard} from './components/AlertCard';
import {AlertsEmptyState} from './components/AlertsEmptyState';
import {AlertsSkeleton} from './components/AlertsSkeleton';
import {useAlertList, type AlertView} from './useAlertList';

export function AlertsScreen(): ReactElement {
  const [view, setView] = useState<AlertView>('all');
  const {list, alerts, unreadCount, hasAlerts, markAllRead} = useAlertList(view);
  const openAlert = useOpenAlert();

  const viewChips = (
    <>
      <ChipRow>
        <Chip label="All" isSelected={view === 'all'} onPress={() => setView('all')} />
        <Chip
          label={unreadCount > 0 ? `Unread ${unreadCount}` : 'Unread'}
          isSelected={view === 'unread'}
          onPress={() => setView('unread')}
        />
        <Chip label="Biggest cost" isSelected={view === 'cost'} onPress={() => setView('cost')} />
      </ChipRow>
      {view === 'cost' && alerts.length > 0 && (
        <Text variant="detail" tone="muted">
          The last {QUANTITY_WINDOW_DAYS} days, by what each rise costs you a month.
        </Text>
      )}
    </>
  );

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader title="Alerts">
          {unreadCount > 0 && (
            <HeaderAction icon="checkmark-done" label="Mark all as read" onPress={markAllRead} />
          )}
        </ScreenHeader>
      }>
      <DataList
        data={alerts}
        keyExtractor={alert => alert.id}
        renderItem={({item}) => <AlertCard alert={item} onPress={openAlert} />}
        header={(hasAlerts || view !== 'all') && viewChips}
        emptyState={<AlertsEmptyState view={view} onShowAll={() => setView('all')} />}
        skeleton={<AlertsSkeleton />}
        {...getListProps(list)}
      />
    </Screen>
  );
}
