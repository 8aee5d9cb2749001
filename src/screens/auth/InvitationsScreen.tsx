import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useAccount} from '../../features/auth/useAccount';
import type {ScreenProps} from '../../navigation/routes';
import {ScreenHeader} from '../../navigation/ScreenHeader';
import {InvitationCard} from './components/InvitationCard';

export function InvitationsScreen({navigation}: ScreenProps<'Invitations'>): ReactElement {
  const {data: account, refresh} = useAccount();
  const invitations = account?.invitations ?? [];
  return (
    <Screen header={<ScreenHeader title="Invitations" />}>
      <ScrollContent onRefresh={refresh}>
        {invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        {invitations.length === 0 && (
          <EmptyState
            illustration="suppliers"
            title="No invitations"
            message="When an owner invites you to their business, it shows here."
            action={{label: 'Done', variant: 'secondary', onPress: navigation.goBack}}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
