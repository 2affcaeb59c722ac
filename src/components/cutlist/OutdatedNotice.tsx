import { useRelisting } from '../../hooks/useRelisting';
import { useOutdatedCount } from '../../hooks/useSpoolNotes';
import { countOf } from '../../services/calc';
import { followSpools } from '../../services/store';
import { Remedy } from '../content/Remedy';
import { SpoiledSheet } from './SpoiledSheet';

/** Whoever is at the saw reads only the list, so it says when a spool has changed under it. */
export function OutdatedNotice() {
  const count = useOutdatedCount();
  const { run, spoiled, dismiss } = useRelisting(followSpools);
  return (
    <>
      {count > 0 && (
        <Remedy
          testID="update-pieces"
          reason={`The spool and the list differ on ${countOf(count, 'piece')}`}
          action="Update"
          onPress={run}
        />
      )}
      <SpoiledSheet spoiled={spoiled} onClose={dismiss} />
    </>
  );
}
