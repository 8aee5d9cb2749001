import {useContext, useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {ScrollIntoViewContext} from '../../../components/ScrollContent';

interface ScrollTargetProps {
  /** Each new truthy value scrolls the children into view. */
  trigger: unknown;
  className?: string;
  children: ReactNode;
}

export function ScrollTarget({trigger, className, children}: ScrollTargetProps): ReactElement {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!trigger) return undefined;
    // The scroll view's content size includes newly mounted children only from the next frame.
    const frameId = requestAnimationFrame(() => viewRef.current && scrollIntoView?.(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [trigger, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} className={className}>
      {children}
    </View>
  );
}
