import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {announceMessage} from '../../utils/announceMessage';
import {ConfirmContext, type ConfirmOptions, type RequestConfirmation} from './ConfirmContext';
import {ConfirmDialog} from './ConfirmDialog';
import {getTopLayerId, ROOT_LAYER_ID, type ModalLayer} from './modalStack';
import {OverlayContext} from './OverlayContext';
import {Toast} from './Toast';
import {ToastContext, type ToastOptions} from './ToastContext';

const SHORT_TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 7000;

/** Tracks the open modals, so that toasts and confirmation dialogs render above the topmost one. */
export function OverlayProvider({children}: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState<readonly ModalLayer[]>([]);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [dialog, setDialog] = useState<{options: ConfirmOptions; visible: boolean} | null>(null);
  const resolveConfirmationRef = useRef<(isConfirmed: boolean) => void>(null);

  useEffect(() => {
    if (!toast) return undefined;
    announceMessage(toast.message);
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
    const timerId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    resolveConfirmationRef.current?.(false);
    setDialog({options, visible: true});
    return new Promise(resolve => {
      resolveConfirmationRef.current = resolve;
    });
  }, []);

  function handleDialogResult(isConfirmed: boolean): void {
    setDialog(current => current && {...current, visible: false});
    resolveConfirmationRef.current?.(isConfirmed);
  }

  function renderOverlays(layerId: string): ReactNode {
    return (
      <>
        {dialog && layerId === getTopLayerId(layers, layer => layer.canHostDialog && !layer.isClosing) && (
          <ConfirmDialog {...dialog.options} visible={dialog.visible} onResult={handleDialogResult} />
        )}
        {toast && layerId === getTopLayerId(layers) && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </>
    );
  }

  return (
    <OverlayContext value={{layers, setLayers, renderOverlays}}>
      <ToastContext value={setToast}>
        <ConfirmContext value={requestConfirmation}>
          {children}
          {renderOverlays(ROOT_LAYER_ID)}
        </ConfirmContext>
      </ToastContext>
    </OverlayContext>
  );
}
