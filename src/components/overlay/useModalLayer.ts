import {useContext, useEffect, useEffectEvent, useId, useLayoutEffect, useState} from 'react';
import {findPresentedChild, upsertLayer} from './modalStack';
import {LayerIdContext, useOverlayState} from './OverlayContext';

export const EXIT_DURATION_MS = 160;
/** Time for iOS to dismiss an unmounted Modal's view controller before another one is presented. */
const NATIVE_DISMISS_DURATION_MS = 50;

interface ModalLayerOptions {
  visible: boolean;
  canHostDialog: boolean;
  onClosed?(): void;
}

/** Keeps a modal in the stack from the moment that it opens until it has been dismissed. */
export function useModalLayer({visible, canHostDialog, onClosed}: ModalLayerOptions): {
  id: string;
  isPresented: boolean;
} {
  const id = useId();
  const parentId = useContext(LayerIdContext);
  const {layers, setLayers} = useOverlayState();
  const [phase, setPhase] = useState<'closed' | 'mounted' | 'dismissing'>('closed');
  if (visible && phase !== 'mounted') setPhase('mounted');
  const isInStack = phase !== 'closed';
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useLayoutEffect(() => {
    if (isInStack)
      setLayers(current => upsertLayer(current, {id, parentId, canHostDialog: canHostDialog && visible}));
  }, [isInStack, id, parentId, canHostDialog, visible, setLayers]);

  useLayoutEffect(() => {
    if (!isInStack) return undefined;
    return () => setLayers(current => current.filter(layer => layer.id !== id));
  }, [isInStack, id, setLayers]);

  useEffect(() => {
    if (visible || phase === 'closed') return undefined;
    const timerId =
      phase === 'mounted'
        ? setTimeout(() => setPhase('dismissing'), EXIT_DURATION_MS)
        : setTimeout(() => {
            setPhase('closed');
            notifyClosed();
          }, NATIVE_DISMISS_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [visible, phase]);

  return {id, isPresented: phase === 'mounted' && findPresentedChild(layers, parentId)?.id === id};
}
