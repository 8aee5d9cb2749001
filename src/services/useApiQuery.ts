import {useBusiness} from '../features/auth/useBusiness';
import {describeOperationQuery} from './cachedQueries';
import type {OperationReply, QueryOperation, ScopedArgs} from './operations';
import {useCachedQuery, type QueryOptions, type QueryState} from './useCachedQuery';

/** Reads one GET operation of the active business through the offline cache. */
export function useApiQuery<Name extends QueryOperation>(
  operation: Name,
  args: ScopedArgs<Name>,
  options?: QueryOptions,
): QueryState & {data: OperationReply<Name> | undefined} {
  return useCachedQuery(describeOperationQuery(operation, useBusiness().id, args), options);
}
