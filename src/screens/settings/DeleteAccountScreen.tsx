import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {DividedCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {GroupHeader} from '../../components/SectionHeader';
import {useAccount} from '../../features/auth/useAccount';
import {useDeleteAccount} from '../../features/auth/useDeleteAccount';
import {DeletionForm} from './components/DeletionForm';

function describeDeletion(email: string, ownedCount: number): string {
  const introduction = `Your account (${email}) will be deleted`;
  if (ownedCount === 0) return `${introduction}, along with any unsent work on this phone.`;
  const businesses = ownedCount === 1 ? 'the business' : `the ${ownedCount} businesses`;
  return `${introduction}, and so will ${businesses} that you own. You and your staff lose every invoice, photo, price and order.`;
}

export function DeleteAccountScreen(): ReactElement | null {
  const account = useAccount().data;
  const deleteAccount = useDeleteAccount();

  if (account === undefined) return null;
  const {email} = account.user;
  const ownedBusinesses = account.businesses.filter(({role}) => role === 'owner');
  const staffBusinesses = account.businesses.filter(({role}) => role === 'staff');

  return (
    <DeletionForm
      title="Delete account"
      description={describeDeletion(email, ownedBusinesses.length)}
      submitLabel="Delete my account"
      businesses={ownedBusinesses}
      onDelete={() => deleteAccount(ownedBusinesses.map(({id}) => id))}>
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
