import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {shallowEqual} from 'react-redux';
import {useToast} from '../../components/overlay/ToastContext';
import {DISCARD_CHANGES_CONFIRMATION} from '../../components/overlay/useCloseGuard';
import {useLeaveGuard} from '../../navigation/useLeaveGuard';
import {applyFormErrors} from '../../services/formErrors';
import type {Write, WriteResult} from '../../sync/writeTypes';

/** The fields of `values` that differ from `savedValues`, so that an update keeps other people's edits. */
export function getChangedFields<Values extends object>(
  values: Values,
  savedValues: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([field, value]) => !shallowEqual(value, savedValues[field as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/**
 * Protects unsaved edits, and shows why `rejectedWrite` was refused. The returned function takes the
 * result of a save: it shows a rejection on the form, and otherwise leaves the screen.
 */
export function useRecordForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  rejectedWrite: Write | undefined,
): (result: WriteResult, name: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeaving = useLeaveGuard(form.formState.isDirty, DISCARD_CHANGES_CONFIRMATION);

  const [initialError] = useState(rejectedWrite?.rejection?.error);
  const {setError, getValues} = form;
  useEffect(() => {
    if (initialError) applyFormErrors({setError, getValues}, initialError);
  }, [setError, getValues, initialError]);

  return (result, name) => {
    if (result.status === 'rejected') return applyFormErrors(form, result.error);
    showToast({message: result.status === 'synced' ? `${name} saved` : `${name} saved. It will sync later.`});
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  };
}
