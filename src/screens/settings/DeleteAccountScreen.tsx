import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {DividedCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/overlay/ConfirmContext';
import {useToast} from '../../components/overlay/ToastContext';
import {GroupHeader} from '../../components/SectionHeader';
import {useAccount} from '../../features/auth/useAccount';
import {useEraseAndSignOut} from '../../features/auth/useSignOut';
import type {ApiError} from '../../services/apiError';
import {useApiRequest} from '../../services/useApiRequest';
import {DeletionForm} from './components/DeletionForm';

function describeDeletion(email: string, ownedCount: number): string {
  const introduction = `Your account (${email}) will be deleted`;
  if (ownedCount === 0) return `${introduction}, along with any unsent work on this phone.`;
  const businesses = ownedCount === 1 ? 'the business' : `the ${ownedCount} businesses`;
  return `${introduction}, and so will ${businesses} that you own. You and your staff lose every invoice, photo, price and order.`;
}

export function DeleteAccountScreen(): ReactElement | null {
  const {data: account, refresh} = useAccount();
  const sendOperation = useApiRequest();
  const eraseAndSignOut = useEraseAndSignOut();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  if (account === undefined) return null;
  const {email} = account.user;
  const ownedBusinesses = account.businesses.filter(({role}) => role === 'owner');
  const staffBusinesses = account.businesses.filter(({role}) => role === 'staff');

  async function deleteAccount(): Promise<ApiError | undefined> {
    const isConfirmed =
      ownedBusinesses.length > 0 ||
      (await requestConfirmation({
        title: 'Delete your account?',
        message: `The account of ${email} will be deleted for good.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return undefined;

    // The server deletes every owned business, so each must have been named on this screen.
    const latest = await sendOperation('getAccount', undefined);
    if (latest.error) return latest.error;
    const confirmedIds = ownedBusinesses.map(({id}) => id);
    const unconfirmedBusiness = latest.data.businesses.find(
      ({id, role}) => role === 'owner' && !confirmedIds.includes(id),
    );
    if (unconfirmedBusiness) {
      await refresh();
      showToast({tone: 'neutral', message: `You also own ${unconfirmedBusiness.name}. Type its name too.`});
      return undefined;
    }

    const {error} = await sendOperation('deleteAccount', undefined);
    if (error) return error;
    await eraseAndSignOut();
    return undefined;
  }

  return (
    <DeletionForm
      title="Delete account"
      description={describeDeletion(email, ownedBusinesses.length)}
      submitLabel="Delete my account"
      businesses={ownedBusinesses}
      onDelete={deleteAccount}>
      {staffBusinesses.length > 0 && (
        <>
          <GroupHeader title="You will leave" />
          <DividedCard>
            {staffBusinesses.map(({id, name}) => (
              <ListRow
                key={id}
                variant="plain"
                title={name}
                subtitle="It keeps the invoices and orders that you added."
                leading={<Avatar name={name} />}
              />
            ))}
          </DividedCard>
        </>
      )}
    </DeletionForm>
  );
}
