import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/formFields';
import {BottomSheet} from '../../../components/overlay/BottomSheet';
import {useToast} from '../../../components/overlay/ToastContext';
import {emailFormSchema} from '../../../features/auth/emailForm';
import {useBusiness} from '../../../features/auth/useBusiness';
import type {ApiError} from '../../../services/apiError';
import {applyFormErrors} from '../../../services/formErrors';
import {useApiRequest} from '../../../services/useApiRequest';

/** The general messages of these codes speak of a supplier, and of a wait of minutes. */
const INVITATION_ERROR_MESSAGES: Partial<Record<ApiError['code'], string>> = {
  email_refused: 'The invitation couldn’t be sent. Check the address and try again.',
  rate_limited: 'You’ve reached today’s limit of invitations. Try again tomorrow.',
};

export function InviteSheet({visible, onClose}: {visible: boolean; onClose(): void}): ReactElement {
  const businessId = useBusiness().id;
  const sendOperation = useApiRequest();
  const showToast = useToast();
  const form = useForm({resolver: zodResolver(emailFormSchema), defaultValues: {email: ''}});
  const {errors, isSubmitting} = form.formState;

  const submit = form.handleSubmit(async body => {
    const {error} = await sendOperation('inviteMember', {businessId, body});
    if (error) {
      const message = INVITATION_ERROR_MESSAGES[error.code];
      return message ? form.setError('email', {type: 'server', message}) : applyFormErrors(form, error);
    }
    form.reset();
    onClose();
    showToast({message: 'Invitation sent'});
  });

  return (
    <BottomSheet
      visible={visible}
      title="Invite someone"
      onClose={onClose}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button
            icon="paper-plane-outline"
            label="Send invitation"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <FormTextField
        control={form.control}
        name="email"
        label="Their email"
        kind="email"
        autoComplete="off"
        autoFocus
        placeholder="name@example.com"
        hint="They sign in to Pricelark with this address, and choose Join."
        returnKeyType="send"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <Banner
        tone="primary"
        message="They join as staff"
        detail="Staff scan invoices, send orders and see all prices and reports. They can’t manage members, or change or delete the business."
      />
    </BottomSheet>
  );
}
