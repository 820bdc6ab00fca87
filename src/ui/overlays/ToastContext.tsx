import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '../useRequiredContext';
import { ToastView, type Toast } from './ToastView';

const CONFIRMATION_DURATION_MS = 2000;
const ACTION_OR_ERROR_DURATION_MS = 7000;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns `showToast`, which replaces any toast on screen. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.isError ? ACTION_OR_ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
