import type {DataListStatusProps} from '../../components/DataList';
import {getErrorProps} from '../../services/errorMessages';
import type {QueryState} from '../../services/useCachedQuery';

interface ListStatus extends Pick<QueryState, 'isLoading' | 'error' | 'refresh'> {
  loadMore?(): void;
  isLoadingMore?: boolean;
}

/** Connects a DataList's loading, error, refresh and paging states to a list query. */
export function getListProps({
  isLoading,
  error,
  refresh,
  loadMore,
  isLoadingMore,
}: ListStatus): DataListStatusProps {
  return {isLoading, ...getErrorProps(error), onRefresh: refresh, onLoadMore: loadMore, isLoadingMore};
}
