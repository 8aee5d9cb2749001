import {useApiQuery} from '../services/useApiQuery';
import {overlayUnreadCount} from '../sync/overlays/alerts';

const MAX_AGE_MS = 30_000;

export function useBadgeCounts(): {unreadAlertCount: number; openOrderCount: number} {
  const {data: home, writes} = useApiQuery('getHome', {}, {maxAgeMs: MAX_AGE_MS});
  return {
    unreadAlertCount: home === undefined ? 0 : overlayUnreadCount(home, writes),
    openOrderCount: home?.openOrderCount ?? 0,
  };
}
