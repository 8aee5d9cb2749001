import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The bottom safe area inset, or 0 while the keyboard covers that area. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  useEffect(() => {
    // Android emits only the "did" events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isKeyboardVisible ? 0 : bottom;
}
