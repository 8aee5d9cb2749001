import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {ContentInsetContext} from './ContentInsetContext';
import {useRefreshControl} from './useRefreshControl';

const SCROLL_MARGIN = 16;
const SCROLL_THROTTLE_MS = 100;

/** Scrolls the nearest ScrollContent so that the given descendant is at its top. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** The field that has the focus, which the nearest ScrollContent keeps above the keyboard. */
export const FocusedFieldContext = createContext<RefObject<View | null> | null>(null);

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
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const scrollIntoView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({y: Math.max(0, top - SCROLL_MARGIN)});
    });
  }, []);

  // The keyboard shrinks this view after a field has gained focus, and iOS does not scroll to a multiline input.
  function revealFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + SCROLL_MARGIN - viewportHeight);
      if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({y});
    });
  }

  const containerStyle = {flexGrow: 1, paddingBottom: bottomInset};
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      refreshControl={refreshControl}
      contentContainerStyle={containerStyle}>
      <View ref={contentRef} collapsable={false} className={`grow ${className}`}>
        <ScrollIntoViewContext value={scrollIntoView}>
          <FocusedFieldContext value={focusedFieldRef}>{children}</FocusedFieldContext>
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
