import { useEffect } from 'react';

import { useAppState } from '../contexts/StoreContext';
import { useShowToast } from '../contexts/ToastContext';
import { KEPT_TITLE, type KeptName } from '../services/records';

/** Says at once, on whatever screen, that a change to a kept record has not reached storage. */
export function useSaveWarning(record: KeptName) {
  const showToast = useShowToast();
  const unsaved = useAppState((state) =>
    state.trouble[record] === 'unsaved' ? state[record] : null,
  );
  useEffect(() => {
    if (unsaved) showToast({ text: `${KEPT_TITLE[record]} couldn't be saved` });
  }, [unsaved, record, showToast]);
}
