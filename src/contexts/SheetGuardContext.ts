import { createContext } from 'react';

/** Has the sheet call `instead` when it is dismissed, until the returned function is called. */
export const SheetGuardContext = createContext<(instead: () => void) => () => void>(() => () => {});
