import { useAppState } from '../../contexts/StoreContext';
import { useCutList } from '../../hooks/useCutList';
import { useDisplay } from '../../hooks/useDisplay';
import { useForm } from '../../hooks/useForm';
import { useOpen } from '../../hooks/useOpen';
import { usePipe } from '../../hooks/usePipe';
import { answerOf, parseNumber } from '../../services/calc';
import { barePipe, pipeKey, type PipePick } from '../../services/catalog';
import { pipeTitle, type Piece } from '../../services/cutlist';
import { Panel } from '../content/Panel';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';
import { NameField } from '../fields/NameField';
import { TextField } from '../fields/TextField';
import { PipeChoices } from '../pipe/PipeChoices';
import { Equation } from '../results/Equation';
import { DoneButton } from '../sheets/DoneButton';
import { FormPage } from '../sheets/FormPage';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';

const countIn = (text: string) => answerOf(parseNumber(text)) ?? 0;

/** Edits a piece, or with none, types one in. */
export function PieceSheet({ opened, onClose }: { opened: Piece | null; onClose(): void }) {
  const piece =
    useAppState(({ cutlist }) => cutlist.pieces.find(({ number }) => number === opened?.number)) ??
    opened;
  const display = useDisplay();
  const shared = usePipe();
  const list = useCutList();
  const picking = useOpen();
  const pipe: PipePick = (piece ? piece.pipe : shared) ?? { family: 'butt-weld', size: null };

  const { draft, change, page } = useForm(
    {
      name: piece?.name ?? '',
      length: piece?.length ?? null,
      quantity: String(piece?.copies.length ?? 1),
      pipe,
    },
    (edited) => {
      // Its ends were another pipe's, and its equation led to another length.
      const worked = piece && pipeKey(piece.pipe) === pipeKey(barePipe(edited.pipe)) ? piece : null;
      return list.save({
        ...edited,
        number: piece?.number,
        quantity: countIn(edited.quantity),
        pipe: barePipe(edited.pipe),
        ends: worked?.ends ?? '',
        equation: worked?.length === edited.length ? worked.equation : '',
      });
    },
    onClose,
  );
  const title = piece ? `Piece #${piece.number}` : 'Type a piece';
  const step = (by: number) =>
    change({ quantity: String(Math.max(1, Math.round(countIn(draft.quantity)) + by)) });

  return (
    <Sheet steady={picking.isOpen} label={title} onClose={picking.isOpen ? picking.close : onClose}>
      {picking.isOpen ? (
        <SheetPage title="Pipe for this piece" buttons={<DoneButton onPress={picking.close} />}>
          <PipeChoices value={draft.pipe} onChange={(next) => change({ pipe: next })} />
        </SheetPage>
      ) : (
        <FormPage
          {...page}
          title={title}
          lengths={[
            {
              id: 'length',
              label: 'Cut length',
              inches: draft.length,
              onChange: (length) => change({ length }),
            },
          ]}
          onCancel={onClose}
          onDelete={
            piece
              ? () => {
                  list.remove(piece);
                  onClose();
                }
              : undefined
          }
        >
          {piece?.equation && piece.length === draft.length ? (
            <Panel>
              <Text variant="small" tone="muted" center>
                {piece.ends}
              </Text>
              <Equation testID="piece-equation" text={piece.equation} />
            </Panel>
          ) : null}
          <RowButton
            testID="piece-pipe"
            icon="forward"
            title={pipeTitle(barePipe(draft.pipe), display)}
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
