import {createContext, useContext} from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  action?: {label: string; onPress(): void};
}

export type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useToast was called outside OverlayProvider');
  return showToast;
}
