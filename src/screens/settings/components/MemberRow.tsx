import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useConfirm} from '../../../components/overlay/ConfirmContext';
import {useToast} from '../../../components/overlay/ToastContext';
import {Spinner} from '../../../components/Spinner';
import {ROLE_LABELS} from '../../../features/auth/roles';
import {useFormatters} from '../../../hooks/useFormatters';
import {getErrorMessage} from '../../../services/errorMessages';
import type {Membership} from '../../../services/generatedApi';
import {useApiRequest} from '../../../services/useApiRequest';
import {useAppSelector} from '../../../store/hooks';
import {selectIsConnected} from '../../../sync/selectors';

const REMOVAL_TEXTS = {
  member: {
    verb: 'Remove',
    title: 'Remove this member?',
    consequence: 'will lose access at once. Their invoices and orders stay.',
    outcome: 'Member removed',
  },
  invitation: {
    verb: 'Withdraw',
    title: 'Withdraw this invitation?',
    consequence: 'will need a new invitation to join.',
    outcome: 'Invitation withdrawn',
  },
};

export function MemberRow({membership}: {membership: Membership}): ReactElement {
  const {id, businessId, email, role, userId, invitedAt} = membership;
  const sendOperation = useApiRequest();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const isConnected = useAppSelector(selectIsConnected);
  const {formatShortDate} = useFormatters();
  const [isRemoving, setIsRemoving] = useState(false);
  const isInvitation = userId === null;
  const texts = REMOVAL_TEXTS[isInvitation ? 'invitation' : 'member'];
  // An address has no spaces to wrap at, so its two parts get a line each.
  const [localPart = '', domain = ''] = email.split('@');

  async function removeMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: texts.title,
      message: `${email} ${texts.consequence}`,
      confirmLabel: texts.verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRemoving(true);
    const {error} = await sendOperation('removeMember', {businessId, id});
    setIsRemoving(false);
    showToast(error ? {tone: 'danger', message: getErrorMessage(error)} : {message: texts.outcome});
  }

  return (
    <ListRow
      variant="plain"
      title={localPart}
      titleBadge={role === 'owner' && <Badge tone="primary" label={ROLE_LABELS.owner} />}
      subtitle={isInvitation ? `@${domain}\nSent ${formatShortDate(invitedAt)}` : `@${domain}`}
      leading={isInvitation ? <IconTile icon="mail-outline" tone="neutral" /> : <Avatar name={localPart} />}
      trailing={
        role !== 'owner' && (
          <View className="-mr-2 h-11 w-11 items-center justify-center">
            {isRemoving ? (
              <Spinner />
            ) : (
              <IconButton
                icon={isInvitation ? 'close-circle-outline' : 'person-remove-outline'}
                tone="muted"
                label={`${texts.verb} ${email}`}
                disabled={!isConnected}
                onPress={removeMember}
              />
            )}
          </View>
        )
      }
    />
  );
}
