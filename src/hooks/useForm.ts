import { useState } from 'react';

import { reasonOf, type Result } from '../services/calc';

/**
 * A form's unsaved changes, laid over `current`. That may change meanwhile, as from another window,
 * and Save alters only what was changed here. `page` is what FormPage needs.
 */
export function useForm<Draft extends object, Saved>(
  current: Draft,
  save: (draft: Draft) => Result<Saved>,
  onSaved: (saved: Saved) => void,
) {
  const [changes, setChanges] = useState<Partial<Draft>>();
  const [refusal, setRefusal] = useState<string>();
  const draft = { ...current, ...changes };
  return {
    draft,
    change(patch: Partial<Draft>) {
      setRefusal(undefined);
      setChanges((before) => ({ ...before, ...patch }));
    },
    /** Saves, and starts a new form in its place. Gives whether it did. */
    saveAndClear(patch: Partial<Draft>) {
      const refused = reasonOf(save({ ...draft, ...patch }));
      setRefusal(refused);
      setChanges(refused ? { ...changes, ...patch } : undefined);
      return !refused;
    },
    page: {
      changed: changes !== undefined,
      refusal,
      onSave() {
        const result = save(draft);
        if (result.status === 'ok') onSaved(result.value);
        else setRefusal(reasonOf(result));
      },
    },
  };
}
