import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext, type Toast } from '../design-system';

const TOAST_DURATION_MS = 6000;

/** Shows `toast` in place of the current one. `null` hides it. */
type ShowToast = (toast: Toast | null) => void;

const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const selfDismissingToast = useMemo(() => {
    if (!toast?.action) return toast;
    const { label, onPress } = toast.action;
    function dismissAndRunAction(): void {
      setToast(null);
      onPress();
    }
    return { ...toast, action: { label, onPress: dismissAndRunAction } };
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={selfDismissingToast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}
