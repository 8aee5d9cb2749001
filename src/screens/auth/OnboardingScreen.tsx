import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppHeader} from '../../components/AppHeader';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {useSignOut} from '../../features/auth/useSignOut';
import {useBackHandler} from '../../hooks/useBackHandler';
import type {Account} from '../../services/generatedApi';
import {CreateBusinessForm} from './components/CreateBusinessForm';
import {DeleteEmptyAccountButton} from './components/DeleteEmptyAccountButton';
import {InvitationCard} from './components/InvitationCard';

interface OnboardingScreenProps {
  account: Account;
  onRefresh(): Promise<void>;
}

/** For a user with no business: their invitations if they have any, or else the form that creates one. */
export function OnboardingScreen({account, onRefresh}: OnboardingScreenProps): ReactElement {
  const signOut = useSignOut();
  const [hasChosenToCreate, setHasChosenToCreate] = useState(false);
  const hasInvitations = account.invitations.length > 0;
  const goBack = hasInvitations && hasChosenToCreate ? () => setHasChosenToCreate(false) : undefined;
  useBackHandler(goBack);

  const accountActions = (
    <View className="mt-auto items-center pt-4">
      <Text variant="detail" tone="muted" className="text-center">
        Signed in as {account.user.email}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button variant="text" size="small" label="Sign out" onPress={signOut} />
        <DeleteEmptyAccountButton />
      </View>
    </View>
  );

  if (!hasInvitations || hasChosenToCreate) {
    return (
      <CreateBusinessForm header={<AppHeader title="Create business" onBackPress={goBack} />}>
        {accountActions}
      </CreateBusinessForm>
    );
  }
  return (
    <Screen header={<AppHeader title="Invitations" />}>
      <ScrollContent onRefresh={onRefresh}>
        <View className="gap-0.5 py-1">
          <Text role="heading" variant="heading">
            You’ve been invited
          </Text>
          <Text tone="muted">Join to scan invoices, see price alerts and send orders.</Text>
        </View>
        {account.invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        <Button
          variant="text"
          icon="add"
          label="Create my own business"
          onPress={() => setHasChosenToCreate(true)}
        />
        {accountActions}
      </ScrollContent>
    </Screen>
  );
}
