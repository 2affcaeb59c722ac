import { useState } from 'react';

/** The open-or-closed state of a sheet. */
export function useOpen() {
  const [isOpen, setOpen] = useState(false);
  return { isOpen, open: () => setOpen(true), close: () => setOpen(false) };
}
