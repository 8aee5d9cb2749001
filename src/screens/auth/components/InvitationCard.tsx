import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {Text} from '../../../components/Text';
import {businessSelected} from '../../../features/auth/authSlice';
import type {ApiError} from '../../../services/apiError';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Invitation} from '../../../services/generatedApi';
import {useApiRequest} from '../../../services/useApiRequest';
import {useAppDispatch} from '../../../store/hooks';

export function InvitationCard({invitation}: {invitation: Invitation}): ReactElement {
  const {id, businessName, ownerEmail} = invitation;
  const dispatch = useAppDispatch();
  const sendOperation = useApiRequest();
  const requestConfirmation = useConfirm();
  const [pendingAnswer, setPendingAnswer] = useState<'accept' | 'decline' | null>(null);
  const [error, setError] = useState<ApiError>();

  async function acceptInvitation(): Promise<void> {
    setPendingAnswer('accept');
    const result = await sendOperation('acceptInvitation', {id});
    setPendingAnswer(null);
    setError(result.error);
    if (result.error === undefined) dispatch(businessSelected(result.data.businessId));
  }

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Decline ${businessName}?`,
      message: 'To join later, you’ll need a new invitation.',
      confirmLabel: 'Decline invitation',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setPendingAnswer('decline');
    const result = await sendOperation('declineInvitation', {id});
    setPendingAnswer(null);
    setError(result.error);
  }

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={businessName} size="large" />
        <View className="flex-1 gap-0.5">
          <Text variant="section">{businessName}</Text>
          <Text variant="detail" tone="muted">
            {ownerEmail} invited you to join as staff
          </Text>
        </View>
      </View>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label="Decline"
          aria-label={`Decline ${businessName}`}
          className="flex-1"
          isLoading={pendingAnswer === 'decline'}
          disabled={pendingAnswer === 'accept'}
          onPress={declineInvitation}
        />
        <Button
          label="Join"
          aria-label={`Join ${businessName}`}
          className="flex-1"
          isLoading={pendingAnswer === 'accept'}
          disabled={pendingAnswer === 'decline'}
          onPress={acceptInvitation}
        />
      </View>
    </Card>
  );
}
