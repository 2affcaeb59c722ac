import { useState } from 'react';

import { useAppState, useAppStore } from '../../contexts/StoreContext';
import { useDisplay } from '../../hooks/useDisplay';
import { useMyFittings } from '../../hooks/useMyFittings';
import type { OffsetCalculator } from '../../services/calculators';
import { elbowFor, partName, partsTurning, type Part } from '../../services/catalog';
import { SIDES, type Side } from '../../services/solvers';
import { Choices } from '../controls/Choices';
import { Row } from '../controls/Row';
import { RowButton } from '../controls/RowButton';

/** For Math: makes either end of an offset another part that turns the same angle. */
export function OffsetEnds({ offset }: { offset: OffsetCalculator }) {
  const store = useAppStore();
  const display = useDisplay();
  const { saved } = useMyFittings();
  const { pipe, angleDeg, ends } = useAppState(offset.worked);
  const [open, setOpen] = useState<Side | null>(null);
  if (!pipe || !angleDeg) return null;

  const nameOf = (part?: Part | null) =>
    part ? partName(part, pipe.family, pipe.size, display) : 'None listed';
  const usual = nameOf(elbowFor(pipe, angleDeg, saved));
  const others = partsTurning({ pipe, saved }, angleDeg).filter((part) => nameOf(part) !== usual);
  const nameAt = (side: Side) => nameOf(ends[SIDES.indexOf(side)]?.parts[0]?.part);
  if (others.length === 0) return null;
  return (
    <>
      <Row>
        {SIDES.map((side) => (
          <RowButton
            grow
            key={side}
            testID={`end-${side}`}
            icon={open === side ? 'fold' : 'expand'}
            title={`End ${side}`}
            detail={nameAt(side)}
            onPress={() => setOpen(open === side ? null : side)}
          />
        ))}
      </Row>
      {open && (
        <Choices
          look="grid"
          label={`The part at end ${open}`}
          choices={[usual, ...others.map(nameOf)].map((name) => ({
            value: name,
            text: name,
            testID: `turn-by-${name.replace(/\W+/g, '-')}`,
          }))}
          value={nameAt(open)}
          onChange={(name) =>
            store.edit(offset.tab, {
              [`end${open}`]: others.find((part) => nameOf(part) === name) ?? null,
            })
          }
        />
      )}
    </>
  );
}
