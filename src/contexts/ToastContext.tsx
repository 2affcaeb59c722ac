import { createContext, use, useEffect, useId, useState, type PropsWithChildren } from 'react';

import { requiredContext } from './requiredContext';

const SHOWN_MS = 2500;
const UNDO_MS = 8000;

interface ToastMessage {
  text: string;
  undo?: () => void;
}

const [ShowContext, useShowToast] =
  requiredContext<(toast: ToastMessage | null) => void>('ToastProvider');
export { useShowToast };

const [OutletsContext, useSetOutlets] =
  requiredContext<(change: (outlets: string[]) => string[]) => void>('ToastProvider');

const CurrentContext = createContext<{ toast: ToastMessage | null; outlet?: string }>({
  toast: null,
});

/** The toast, for the one caller that mounted last: the screen or sheet on top. */
export function useToastOutlet() {
  const id = useId();
  const setOutlets = useSetOutlets();
  useEffect(() => {
    setOutlets((outlets) => [...outlets, id]);
    return () => setOutlets((outlets) => outlets.filter((other) => other !== id));
  }, [id, setOutlets]);
  const { toast, outlet } = use(CurrentContext);
  return outlet === id ? toast : null;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.undo ? UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowContext value={setToast}>
      <OutletsContext value={setOutlets}>
        <CurrentContext value={{ toast, outlet: outlets.at(-1) }}>{children}</CurrentContext>
      </OutletsContext>
    </ShowContext>
  );
}
