import { useState } from 'react';

import { barePipe, type Pipe, type PipePick } from '../../services/catalog';
import { Message } from '../content/Message';
import { PipeChoices } from '../pipe/PipeChoices';
import { SpecChoices } from '../pipe/SpecChoices';
import { DoneButton } from '../sheets/DoneButton';
import { SheetPage } from '../sheets/SheetPage';

interface Props {
  title: string;
  current: Pipe | null;
  /** Null if nothing was picked. */
  onDone(pipe: Pipe | null): void;
}

/** Picks the pipe of some pieces. The calculators' pipe stays as it is. */
export function PiecePipePage({ title, current, onDone }: Props) {
  const [picked, setPicked] = useState<PipePick | null>(null);
  const [refused, setRefused] = useState(false);
  const value = picked ?? current ?? { family: 'butt-weld', size: null };
  const change = (patch: Partial<PipePick>) => setPicked({ ...value, ...patch });
  return (
    <SheetPage
      title={title}
      actions={refused && !value.size && <Message reason="Pick a size" />}
      buttons={
        <DoneButton
          onPress={() => (picked && !picked.size ? setRefused(true) : onDone(barePipe(picked)))}
        />
      }
    >
      <PipeChoices value={value} onChange={change} />
      {value.size && <SpecChoices value={value} onChange={change} />}
    </SheetPage>
  );
}
