import { useState } from 'react';

import { useCutList } from '../../hooks/useCutList';
import { useOutdatedCount } from '../../hooks/useOutdated';
import { countOf } from '../../services/calc';
import { Remedy } from '../content/Remedy';
import { SpoiledSheet } from './SpoiledSheet';

/** Whoever is at the saw reads only the list, so it says when a spool has changed under it. */
export function OutdatedNotice() {
  const count = useOutdatedCount();
  const { followSpools } = useCutList();
  const [spoiled, setSpoiled] = useState<string[]>([]);
  return (
    <>
      {count > 0 && (
        <Remedy
          testID="update-pieces"
          reason={`The spool and the list differ on ${countOf(count, 'piece')}`}
          action="Update"
          onPress={() => setSpoiled(followSpools())}
        />
      )}
      <SpoiledSheet spoiled={spoiled} onClose={() => setSpoiled([])} />
    </>
  );
}
