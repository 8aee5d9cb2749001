import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useApiList} from '../../services/useApiList';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {alertOverlay} from '../../sync/overlays/alerts';
import {overlayRecords} from '../../sync/overlays/overlay';
import {logError} from '../../utils/logError';
import {useOpenAlert} from '../alerts/useOpenAlert';
import {businessSelected} from '../auth/authSlice';
import {useAccount} from '../auth/useAccount';
import {useBusiness} from '../auth/useBusiness';
import {alertTargetSchema, pendingTargetChanged, type AlertTarget} from './notificationsSlice';

/** Opens the alert of a pressed notification, after switching to its business if necessary. */
export function useNotificationPresses(): void {
  const dispatch = useAppDispatch();
  const {notifications} = useDevice();
  const activeBusinessId = useBusiness().id;
  const businesses = useAccount().data?.businesses ?? [];
  const pendingTarget = useAppSelector(state => state.notifications.pendingTarget);
  const cachedList = useApiList('listAlerts', {}, {isCacheOnly: true});
  const openAlert = useOpenAlert();

  useEffect(
    () =>
      notifications.subscribeToPresses(data => {
        const {data: target, error} = alertTargetSchema.safeParse(data);
        if (target) dispatch(pendingTargetChanged(target));
        else logError('The data of a pressed notification is invalid', error);
      }),
    [notifications, dispatch],
  );

  const openTarget = useEffectEvent(({businessId, alertId, productId, productName}: AlertTarget) => {
    const isActiveBusiness = businessId === activeBusinessId;
    if (!isActiveBusiness && businesses.some(({id}) => id === businessId)) {
      dispatch(businessSelected(businessId));
      return;
    }
    dispatch(pendingTargetChanged(null));
    if (!isActiveBusiness) return;
    const cachedAlerts = overlayRecords(alertOverlay, cachedList.items, cachedList.writes);
    const read = cachedAlerts.some(alert => alert.id === alertId && alert.read);
    openAlert({id: alertId, productId, productName, read});
  });

  useEffect(() => {
    if (pendingTarget) openTarget(pendingTarget);
  }, [pendingTarget]);
}
