import type { EndDraft } from '../../hooks/useEndDraft';
import { fittingName, groupOf, VALVE, type Family, type Part } from '../../services/catalog';
import { Choices } from '../controls/Choices';

/** A part's chip. */
function chipOf(part: Part, family: Family) {
  if (part.kind === 'fitting')
    return { testID: `fitting-${part.code}`, text: fittingName(part.code, family) };
  if (part.kind === 'valve') return { testID: `valve-${part.valve}`, text: VALVE[part.valve].name };
  if (part.kind === 'gasket') return { testID: 'fitting-GASKET', text: 'Gasket' };
  return part.kind === 'mine' ? MINE : { testID: `fitting-${part.kind}`, text: 'Typed length' };
}

const MINE = { testID: 'my-fittings', text: 'My fittings' };
const OPEN = { testID: 'fitting-open', text: 'Open end' };

interface Props {
  draft: EndDraft;
  onPick(part: Part): void;
  onMine(): void;
}

/** The parts of the open group that can join the stack. */
export function PartChoices({ draft, onPick, onMine }: Props) {
  const { group, offered, before, part, parts, pipe } = draft;
  const picked = part ? chipOf(part, pipe.family).testID : parts?.length === 0 ? OPEN.testID : null;
  const choice = (each: Part) => {
    const chip = chipOf(each, pipe.family);
    return { ...chip, act: () => onPick(part && chip.testID === picked ? part : each) };
  };
  const choices = [
    ...offered.filter((each) => groupOf(each) === group).map(choice),
    ...(group === 'other'
      ? [
          ...(before.length === 0 ? [{ ...OPEN, act: draft.leaveOpen }] : []),
          choice({ kind: 'length', inches: null }),
          { ...MINE, act: onMine },
        ]
      : []),
  ];
  return (
    <Choices
      look="dense"
      label="Part"
      choices={choices.map((chip) => ({ ...chip, value: chip.testID }))}
      value={picked}
      onChange={(id) => choices.find(({ testID }) => testID === id)?.act()}
    />
  );
}
