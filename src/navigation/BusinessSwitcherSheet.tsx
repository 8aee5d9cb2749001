import type {ReactElement} from 'react';
import {Avatar} from '../components/Avatar';
import {Button} from '../components/Button';
import {OptionSheet} from '../components/overlay/OptionSheet';
import {businessSelected} from '../features/auth/authSlice';
import {ROLE_LABELS} from '../features/auth/roles';
import {useAccount} from '../features/auth/useAccount';
import {useBusiness} from '../features/auth/useBusiness';
import {useAppDispatch} from '../store/hooks';

interface BusinessSwitcherSheetProps {
  visible: boolean;
  onClose(): void;
  onAddBusiness(): void;
}

export function BusinessSwitcherSheet({
  visible,
  onClose,
  onAddBusiness,
}: BusinessSwitcherSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const businesses = useAccount().data?.businesses ?? [];

  function addBusiness(): void {
    onClose();
    onAddBusiness();
  }

  return (
    <OptionSheet
      visible={visible}
      title="Your businesses"
      onClose={onClose}
      value={useBusiness().id}
      options={businesses.map(({id, name, role}) => ({
        value: id,
        label: name,
        description: ROLE_LABELS[role],
        leading: <Avatar name={name} />,
      }))}
      onSelect={businessId => dispatch(businessSelected(businessId))}
      footer={<Button variant="secondary" icon="add" label="Add a business" onPress={addBusiness} />}
    />
  );
}
