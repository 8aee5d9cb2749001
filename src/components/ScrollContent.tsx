import {createContext, useCallback, useContext, useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {ContentInsetContext} from './ContentInsetContext';
import {useRefreshControl} from './useRefreshControl';

const SCROLL_MARGIN = 16;

/** Scrolls the nearest ScrollContent so that the given descendant is at its top. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollContentProps {
  onRefresh?(): unknown;
  /** Replaces the default padding and gap. */
  className?: string;
  children: ReactNode;
}

/** The scrolling body of a screen, form or sheet. */
export function ScrollContent({
  onRefresh,
  className = 'gap-3 p-4',
  children,
}: ScrollContentProps): ReactElement {
  const bottomInset = useContext(ContentInsetContext);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({y: Math.max(0, top - SCROLL_MARGIN)});
    });
  }, []);

  const containerStyle = {flexGrow: 1, paddingBottom: bottomInset};
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={containerStyle}>
      <View ref={contentRef} collapsable={false} className={`grow ${className}`}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
