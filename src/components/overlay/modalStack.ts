export const ROOT_LAYER_ID = 'root';

/** A modal that is presented, or waits for a sibling to be dismissed. */
export interface ModalLayer {
  id: string;
  parentId: string;
  isClosing: boolean;
  /** False for the confirmation dialog itself. */
  canHostDialog: boolean;
}

/** iOS presents one modal per parent, so only the earliest child of parentId is presented. */
export function findPresentedChild(layers: readonly ModalLayer[], parentId: string): ModalLayer | undefined {
  return layers.find(layer => layer.parentId === parentId);
}

/** Returns the id of the topmost presented layer that, like all its ancestors, satisfies isEligible. */
export function getTopLayerId(
  layers: readonly ModalLayer[],
  isEligible: (layer: ModalLayer) => boolean = () => true,
  parentId = ROOT_LAYER_ID,
): string {
  const child = findPresentedChild(layers, parentId);
  return child && isEligible(child) ? getTopLayerId(layers, isEligible, child.id) : parentId;
}

export function upsertLayer(layers: readonly ModalLayer[], layer: ModalLayer): ModalLayer[] {
  if (!layers.some(({id}) => id === layer.id)) return [...layers, layer];
  return layers.map(existingLayer => (existingLayer.id === layer.id ? layer : existingLayer));
}
