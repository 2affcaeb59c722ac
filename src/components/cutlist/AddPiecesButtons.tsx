import { useState } from 'react';

import { useAppStates } from '../../contexts/StoreContext';
import { useOpen } from '../../hooks/useOpen';
import { usePaste } from '../../hooks/usePaste';
import { barePipe, type Pipe } from '../../services/catalog';
import { listOf } from '../../services/store';
import { Button } from '../controls/Button';
import { PasteListSheet } from './PasteListSheet';
import { PieceSheet } from './PieceSheet';

/** Types or pastes pieces in. They go on the pipe last picked here, or else the calculators', or the last piece's. */
export function AddPiecesButtons({ prominent }: { prominent: boolean }) {
  const paste = usePaste();
  const typing = useOpen();
  const [pasted, setPasted] = useState<string | null>(null);
  const [picked, setPicked] = useState<Pipe | null>(null);
  const pipe = useAppStates(
    (state) => picked ?? barePipe(state.pipe) ?? listOf(state).pieces.at(-1)?.pipe ?? null,
  );
  return (
    <>
      <Button
        grow
        testID="type-piece"
        kind={prominent ? 'primary' : 'plain'}
        text={prominent ? undefined : 'Type'}
        label="Type a piece"
        onPress={typing.open}
      />
      <Button
        grow
        testID="paste-list"
        text={prominent ? undefined : 'Paste'}
        label="Paste a list"
        onPress={() => paste(setPasted)}
      />
      {typing.isOpen && (
        <PieceSheet opened={null} pipe={pipe} onPipe={setPicked} onClose={typing.close} />
      )}
      {pasted !== null && (
        <PasteListSheet text={pasted} pipe={pipe} onClose={() => setPasted(null)} />
      )}
    </>
  );
}
