import {useMemo} from 'react';
import {ACCOUNT_QUERY} from '../../services/cachedQueries';
import type {Account, Business} from '../../services/generatedApi';
import {useCachedQuery, type QueryState} from '../../services/useCachedQuery';
import type {Write} from '../../sync/writeTypes';

const ACCOUNT_MAX_AGE_MS = 30_000;

function applyBusinessWrite(business: Business, write: Write): Business {
  if (write.operation !== 'updateBusiness' || write.businessId !== business.id) return business;
  return write.reply ?? {...business, ...write.args.body};
}

/** The signed-in user, their invitations, and their businesses with any queued change applied. */
export function useAccount(): QueryState & {data: Account | undefined} {
  const {data, ...state} = useCachedQuery<Account>(ACCOUNT_QUERY, {maxAgeMs: ACCOUNT_MAX_AGE_MS});
  const {writes} = state;
  const account = useMemo(
    () =>
      data && {
        ...data,
        businesses: data.businesses.map(business => writes.reduce(applyBusinessWrite, business)),
      },
    [data, writes],
  );
  return {...state, data: account};
}
