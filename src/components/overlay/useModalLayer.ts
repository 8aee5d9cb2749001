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

/**
 * Keeps a modal in the stack from the moment that it opens until it has been dismissed. Its children
 * close with it and are dismissed first: iOS applies a dismissal to the presented child, if there is
 * one, and the parent would stay on screen and block every touch.
 */
export function useModalLayer({visible: isRequested, canHostDialog, onClosed}: ModalLayerOptions): {
  id: string;
  isClosing: boolean;
  isPresented: boolean;
} {
  const id = useId();
  const parentId = useContext(LayerIdContext);
  const {layers, setLayers} = useOverlayState();
  const visible = isRequested && !layers.some(layer => layer.id === parentId && layer.isClosing);
  const hasChild = findPresentedChild(layers, id) !== undefined;
  const [phase, setPhase] = useState<'closed' | 'mounted' | 'dismissing'>('closed');
  if (visible && phase !== 'mounted') setPhase('mounted');
  const isInStack = phase !== 'closed';
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useLayoutEffect(() => {
    if (isInStack)
      setLayers(current => upsertLayer(current, {id, parentId, canHostDialog, isClosing: !visible}));
  }, [isInStack, id, parentId, canHostDialog, visible, setLayers]);

  useLayoutEffect(() => {
    if (!isInStack) return undefined;
    return () => setLayers(current => current.filter(layer => layer.id !== id));
  }, [isInStack, id, setLayers]);

  useEffect(() => {
    if (visible || hasChild || phase === 'closed') return undefined;
    const timerId =
      phase === 'mounted'
        ? setTimeout(() => setPhase('dismissing'), EXIT_DURATION_MS)
        : setTimeout(() => {
            setPhase('closed');
            notifyClosed();
          }, NATIVE_DISMISS_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [visible, hasChild, phase]);

  return {
    id,
    isClosing: !visible,
    isPresented: phase === 'mounted' && findPresentedChild(layers, parentId)?.id === id,
  };
}
