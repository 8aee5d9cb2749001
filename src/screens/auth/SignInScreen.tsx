import type {ReactElement} from 'react';
import {BrandLayout} from './components/BrandLayout';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {useSignIn} from './useSignIn';

export function SignInScreen(): ReactElement {
  const flow = useSignIn();
  return (
    <BrandLayout>{flow.step === 'email' ? <EmailStep flow={flow} /> : <CodeStep flow={flow} />}</BrandLayout>
  );
}
