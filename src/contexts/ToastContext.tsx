import { createContext, use, useState, type PropsWithChildren } from 'react';

import { requiredContext } from './requiredContext';

interface ToastMessage {
  text: string;
  undo?: () => void;
}

const [ShowContext, useShowToast] =
  requiredContext<(toast: ToastMessage | null) => void>('ToastProvider');
export { useShowToast };

const CurrentContext = createContext<ToastMessage | null>(null);
export const useCurrentToast = () => use(CurrentContext);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  return (
    <ShowContext value={setToast}>
      <CurrentContext value={toast}>{children}</CurrentContext>
    </ShowContext>
  );
}
