import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {DataList} from '../../components/DataList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {GroupHeader} from '../../components/SectionHeader';
import {useAccount} from '../../features/auth/useAccount';
import {useBusiness} from '../../features/auth/useBusiness';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {useRuntime} from '../../runtime/RuntimeContext';
import {getErrorMessage} from '../../services/errorMessages';
import {useAppSelector} from '../../store/hooks';
import {findBlockedWrites} from '../../sync/dependencies';
import {selectIsConnected, selectQueuedWrites, selectSendingWriteId} from '../../sync/selectors';
import type {Write} from '../../sync/writeTypes';
import {WriteCard} from './components/WriteCard';

/** A string is a group's title. */
type Row = string | Write;

function buildRows(writes: Write[]): Row[] {
  const rejectedWrites = writes.filter(write => write.rejection !== undefined);
  const pendingWrites = writes.filter(write => write.rejection === undefined);
  return [
    ...(rejectedWrites.length > 0 ? ['Needs attention', ...rejectedWrites] : []),
    ...(pendingWrites.length > 0 ? ['Waiting', ...pendingWrites] : []),
  ];
}

function ConnectionBanner(): ReactElement | null {
  const {writeQueue} = useRuntime();
  const isConnected = useAppSelector(selectIsConnected);
  const transientError = useAppSelector(state => state.sync.transientError);
  if (!isConnected) {
    const detail = 'Your changes are safe on this phone, and are sent in order when you’re back online.';
    return <Banner icon="cloud-offline-outline" message="You’re offline" detail={detail} />;
  }
  if (transientError === null) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message="We’ll keep trying"
      detail={getErrorMessage(transientError)}
      action={{label: 'Try now', onPress: () => writeQueue.sendNow()}}
    />
  );
}

export function WriteQueueScreen({navigation}: ScreenProps<'WriteQueue'>): ReactElement {
  const activeBusinessId = useBusiness().id;
  const businesses = useAccount().data?.businesses ?? [];
  const writes = useAppSelector(selectQueuedWrites);
  const sendingWriteId = useAppSelector(selectSendingWriteId);
  const isDelayed = useAppSelector(({sync}) => !sync.isConnected || sync.transientError !== null);
  const blockedIds = findBlockedWrites(useAppSelector(state => state.sync.writes)).map(write => write.id);

  function renderRow(row: Row): ReactElement {
    if (typeof row === 'string') return <GroupHeader title={row} />;
    const businessName = businesses.find(({id}) => id === row.businessId)?.name ?? 'A former business';
    return (
      <WriteCard
        write={row}
        businessName={row.businessId === activeBusinessId ? undefined : businessName}
        isSending={row.id === sendingWriteId}
        isBlocked={blockedIds.includes(row.id)}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Waiting to sync" hasSyncBanner={false} />}>
      <DataList
        data={buildRows(writes)}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        renderItem={({item}) => renderRow(item)}
        header={isDelayed && writes.length > 0 ? <ConnectionBanner /> : undefined}
        emptyState={
          <EmptyState
            illustration="synced"
            title="Everything is synced"
            message="Scans and changes that you make offline wait here until they’ve been sent."
            action={{label: 'Done', variant: 'secondary', onPress: navigation.goBack}}
          />
        }
      />
    </Screen>
  );
}
