import {createContext, useContext, type Dispatch, type ReactNode, type SetStateAction} from 'react';
import {ROOT_LAYER_ID, type ModalLayer} from './modalStack';

interface OverlayState {
  layers: readonly ModalLayer[];
  setLayers: Dispatch<SetStateAction<readonly ModalLayer[]>>;
  /** Returns the toast and the confirmation dialog, each only when layerId is the layer that shows it. */
  renderOverlays(layerId: string): ReactNode;
}

export const OverlayContext = createContext<OverlayState | null>(null);
export const LayerIdContext = createContext(ROOT_LAYER_ID);

export function useOverlayState(): OverlayState {
  const state = useContext(OverlayContext);
  if (state === null) throw new Error('useOverlayState was called outside OverlayProvider');
  return state;
}
