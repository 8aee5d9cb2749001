import type {Device, Unsubscribe} from '../../device/Device';
import {api} from '../../services/api';
import {ACCOUNT_QUERY, selectCacheEntry} from '../../services/cachedQueries';
import type {Account} from '../../services/generatedApi';
import {businessesRetained} from '../../store/apiCache';
import type {AppStore, AppThunk, RootState} from '../../store/createAppStore';
import {logError} from '../../utils/logError';

function selectAccount(state: RootState): Account | undefined {
  return selectCacheEntry<Account>(state, ACCOUNT_QUERY.cacheKey)?.data;
}

/** Takes a business off the cached account as soon as the server refuses access to it. */
export function revokeBusinessAccess(businessId: string): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getAccount', undefined, account => {
        account.businesses = account.businesses.filter(business => business.id !== businessId);
      }),
    );
  };
}

/** Clears a business's cached data, page images and notifications when the account stops listing it. */
export function watchMemberships(store: AppStore, device: Device): Unsubscribe {
  let previous = selectAccount(store.getState())?.businesses;
  // The app can be killed after the account is stored and before the business's entries are deleted.
  if (previous) store.dispatch(businessesRetained(previous.map(business => business.id)));
  return store.subscribe(() => {
    const businesses = selectAccount(store.getState())?.businesses;
    if (businesses === undefined || businesses === previous) return;
    const businessIds = businesses.map(business => business.id);
    const hasLostAccess = previous?.some(business => !businessIds.includes(business.id));
    previous = businesses;
    store.dispatch(businessesRetained(businessIds));
    if (!hasLostAccess) return;
    Promise.all([device.fileStore.clearDownloads(), device.notifications.cancelAllNotifications()]).catch(
      error => logError('Clearing downloads and notifications failed', error),
    );
  });
}
