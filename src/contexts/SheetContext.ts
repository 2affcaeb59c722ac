import { createContext } from 'react';

interface SheetControl {
  /** Has the sheet call `instead` when it is dismissed, until the returned function is called. */
  guard(instead: () => void): () => void;
  /** Tells the sheet that one of its fields has taken or given up the system keyboard. */
  onKeyboard(shown: boolean): void;
}

export const SheetContext = createContext<SheetControl | null>(null);
