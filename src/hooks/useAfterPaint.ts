import { useEffect, useState } from 'react';

/**
 * Follows a value one painted frame behind. `useDeferredValue` will not do: a browser starts its
 * render before the frame, and so holds the frame up.
 */
export function useAfterPaint<T>(value: T): T {
  const [behind, setBehind] = useState(() => value);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setBehind(() => value), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return behind;
}
