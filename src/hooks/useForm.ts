import { useState } from 'react';

import { reasonOf, type Result } from '../services/calc';

/** A form's unsaved draft. `page` is what FormPage needs to save it and to show a refusal. */
export function useForm<Draft extends object, Saved>(
  initial: Draft,
  save: (draft: Draft) => Result<Saved>,
  onSaved: (saved: Saved) => void,
) {
  const [edited, setEdited] = useState<Draft>();
  const [refusal, setRefusal] = useState<string>();
  const draft = edited ?? initial;
  return {
    draft,
    change(patch: Partial<Draft>) {
      setRefusal(undefined);
      setEdited((before) => ({ ...(before ?? initial), ...patch }));
    },
    page: {
      changed: edited !== undefined,
      refusal,
      onSave() {
        const result = save(draft);
        if (result.status === 'ok') onSaved(result.value);
        else setRefusal(reasonOf(result));
      },
    },
  };
}
