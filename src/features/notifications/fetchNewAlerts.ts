import type {PriceAlert, PriceAlertPage} from '../../services/generatedApi';
import {buildRequest} from '../../services/operations';
import type {AppThunk} from '../../store/createAppStore';
import {alertCursorAdvanced} from './notificationsSlice';

/** The API's largest page. Alerts beyond it appear in the Alerts tab without a notification. */
const MAX_NEW_ALERT_COUNT = 500;
const EPOCH = new Date(0).toISOString();

/**
 * Resolves with the business's unread alerts that no earlier call returned. The first call after
 * sign-in only sets the cursor. After a failed request the cursor stays, so the next call catches up.
 */
export function fetchNewAlerts(businessId: string): AppThunk<Promise<PriceAlert[]>> {
  return async (dispatch, getState, {sendRequest}) => {
    const getCursor = (): string | undefined => getState().notifications.alertCursors[businessId];
    const createdAfter = getCursor();
    const limit = createdAfter === undefined ? 1 : MAX_NEW_ALERT_COUNT;
    const result = await sendRequest(
      buildRequest('listAlerts', {businessId, unread: 'true', createdAfter, limit}),
    );
    if (result.error) return [];
    const {items, latestUnreadCreatedAt} = result.data as PriceAlertPage;

    // An overlapping call may have advanced the cursor. The API's UTC timestamps sort as strings.
    const cursor = getCursor();
    if (cursor === undefined) {
      dispatch(alertCursorAdvanced({businessId, createdAt: latestUnreadCreatedAt ?? EPOCH}));
      return [];
    }
    const newAlerts = items.filter(alert => alert.createdAt > cursor);
    const createdAt = newAlerts
      .map(alert => alert.createdAt)
      .sort()
      .pop();
    if (createdAt !== undefined) dispatch(alertCursorAdvanced({businessId, createdAt}));
    return newAlerts;
  };
}
