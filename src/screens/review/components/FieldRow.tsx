import {
  Children,
  isValidElement,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {FieldMessage, type FieldProps} from '../../../components/form/FieldFrame';
import {ScrollIntoViewContext} from '../../../components/ScrollContent';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';

const KEYBOARD_ANIMATION_MS = 300;

interface FieldRowProps extends Pick<FieldProps, 'error' | 'warning' | 'hint'> {
  /** In points at the default text size. A field that would be narrower wraps to the next row. */
  minFieldWidth: number;
  children: ReactNode;
}

/** Fields of equal width, and one message below them all. */
export function FieldRow({minFieldWidth, children, ...messageProps}: FieldRowProps): ReactElement {
  const cellStyle = {flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * useWindowDimensions().fontScale};
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const rowRef = useRef<View>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();

  // The keyboard shrinks a sheet after the field has gained focus, which can leave the row below the fold.
  useEffect(() => {
    if (!hasFocus || !isKeyboardVisible) return undefined;
    const timer = setTimeout(() => rowRef.current && scrollIntoView?.(rowRef.current), KEYBOARD_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [hasFocus, isKeyboardVisible, scrollIntoView]);

  return (
    <View
      ref={rowRef}
      collapsable={false}
      className="gap-1.5"
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}>
      <View className="flex-row flex-wrap gap-2.5">
        {Children.toArray(children)
          .filter(isValidElement)
          .map(child => (
            <View key={child.key} style={cellStyle}>
              {child}
            </View>
          ))}
      </View>
      <FieldMessage {...messageProps} />
    </View>
  );
}
