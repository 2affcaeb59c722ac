import { useState } from 'react';

import { useAppState } from '../../contexts/StoreContext';
import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { useForm } from '../../hooks/useForm';
import { useOpen } from '../../hooks/useOpen';
import { answerOf, ok, parseNumber } from '../../services/calc';
import type { Pipe } from '../../services/catalog';
import { endsInUnits, equationInUnits, pipeTitle, type Piece } from '../../services/cutlist';
import { listOf } from '../../services/store';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';
import { NameField } from '../fields/NameField';
import { TextField } from '../fields/TextField';
import { Equation } from '../results/Equation';
import { FormPage } from '../sheets/FormPage';
import { Sheet } from '../sheets/Sheet';
import { PiecePipePage } from './PiecePipePage';

const countIn = (text: string) => answerOf(parseNumber(text)) ?? 0;

const BLANK = { name: '', length: null as number | null, quantity: '1' };

interface Props {
  opened: Piece | null;
  /** The pipe that new pieces start on. */
  pipe?: Pipe | null;
  onPipe?(pipe: Pipe): void;
  onClose(): void;
}

/** Edits a piece, or with none, types them in one after another. */
export function PieceSheet({ opened, pipe = null, onPipe, onClose }: Props) {
  const piece =
    useAppState((state) => listOf(state).pieces.find(({ number }) => number === opened?.number)) ??
    opened;
  const display = useDisplay();
  const list = useCutList();
  const picking = useOpen();
  const [addedAny, setAddedAny] = useState(false);

  const current = piece
    ? { name: piece.name, length: piece.length, quantity: String(piece.quantity), pipe: piece.pipe }
    : { ...BLANK, pipe };
  const save = (edited: typeof current) => {
    const changed = { ...edited, quantity: countIn(edited.quantity) };
    if (piece) return list.save({ ...piece, ...changed });
    return addedAny && edited.length === null && !edited.name
      ? ok(null)
      : list.add({ ends: '', equation: '', ...changed });
  };
  const { draft, change, saveAndClear, page } = useForm<
    typeof BLANK & { pipe: Pipe | null },
    unknown
  >(current, save, onClose);
  const title = piece ? `Piece #${piece.number}` : 'Type a piece';
  const step = (by: number) =>
    change({ quantity: String(Math.max(1, Math.round(countIn(draft.quantity)) + by)) });
  const saveForNext = (length: number | null) => {
    const saved = length !== null && saveAndClear({ length });
    if (saved) setAddedAny(true);
    return saved;
  };
  const equation =
    piece &&
    piece.length === draft.length &&
    piece.pipe === draft.pipe &&
    equationInUnits(piece, display);

  return (
    <Sheet steady={picking.isOpen} label={title} onClose={picking.isOpen ? picking.close : onClose}>
      {picking.isOpen ? (
        <PiecePipePage
          title="Pipe for this piece"
          current={draft.pipe}
          onDone={(picked) => {
            if (picked && piece) change({ pipe: picked });
            else if (picked) onPipe?.(picked);
            picking.close();
          }}
        />
      ) : (
        <FormPage
          {...page}
          title={title}
          lengths={[
            {
              id: 'length',
              label: 'Cut length',
              source: pipeTitle(draft.pipe, display),
              inches: draft.length,
              onChange: (length) => change({ length }),
              ...(!piece && {
                onNext: saveForNext,
                placeholder: 'Next saves it and starts another',
              }),
            },
          ]}
          onCancel={onClose}
          onDelete={
            piece
              ? () => {
                  list.remove([piece]);
                  onClose();
                }
              : undefined
          }
        >
          {equation ? (
            <Panel>
              <Text variant="small" tone="muted" center>
                {endsInUnits(piece, display)}
              </Text>
              <Equation testID="piece-equation" text={equation} />
            </Panel>
          ) : null}
          <RowButton
            testID="piece-pipe"
            icon="forward"
            title={pipeTitle(draft.pipe, display)}
            onPress={picking.open}
          />
          <NameField
            label="Name (optional)"
            value={draft.name}
            onChange={(name) => change({ name })}
          />
          <Row>
            <TextField
              testID="field-quantity"
              label="Quantity"
              inputMode="numeric"
              value={draft.quantity}
              onChangeText={(quantity) => change({ quantity })}
            />
            <Button
              repeats
              testID="quantity-minus"
              icon="minus"
              label="One fewer"
              onPress={() => step(-1)}
            />
            <Button
              repeats
              testID="quantity-plus"
              icon="plus"
              label="One more"
              onPress={() => step(1)}
            />
          </Row>
        </FormPage>
      )}
    </Sheet>
  );
}
