import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DividedCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {GroupHeader} from '../../components/SectionHeader';
import {ListSkeleton} from '../../components/Skeleton';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import type {Membership} from '../../services/generatedApi';
import {QueryErrorState} from '../../services/QueryErrorState';
import {RefreshErrorBanner} from '../../services/RefreshErrorBanner';
import {useApiQuery} from '../../services/useApiQuery';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../sync/selectors';
import {InviteSheet} from './components/InviteSheet';
import {MemberRow} from './components/MemberRow';

function MemberGroup({title, memberships}: {title: string; memberships: Membership[]}): ReactElement | null {
  if (memberships.length === 0) return null;
  return (
    <>
      <GroupHeader title={title} value={String(memberships.length)} />
      <DividedCard>
        {memberships.map(membership => (
          <MemberRow key={membership.id} membership={membership} />
        ))}
      </DividedCard>
    </>
  );
}

export function MembersScreen(): ReactElement {
  const query = useApiQuery('listMembers', {});
  const isConnected = useAppSelector(selectIsConnected);
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  const memberships = query.data?.items;

  return (
    <Screen
      header={<ScreenHeader title="Members" />}
      footer={
        memberships && (
          <>
            {!isConnected && (
              <Banner tone="neutral" message="Connect to the internet to invite or remove people." />
            )}
            <Button
              icon="person-add-outline"
              label="Invite someone"
              disabled={!isConnected}
              onPress={() => setIsInviteVisible(true)}
            />
          </>
        )
      }>
      <ScrollContent onRefresh={query.refresh}>
        {query.isLoading && <ListSkeleton rowCount={3} />}
        {memberships ? (
          <>
            <RefreshErrorBanner query={query} />
            <MemberGroup title="Team" memberships={memberships.filter(({userId}) => userId !== null)} />
            <MemberGroup title="Invited" memberships={memberships.filter(({userId}) => userId === null)} />
            {memberships.length === 1 && (
              <EmptyState
                isCompact
                illustration="members"
                title="It’s just you so far"
                message="Invite whoever takes deliveries, so that invoices are scanned as they arrive."
              />
            )}
          </>
        ) : (
          <QueryErrorState query={query} />
        )}
      </ScrollContent>
      <InviteSheet visible={isInviteVisible} onClose={() => setIsInviteVisible(false)} />
    </Screen>
  );
}
