import {useCallback} from 'react';
import {useRuntime} from '../runtime/RuntimeContext';
import {cacheInvalidated} from '../sync/syncSlice';
import {api} from './api';
import {ACCOUNT_QUERY, fetchQuery} from './cachedQueries';
import type {ApiResult} from './httpClient';
import {buildRequest, type Operation, type OperationArgs, type OperationReply} from './operations';

export type SendOperation = <Name extends Operation>(
  operation: Name,
  args: OperationArgs<Name>,
) => Promise<ApiResult<OperationReply<Name>>>;

/**
 * Calls the API directly, with no queue and no cache, for what needs a connection: members, merging,
 * businesses and the account. After a change, the account is current when the call resolves.
 */
export function useApiRequest(): SendOperation {
  const {sendRequest, store} = useRuntime();
  return useCallback(
    async <Name extends Operation>(operation: Name, args: OperationArgs<Name>) => {
      const request = buildRequest(operation, args);
      const result = await sendRequest(request);
      // After deleteAccount the refetch would fail with 401, and end the sign-in as expired.
      if (
        request.method !== undefined &&
        operation !== 'deleteAccount' &&
        result.error?.code !== 'network_error'
      ) {
        // A request that started before the change would be joined instead of repeated.
        await store.dispatch(api.util.getRunningQueryThunk('getAccount', undefined));
        store.dispatch(cacheInvalidated());
        await store.dispatch(fetchQuery(ACCOUNT_QUERY));
      }
      return result as ApiResult<OperationReply<Name>>;
    },
    [sendRequest, store],
  );
}
