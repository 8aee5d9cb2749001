import type {ReactElement} from 'react';
import {Banner} from '../components/Banner';
import {useAppSelector} from '../store/hooks';
import {selectIsConnected} from '../sync/selectors';
import {getErrorMessage} from './errorMessages';
import type {QueryState} from './useCachedQuery';

/** Says that cached data could not be refreshed. Offline, the header's banner says so instead. */
export function RefreshErrorBanner({query}: {query: QueryState}): ReactElement | null {
  const isConnected = useAppSelector(selectIsConnected);
  if (query.error === undefined || !isConnected) return null;
  return (
    <Banner
      message="This may be out of date"
      detail={getErrorMessage(query.error)}
      action={{label: 'Retry', onPress: query.refresh}}
    />
  );
}
