import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/form/formFields';
import {Text} from '../../../components/Text';
import {emailFormSchema} from '../../../features/auth/emailForm';
import {applyFormErrors} from '../../../services/formErrors';
import type {SignInFlow} from '../useSignIn';

const SIGN_OUT_NOTICES = {
  expired: {message: 'Your sign-in has ended', detail: 'Sign in again. Unsent work is still on this phone.'},
  accountDeleted: {
    tone: 'success',
    message: 'Your account has been deleted',
  },
} as const;

export function EmailStep({flow}: {flow: SignInFlow}): ReactElement {
  const form = useForm({resolver: zodResolver(emailFormSchema), defaultValues: {email: flow.email}});
  const {errors, isSubmitting} = form.formState;

  const submit = form.handleSubmit(async ({email}) => {
    const error = await flow.requestCode(email);
    if (error !== undefined) applyFormErrors(form, error);
  });

  return (
    <>
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          Sign in or sign up
        </Text>
        <Text variant="detail" tone="muted">
          We’ll email you a 6-digit code. There’s no password to remember.
        </Text>
      </View>
      {flow.signOutReason && <Banner {...SIGN_OUT_NOTICES[flow.signOutReason]} />}
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        placeholder="name@example.com"
        returnKeyType="send"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      <Button label="Send code" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
