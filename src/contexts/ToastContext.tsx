import { useEffect, useId, useState, type PropsWithChildren } from 'react';
import { createStore, useStore } from 'zustand';

import { requiredContext } from './requiredContext';
import { useShown } from './ShownContext';

const SHOWN_MS = 2500;
const UNDO_MS = 8000;

interface ToastMessage {
  text: string;
  undo?: () => void;
}

const createToasts = () =>
  createStore<{ toast: ToastMessage | null; outlets: string[] }>(() => ({
    toast: null,
    outlets: [],
  }));

const [ToastContext, useToasts] = requiredContext<ReturnType<typeof createToasts>>('ToastProvider');

export function useShowToast() {
  const toasts = useToasts();
  return (toast: ToastMessage | null) => toasts.setState({ toast });
}

/** The toast, for the one caller that came into view last: the screen or sheet on top. */
export function useToastOutlet() {
  const id = useId();
  const toasts = useToasts();
  const shown = useShown();
  useEffect(() => {
    if (!shown) return;
    toasts.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () =>
      toasts.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }, [id, toasts, shown]);
  return useStore(toasts, ({ toast, outlets }) => (outlets.at(-1) === id ? toast : null));
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toasts] = useState(createToasts);
  const toast = useStore(toasts, (state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const hide = () => toasts.setState({ toast: null });
    const timer = setTimeout(hide, toast.undo ? UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toasts, toast]);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}
