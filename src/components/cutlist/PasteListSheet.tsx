import { useState } from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useDisplay } from '../../hooks/useDisplay';
import {
  andThen,
  answerOf,
  bareUnitOf,
  countOf,
  ok,
  reasonOf,
  type Result,
} from '../../services/calc';
import { isolated, MAX_NAME, type Pipe } from '../../services/catalog';
import {
  addPieces,
  countPieces,
  pieceAmount,
  pieceProgress,
  pipeTitle,
} from '../../services/cutlist';
import { readList, type Reading } from '../../services/paste';
import type { ListName } from '../../services/records';
import type { Fact } from '../../services/reference';
import {
  addList,
  changeList,
  checkRoom,
  listOf,
  openList,
  openListName,
} from '../../services/store';
import { Button } from '../controls/Button';
import { RowButton } from '../controls/RowButton';
import { PastePreview } from '../sheets/PastePreview';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const TITLE = 'Paste a list';
const NOTHING: Reading = { pieces: [], unread: [] };

export function PasteListSheet({
  text,
  pipe,
  onClose,
}: {
  text: string;
  pipe: Pipe | null;
  onClose(): void;
}) {
  const store = useAppStore();
  const display = useDisplay();
  const showToast = useShowToast();
  const [found] = useState(() => readList(text, { pipe, bareUnit: bareUnitOf(display) }));
  const [answer, setAnswer] = useState<Reading>();
  const { question, readings = [] } = answerOf(found) ?? {};

  if (question && !answer) {
    return (
      <Sheet label={TITLE} onClose={onClose}>
        <SheetPage
          title={question}
          buttons={<Button grow testID="cancel" label="Cancel" onPress={onClose} />}
        >
          {readings.map((reading, i) => (
            <RowButton
              key={i}
              testID={`paste-choice-${i + 1}`}
              icon="forward"
              title={reading.choice ?? ''}
              onPress={() => setAnswer(reading)}
            />
          ))}
        </SheetPage>
      </Sheet>
    );
  }

  const { pieces, unread, name = '', stock } = answer ?? readings[0] ?? NOTHING;
  const count = countOf(countPieces(pieces), 'piece');
  const allowed = andThen(found, () => checkRoom(store.shown(), countPieces(pieces)));
  const byPipe = new Map<string, Fact[]>();
  for (const piece of pieces) {
    const facts = byPipe.get(pipeTitle(piece.pipe, display)) ?? [];
    const words = [isolated(piece.name) || 'Piece', pieceProgress(piece)]
      .filter(Boolean)
      .join(', ');
    facts.push({ name: words, figure: pieceAmount(piece, display) });
    byPipe.set(pipeTitle(piece.pipe, display), facts);
  }

  const addTo = (place: Result<ListName>) => {
    const result = andThen(place, (target) => {
      openList(store, target);
      // A list that is under way keeps its own name and stock.
      return changeList(store, target, (list) =>
        ok(
          addPieces(
            list.pieces.length > 0
              ? list
              : {
                  ...list,
                  name: list.name || name.slice(0, MAX_NAME),
                  stock: { ...stock, ...list.stock },
                },
            pieces,
          ),
        ),
      );
    });
    showToast({ text: reasonOf(result) ?? `Added ${count}` });
    onClose();
  };

  return (
    <Sheet label={TITLE} onClose={onClose}>
      <PastePreview
        title={TITLE}
        sections={[...byPipe]}
        unread={unread}
        refusal={allowed.status === 'invalid' ? allowed : undefined}
        action={`Add ${count}`}
        onConfirm={() => addTo(ok(openListName(store.shown())))}
        onCancel={answer ? () => setAnswer(undefined) : onClose}
        also={
          listOf(store.shown()).pieces.length > 0 && (
            <Button
              grow
              testID="paste-as-new"
              label="As a new list"
              onPress={() => addTo(addList(store, ''))}
            />
          )
        }
      />
    </Sheet>
  );
}
