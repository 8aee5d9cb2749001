import type {ReactElement} from 'react';
import {FailureScreen} from '../screens/startup/FailureScreen';
import {businessDataEvicted} from '../store/apiCache';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectIsConnected} from '../sync/selectors';
import {cacheInvalidated} from '../sync/syncSlice';

/** A cached reply that fails to render would fail again before any refetch, so a retry while online evicts it. */
export function RenderFailureScreen({onRetry}: {onRetry(): void}): ReactElement {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);

  function retryRendering(): void {
    if (isConnected) {
      dispatch(businessDataEvicted());
      dispatch(cacheInvalidated());
    }
    onRetry();
  }

  return <FailureScreen onRetry={retryRendering} />;
}
