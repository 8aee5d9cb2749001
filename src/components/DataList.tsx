import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useContext, type ReactElement, type ReactNode, type Ref} from 'react';
import {View} from 'react-native';
import {Banner} from './Banner';
import {ContentInsetContext} from './ContentInsetContext';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './Skeleton';
import {Spinner} from './Spinner';
import {useRefreshControl} from './useRefreshControl';

const CONTENT_PADDING = 16;
// FlashList's default keeps the visible rows in position, which hides a row that is inserted at the top.
const VISIBLE_CONTENT_POSITION = {disabled: true};

export interface DataListStatusProps {
  /** Shows the skeleton while there are no rows. */
  isLoading?: boolean;
  /** Replaces an empty list with ErrorState. Loaded rows stay, and the message follows them. */
  errorMessage?: string | null;
  isOffline?: boolean;
  /** Called by pull to refresh and by Retry. */
  onRefresh?(): unknown;
  onLoadMore?(): void;
  isLoadingMore?: boolean;
}

interface DataListProps<Item>
  extends
    DataListStatusProps,
    Pick<
      FlashListProps<Item>,
      'renderItem' | 'getItemType' | 'extraData' | 'testID' | 'onViewableItemsChanged'
    > {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[] | undefined;
  keyExtractor(item: Item): string;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  /** Set to false when the rows join into one card. */
  hasSeparators?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

function RowSeparator(): ReactElement {
  return <View className="h-2.5" />;
}

export function DataList<Item>({
  data = [],
  emptyState,
  isLoading = false,
  skeleton = <ListSkeleton />,
  errorMessage,
  isOffline = false,
  onRefresh,
  onLoadMore,
  isLoadingMore = false,
  hasSeparators = true,
  header,
  footer,
  ...listProps
}: DataListProps<Item>): ReactElement {
  const bottomInset = useContext(ContentInsetContext);
  const refreshControl = useRefreshControl(onRefresh);
  const hasRows = data.length > 0;
  const handleRetry = (): void => {
    onRefresh?.();
  };

  function renderPlaceholder(): ReactElement {
    if (isLoading) return skeleton;
    if (errorMessage)
      return <ErrorState message={errorMessage} isOffline={isOffline} onRetry={handleRetry} />;
    return emptyState;
  }

  return (
    <FlashList
      data={data}
      ItemSeparatorComponent={hasSeparators ? RowSeparator : undefined}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {isLoadingMore && <Spinner />}
          {hasRows && errorMessage && !isOffline ? (
            <Banner tone="danger" message={errorMessage} action={{label: 'Retry', onPress: handleRetry}} />
          ) : null}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={hasRows && !isLoadingMore ? onLoadMore : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{padding: CONTENT_PADDING, paddingBottom: CONTENT_PADDING + bottomInset}}
      {...listProps}
    />
  );
}
