import type {ReactElement} from 'react';
import {ErrorState} from '../components/ErrorState';
import {getErrorProps} from './errorMessages';
import type {QueryState} from './useCachedQuery';

/** The error or offline state of a query that has no data. Renders nothing when there is no error. */
export function QueryErrorState({query}: {query: QueryState}): ReactElement | null {
  const {errorMessage, isOffline} = getErrorProps(query.error);
  if (errorMessage === undefined) return null;
  return <ErrorState message={errorMessage} isOffline={isOffline} onRetry={query.refresh} />;
}
