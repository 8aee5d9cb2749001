import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, type ReactElement, type ReactNode, type RefObject} from 'react';
import {View} from 'react-native';
import {ScrollIntoViewContext} from '../../../components/ScrollContent';

interface ScrollableListHeaderProps<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  children: ReactNode;
}

/** Lets the fields in a list's header scroll themselves into view, as those in a ScrollContent do. */
export function ScrollableListHeader<Item>({
  listRef,
  children,
}: ScrollableListHeaderProps<Item>): ReactElement {
  const headerRef = useRef<View>(null);
  const scrollIntoView = useCallback(
    (view: View) => {
      if (!headerRef.current) return;
      view.measureLayout(headerRef.current, (_left, top) => {
        listRef.current?.scrollToOffset({offset: top, animated: true});
      });
    },
    [listRef],
  );

  return (
    <View ref={headerRef} collapsable={false} className="gap-3">
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
    </View>
  );
}
