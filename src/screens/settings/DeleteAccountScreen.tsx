import {useEffect, type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {DividedCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/overlay/ConfirmContext';
import {GroupHeader} from '../../components/SectionHeader';
import {useAccount} from '../../features/auth/useAccount';
import {useEraseAndSignOut} from '../../features/auth/useSignOut';
import type {ApiError} from '../../services/apiError';
import {useApiRequest} from '../../services/useApiRequest';
import {DeletionForm} from './components/DeletionForm';

function describeDeletion(email: string, ownedCount: number): string {
  if (ownedCount === 0)
    return `The account of ${email} is deleted, along with any unsent work on this phone.`;
  const subject = ownedCount === 1 ? 'the business' : `the ${ownedCount} businesses`;
  return `The account of ${email} is deleted, along with ${subject} that you own: every invoice, photo, price, supplier and order, for your staff too.`;
}

export function DeleteAccountScreen(): ReactElement | null {
  const {data: account, refresh} = useAccount();
  const sendOperation = useApiRequest();
  const eraseAndSignOut = useEraseAndSignOut();
  const requestConfirmation = useConfirm();

  // The cached account can lack a business that was created on another phone.
  useEffect(() => {
    refresh();
  }, [refresh]);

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
