import { useState } from 'react';

import { useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useMyFittings } from '../../hooks/useMyFittings';
import { useOpen } from '../../hooks/useOpen';
import { usePipe, usePipeChoice } from '../../hooks/usePipe';
import {
  describeEnd,
  FAMILY,
  fittingName,
  fittingsOffered,
  jointOf,
  myEnd,
  OPEN_END,
  pipeName,
  reducerSizes,
  tableEnd,
  type End,
  type EndFitting,
  type FittingCode,
} from '../../services/catalog';
import { SIDES, type Side } from '../../services/solvers';
import { Button } from '../controls/Button';
import { TitledChoices } from '../controls/Choices';
import { MyFittingsPages } from '../fittings/MyFittingsPages';
import { DoneButton } from '../sheets/DoneButton';
import { Sheet } from '../sheets/Sheet';
import { SheetPage } from '../sheets/SheetPage';
import { fittingChoices } from './choices';
import { GapChoices } from './GapChoices';
import { PipeChoices } from './PipeChoices';
import { SizeChoices } from './SizeChoices';

type Picked = FittingCode | 'open' | 'mine';

interface Props {
  side: Side;
  /** What is at this end now. */
  fitting: EndFitting | null;
  onFill(sides: readonly Side[], end: End): void;
  onClose(): void;
}

/** Calc: picks what is at one end of a piece, from the catalog or from My fittings. */
export function EndSheet({ side, fitting, onFill, onClose }: Props) {
  const store = useAppStore();
  const display = useDisplay();
  const choice = usePipeChoice();
  const pipe = usePipe();
  const { saved } = useMyFittings();
  const mine = useOpen();
  const [picked, setPicked] = useState<Picked | null>(
    fitting?.kind === 'table' ? fitting.code : null,
  );
  const [myId, setMyId] = useState<number | null>(null);
  const [largeEnd, setLargeEnd] = useState(
    fitting?.kind === 'table' && fitting.code === 'REDUCER' ? fitting.size : null,
  );

  const codes = fittingsOffered(choice);
  const code = codes.find((offered) => offered === picked);
  const largeEnds = pipe && code === 'REDUCER' ? reducerSizes(pipe.size) : [];
  const sized = pipe && { ...pipe, size: largeEnds.find((size) => size === largeEnd) ?? pipe.size };
  const myFitting = picked === 'mine' ? saved.find(({ id }) => id === myId) : undefined;
  const fromTable = sized && code ? tableEnd(sized, code, choice) : null;
  const end = picked === 'open' ? OPEN_END : myFitting ? myEnd(myFitting, choice) : fromTable;

  const fill = (sides: readonly Side[]) => {
    if (end) onFill(sides, end);
    onClose();
  };
  const missing =
    pipe && code
      ? `No ${fittingName(code)} is listed for ${pipeName(pipe, display)}. Measure yours, under My fittings.`
      : `Pick ${pipe ? '' : 'a size and '}a fitting.`;

  return (
    <Sheet steady label={`Takeout ${side}`} onClose={onClose}>
      {mine.isOpen ? (
        <MyFittingsPages
          onBack={mine.close}
          onPick={({ id }) => {
            setMyId(id);
            setPicked('mine');
            mine.close();
          }}
        />
      ) : (
        <SheetPage
          title={`Takeout ${side}`}
          summary={end ? describeEnd(end, display) : missing}
          fields={<GapChoices joint={end ? jointOf(end.fitting) : FAMILY[choice.family].joint} />}
          buttons={
            <>
              <Button
                grow
                testID="same-both-ends"
                label="Same at both ends"
                disabled={!end}
                onPress={() => fill(SIDES)}
              />
              <DoneButton onPress={() => fill([side])} />
            </>
          }
        >
          <PipeChoices
            label="Kind of pipe, for every calculator"
            value={choice}
            onChange={store.choosePipe}
          />
          <TitledChoices<Picked>
            look="grid"
            label="Fitting"
            choices={[
              ...fittingChoices(codes),
              { value: 'open', text: 'Open end', testID: 'fitting-open' },
              { value: 'mine', text: 'My fittings', testID: 'my-fittings' },
            ]}
            value={picked}
            onChange={(next) => (next === 'mine' ? mine.open() : setPicked(next))}
          />
          {sized && largeEnds.length > 0 && (
            <SizeChoices
              label="Reducer’s large end"
              idPrefix="large-end"
              sizes={largeEnds}
              value={sized.size}
              onChange={setLargeEnd}
            />
          )}
        </SheetPage>
      )}
    </Sheet>
  );
}
