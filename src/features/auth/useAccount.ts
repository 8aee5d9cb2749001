import {useMemo} from 'react';
import {ACCOUNT_QUERY} from '../../services/cachedQueries';
import type {Account, Business} from '../../services/generatedApi';
import {useCachedQuery, type QueryState} from '../../services/useCachedQuery';
import type {Write} from '../../sync/writeTypes';

const ACCOUNT_MAX_AGE_MS = 30_000;

function overlayBusiness(business: Business, writes: Write[]): Business {
  let result = business;
  for (const write of writes) {
    if (write.operation !== 'updateBusiness' || write.businessId !== business.id) continue;
    result = write.reply ?? {...result, ...write.args.body};
  }
  return result;
}

/** The signed-in user, their invitations, and their businesses with any queued change applied. */
export function useAccount(): QueryState & {data: Account | undefined} {
  const {data, ...state} = useCachedQuery<Account>(ACCOUNT_QUERY, {maxAgeMs: ACCOUNT_MAX_AGE_MS});
  const {writes} = state;
  const account = useMemo(
    () =>
      data && {
        ...data,
        businesses: data.businesses.map(business => overlayBusiness(business, writes)),
      },
    [data, writes],
  );
  return {...state, data: account};
}
