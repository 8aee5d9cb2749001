import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {CODE_LENGTH, CodeInput} from '../../../components/form/CodeInput';
import {useToast} from '../../../components/overlay/ToastContext';
import {Text} from '../../../components/Text';
import {useBackHandler} from '../../../hooks/useBackHandler';
import {useCountdown} from '../../../hooks/useCountdown';
import {getErrorMessage} from '../../../services/errorMessages';
import type {SignInFlow} from '../useSignIn';

function formatMinutesAndSeconds(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function CodeStep({flow}: {flow: SignInFlow}): ReactElement {
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [pendingRequest, setPendingRequest] = useState<'verify' | 'resend' | null>(null);
  const [messages, setMessages] = useState<{field?: string; form?: string}>({});
  const secondsUntilResend = useCountdown(flow.resendAllowedAt);
  useBackHandler(flow.changeEmail);

  async function verifyCode(typedCode: string): Promise<void> {
    if (pendingRequest !== null) return;
    if (typedCode.length < CODE_LENGTH) return setMessages({field: `Enter all ${CODE_LENGTH} digits.`});
    setPendingRequest('verify');
    const error = await flow.verifyCode(typedCode);
    setPendingRequest(null);
    if (error?.code === 'invalid_code') {
      setCode('');
      setMessages({field: getErrorMessage(error)});
    } else {
      setMessages({form: error && getErrorMessage(error)});
    }
  }

  async function resendCode(): Promise<void> {
    setPendingRequest('resend');
    const error = await flow.requestCode(flow.email);
    setPendingRequest(null);
    setMessages({form: error && getErrorMessage(error)});
    if (error !== undefined) return;
    setCode('');
    showToast({tone: 'success', message: 'We’ve sent you a new code'});
  }

  return (
    <>
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          Enter your code
        </Text>
        <Text variant="detail" tone="muted">
          Sent to {flow.email}
        </Text>
      </View>
      <CodeInput
        label="Code"
        autoFocus
        value={code}
        error={messages.field}
        onChangeText={text => {
          setCode(text);
          setMessages({});
        }}
        onComplete={verifyCode}
      />
      {messages.form && <Banner tone="danger" message={messages.form} />}
      <Button label="Sign in" isLoading={pendingRequest === 'verify'} onPress={() => verifyCode(code)} />
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Button variant="text" size="small" label="Change email" onPress={flow.changeEmail} />
        {secondsUntilResend > 0 ? (
          <Text variant="detail" weight="700" tone="muted">
            Resend in {formatMinutesAndSeconds(secondsUntilResend)}
          </Text>
        ) : (
          <Button
            variant="text"
            size="small"
            label="Resend code"
            isLoading={pendingRequest === 'resend'}
            onPress={resendCode}
          />
        )}
      </View>
    </>
  );
}
