/** A touch this soon after the last one, and this near it, may be the same glove landing twice. */
export const BOUNCE = { ms: 300, reach: 24 };

export interface Finger {
  id: number;
  x: number;
  y: number;
  time: number;
}

/** Says whether a control may be touched right after the one of that name, in the same place. */
export type MayFollow = (previous: string) => boolean;

interface Attempt {
  /** It came on the heels of the one before it. */
  close: boolean;
  /** The control that it worked, or that the one before it did. */
  control?: string;
}

interface Touch extends Attempt {
  landed: Finger;
  lifted?: Finger;
}

export const apart = (a: Finger, b: Finger) => Math.hypot(a.x - b.x, a.y - b.y);

/** Hears of every touch in the app, so that each control can ask whether the one on it is meant. */
export function createBounceGuard() {
  const down = new Map<number, Touch>();
  const click: Attempt = { close: false };
  let last: Touch | undefined;

  function follows({ landed, lifted = landed }: Touch, finger: Finger) {
    const reach = Math.min(apart(landed, finger), apart(lifted, finger));
    return finger.time - lifted.time < BOUNCE.ms && reach <= BOUNCE.reach;
  }

  function admit(touch: Attempt, control: string, mayFollow?: MayFollow) {
    const meant = !touch.close || (touch.control !== undefined && mayFollow?.(touch.control));
    if (meant) touch.control = control;
    return Boolean(meant);
  }

  return {
    land(finger: Finger) {
      // Fingers that land together are reported once for each view that they land on.
      if (down.get(finger.id)?.landed.time === finger.time) return;
      const before = last && follows(last, finger) ? last : undefined;
      last = { landed: finger, close: before !== undefined, control: before?.control };
      down.set(finger.id, last);
    },

    /** Gives whether the touch came on the heels of another. */
    lift(finger: Finger) {
      const touch = down.get(finger.id);
      down.delete(finger.id);
      if (touch) touch.lifted = finger;
      return touch?.close ?? false;
    },

    /** Whether a finger that has just landed on a control is meant, and is no bounce. */
    admits({ id }: Finger, control: string, mayFollow?: MayFollow) {
      const touch = down.get(id);
      return !touch || admit(touch, control, mayFollow);
    },

    /** The same for a mouse, which counts the clicks of a double-click itself. */
    admitsClick(count: number, control: string, mayFollow?: MayFollow) {
      click.close = count > 1;
      return admit(click, control, mayFollow);
    },
  };
}

export type BounceGuard = ReturnType<typeof createBounceGuard>;
