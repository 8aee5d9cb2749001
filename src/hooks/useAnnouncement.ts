import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {announceMessage} from '../utils/announceMessage';

/**
 * Announces `message` when it appears or changes, unless its screen is covered. It replaces `aria-live`,
 * which React Native implements only for a View on Android.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  const announceIfFocused = useEffectEvent((text: string) => {
    if (navigation?.isFocused() ?? true) announceMessage(text);
  });
  useEffect(() => {
    if (message) announceIfFocused(message);
  }, [message]);
}
