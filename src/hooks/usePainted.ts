import { startTransition, useEffect, useState } from 'react';

/** Acts `delayMs` after the next frame is painted. Gives the way to call it off. */
export function afterPaint(act: () => void, delayMs = 0) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(act, delayMs);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** False until its caller's first frame is painted. `useDeferredValue` will not do: a browser starts its render before that frame. */
export function usePainted() {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return painted;
}
