import { useDisplay } from '../../hooks/useDisplay';
import type { EndDraft } from '../../hooks/useEndDraft';
import { lengthScale, MM_PER_INCH } from '../../services/calc';
import {
  groupOf,
  needsSetback,
  otherSizes,
  PORT_NAME,
  portOf,
  ratingOf,
  ratingsOffered,
  sizesName,
  sizesOfPart,
  teePorts,
  withPort,
  type FittingPart,
  type Part,
} from '../../services/catalog';
import type { Field } from '../../services/store';
import { Choices } from '../controls/Choices';
import { FieldRow } from '../fields/FieldRow';
import { PresetField } from '../fields/PresetField';
import { gapChoices, ratingChoices } from '../pipe/choices';
import { DenseSection } from '../sheets/SheetPage';

/** The field for the one figure of a part that only the user can give. */
export function typedFieldOf(
  part: Part | undefined,
  draft: EndDraft,
): (Field & { hasValue: boolean }) | null {
  const field = (
    id: string,
    label: string,
    value: number | null,
    enter: (value: number | null) => void,
  ) => ({
    id,
    label,
    hasValue: value !== null,
    ...({
      scale: ({ settings }) => lengthScale(settings),
      read: () => (value === null ? null : { value, feet: false }),
      onEntered: (measure) => enter(measure?.value ?? null),
    } satisfies Partial<Field>),
  });
  if (part?.kind === 'length')
    return field('part-length', 'Length of the part', part.inches, (inches) =>
      draft.pick({ ...part, inches }),
    );
  return needsSetback(part) && draft.pipe.size
    ? field('setback', 'Setback, from the face to the pipe’s end', draft.pipe.setback, (setback) =>
        draft.changePipe({ setback }),
      )
    : null;
}

/** What there is to choose about the part that was picked last. */
export function PartOptions({ draft }: { draft: EndDraft }) {
  const display = useDisplay();
  const { part, parts, setting } = draft;
  if (draft.onGasket) {
    const usual =
      display.lengths === 'mm'
        ? [1.5 / MM_PER_INCH, 1 / 8, 4.5 / MM_PER_INCH]
        : [1 / 16, 1 / 8, 3 / 16];
    return (
      <PresetField
        id="gasket"
        label="Thickness of every gasket"
        kind="gap"
        presets={gapChoices('gasket', usual, display)}
        value={draft.pipe.gasket}
        onChange={(gasket) => draft.changePipe({ gasket })}
      />
    );
  }
  if (!part || !parts || groupOf(part) !== draft.group) return null;

  const field = typedFieldOf(part, draft);
  const ratings = ratingsOffered(parts, setting);
  return (
    <>
      {ratings.length > 0 && (
        <DenseSection>
          <Choices
            look="segments"
            label="Class"
            choices={ratingChoices(ratings)}
            value={ratingOf(part)}
            onChange={draft.rate}
          />
        </DenseSection>
      )}
      {part.kind === 'fitting' && <PortsAndSizes part={part} draft={draft} />}
      {field && <FieldRow fields={[field]} />}
    </>
  );
}

function PortsAndSizes({ part, draft }: { part: FittingPart; draft: EndDraft }) {
  const display = useDisplay();
  const { before, setting, end, pick } = draft;
  const size = end.fault?.size ?? end.parts.at(-1)?.near.size ?? '';
  const ports = teePorts(before, part, setting);
  const sizes = otherSizes(before, part, setting);
  const pair = (other: string) =>
    sizesName(other === size ? [size, size] : sizesOfPart({ ...part, other }, size), display);
  return (
    <>
      {ports.length > 0 && (
        <Choices
          look="segments"
          label="Which port the pipe goes into"
          choices={ports.map((value) => ({
            value,
            text: `On its ${PORT_NAME[value]}`,
            testID: `port-${value}`,
          }))}
          value={portOf(part)}
          onChange={(port) => pick(withPort(part, port))}
        />
      )}
      {sizes.length > 0 && (
        <Choices
          look="dense"
          label="Its sizes"
          choices={sizes.map((value) => ({
            value,
            text: pair(value).replace('×', ' × '),
            testID: `other-size-${value}`,
          }))}
          value={part.other ?? size}
          onChange={(other) => pick({ ...part, other: other === size ? undefined : other })}
        />
      )}
    </>
  );
}
