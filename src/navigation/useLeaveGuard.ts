import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm, type ConfirmOptions} from '../components/overlay/ConfirmContext';

/**
 * Asks before the screen is left by any means while `isEnabled`. Call the returned function before
 * navigating away after a save, to skip the question.
 */
export function useLeaveGuard(
  isEnabled: boolean,
  question: ConfirmOptions,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isEnabled, async ({data}) => {
    if (!isLeavingAllowed.current) {
      if (!(await requestConfirmation(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
