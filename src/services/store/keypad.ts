import { createStore } from 'zustand/vanilla';

import {
  answerOf,
  pasteDraft,
  pressKey,
  readDraft,
  startDraft,
  type Draft,
  type Invalid,
  type Measure,
  type Scale,
} from '../calc';

/** A number that the keypad can edit. */
export interface Field {
  id: string;
  label: string;
  scale: Scale;
  measure: Measure | null;
  onChange(measure: Measure | null): void;
  /** Puts back the present value with whatever goes with it. Without it, `onChange` is used. */
  restore?(): void;
  /** Where the value came from, written after the label. */
  source?: string;
  placeholder?: string;
  /** Why this value, though it reads, gives no answer. */
  error?: string;
}

/** The keypad rises over the screen, or sits inside the sheet that holds the field. */
export type KeypadHost = 'screen' | 'sheet';

interface MountedField extends Field {
  host: KeypadHost;
  nextId?: string;
}

export interface KeypadState {
  activeId: string | null;
  host: KeypadHost | null;
  scale: Scale | null;
  /** Null until the first key: the field still shows its stored value. */
  draft: Draft | null;
  problem: Invalid | null;
}

const CLOSED: KeypadState = { activeId: null, host: null, scale: null, draft: null, problem: null };

interface KeypadEvents {
  onClose(): void;
  /** An invalid entry was given up, and its field went back to the value before it. */
  onDiscard(field: Field): void;
}

export function createKeypad({ onClose, onDiscard }: KeypadEvents) {
  const state = createStore<KeypadState>(() => CLOSED);
  const fields = new Map<string, MountedField>();
  const active = () => fields.get(state.getState().activeId ?? '');
  let restore = () => {};

  /** Each readable draft goes straight to its field, so that results follow every key. */
  function edit(change: (draft: Draft, scale: Scale) => Draft) {
    const field = active();
    if (!field) return;
    const before = state.getState().draft;
    if (!before) restore = field.restore ?? (() => field.onChange(field.measure));

    const draft = change(before ?? startDraft(field.measure, field.scale), field.scale);
    const reading = readDraft(draft, field.scale);
    state.setState({ draft, problem: reading.status === 'invalid' ? reading : null });
    if (reading.status === 'invalid') restore();
    else field.onChange(answerOf(reading));
  }

  function leave(next: KeypadState) {
    const field = active();
    if (field && state.getState().problem) onDiscard(field);
    state.setState(next);
  }

  function open(id: string) {
    const field = fields.get(id);
    if (field && field !== active())
      leave({ ...CLOSED, activeId: id, host: field.host, scale: field.scale });
  }

  function close() {
    if (!active()) return;
    leave(CLOSED);
    onClose();
  }

  /** Done and Next wait for an invalid entry to be mended. */
  function finish(nextId?: string) {
    if (state.getState().problem) return;
    if (nextId) open(nextId);
    else close();
  }

  return {
    state,
    open,
    close,

    /** `done`, `next`, or any key that `pressKey` takes. */
    press(key: string) {
      if (key === 'done') finish();
      else if (key === 'next') finish(active()?.nextId);
      else edit((draft, scale) => pressKey(draft, key, scale));
    },

    paste: (text: string) => edit((_, scale) => pasteDraft(text, scale)),

    /** For a control that sets a field's value itself: drops what was being typed there. */
    settle(id: string) {
      if (active()?.id === id) state.setState({ draft: null, problem: null });
    },

    register(field: MountedField) {
      fields.set(field.id, field);
      if (field === active() && field.scale !== state.getState().scale) {
        state.setState({ scale: field.scale, draft: null, problem: null });
      }
    },

    unregister(id: string) {
      if (active()?.id === id) close();
      fields.delete(id);
    },
  };
}

export type Keypad = ReturnType<typeof createKeypad>;
