/** How long storage may stay silent before the app goes on without its answer. */
export const STALL_MS = 2000;

/**
 * Keeps one storage key up to date, one write at a time. `write` stores whatever is current when
 * it is called, so a later change or a Reset always beats a write that was still waiting.
 * A failed write leaves the key dirty for the next flush.
 */
export function createWriter(write: () => Promise<void>, report: (saved: boolean) => void) {
  let dirty = false;
  let changes = 0;
  let queued = false;
  let newest = 0;
  /** Writes up to this one began before the last change, so their text is out of date. */
  let outdated = 0;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function release(saved: boolean) {
    clearTimeout(watchdog);
    watchdog = undefined;
    if (!saved) dirty = true;
    report(saved);
    if (queued) flush();
  }

  function settle(ticket: number, saved: boolean) {
    if (ticket === newest) return release(saved);
    // A stalled write has finished after a newer one began, and may have landed on top of it.
    if (saved && ticket <= outdated) {
      dirty = true;
      flush();
    }
  }

  function flush() {
    queued = dirty && watchdog !== undefined;
    if (!dirty || queued) return;
    dirty = false;
    const ticket = ++newest;
    watchdog = setTimeout(() => release(false), STALL_MS);
    write().then(
      () => settle(ticket, true),
      () => settle(ticket, false),
    );
  }

  function markChanged() {
    dirty = true;
    changes++;
    outdated = newest;
  }

  return { markChanged, flush, changes: () => changes };
}
