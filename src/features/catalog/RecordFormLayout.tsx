import type {ReactElement, ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ScreenHeader} from '../../navigation/ScreenHeader';

interface RecordFormLayoutProps {
  title: string;
  submitLabel: string;
  /** `errors.root` is a failure that belongs to no field. */
  formState: {errors: {root?: {message?: string}}; isSubmitting: boolean};
  onSubmit(): void;
  children: ReactNode;
}

export function RecordFormLayout({
  title,
  submitLabel,
  formState: {errors, isSubmitting},
  onSubmit,
  children,
}: RecordFormLayoutProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }>
      <ScrollContent className="gap-4 p-4">{children}</ScrollContent>
    </Screen>
  );
}
