import { useEffect } from 'react';

import { useAppStates } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { isKept, keptTitle } from '../services/records';

/** Says at once, on whatever screen, that a change which the user made has not reached storage. */
export function useSaveWarning() {
  const showToast = useShowToast();
  const { record, value } = useAppStates((state) => {
    const unsaved = Object.keys(state.trouble)
      .filter(isKept)
      .find((name) => state.trouble[name] === 'unsaved' && name !== 'recent');
    return { record: unsaved, value: unsaved && state[unsaved] };
  });
  useEffect(() => {
    if (record) showToast({ text: `${keptTitle(record)} couldn't be saved` });
  }, [record, value, showToast]);
}
