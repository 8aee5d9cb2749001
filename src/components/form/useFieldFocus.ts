import {useContext, useImperativeHandle, useRef, type Ref, type RefObject} from 'react';
import type {TextInput, View} from 'react-native';
import {ScrollIntoViewContext} from '../ScrollContent';

export interface FieldHandle {
  /** Scrolls the field into view and focuses its input. react-hook-form calls it on the first invalid field. */
  focus(): void;
}

export function useFieldFocus(ref: Ref<FieldHandle> | undefined): {
  frameRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
} {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        inputRef.current?.focus();
        if (frameRef.current) scrollIntoView?.(frameRef.current);
      },
    }),
    [scrollIntoView],
  );
  return {frameRef, inputRef};
}
