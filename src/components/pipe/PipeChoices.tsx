import { useState } from 'react';

import {
  FAMILIES,
  LISTED_FAMILIES,
  sizesOf,
  type Family,
  type PipePick,
} from '../../services/catalog';
import { Choices, TitledChoices, type Choice } from '../controls/Choices';
import { familyChoices } from './choices';
import { SizeChoices } from './SizeChoices';

const MORE: Choice<'more'> = {
  value: 'more',
  text: 'Other',
  label: 'Other kinds of pipe',
  testID: 'family-more',
};

interface Props {
  value: PipePick;
  /** A kind that does not come in the present size is given with none. */
  onChange(pipe: PipePick): void;
  untitled?: boolean;
}

/** A pipe's family and size. */
export function PipeChoices({ value: { family, size }, onChange, untitled }: Props) {
  const [showAll, setShowAll] = useState(!LISTED_FAMILIES.includes(family));
  const families = showAll ? familyChoices(FAMILIES) : [...familyChoices(LISTED_FAMILIES), MORE];
  const Kinds = untitled ? Choices : TitledChoices;

  const chooseFamily = (next: Family | 'more') => {
    if (next === 'more') return setShowAll(true);
    const anew = next !== family && { schedule: undefined, material: undefined };
    onChange({ ...anew, family: next, size: size && sizesOf(next).includes(size) ? size : null });
  };

  return (
    <>
      <Kinds<Family | 'more'>
        look="dense"
        label="Kind of pipe"
        choices={families}
        value={family}
        onChange={chooseFamily}
      />
      <SizeChoices
        untitled={untitled}
        label="Pipe size"
        idPrefix="size"
        sizes={sizesOf(family)}
        value={size}
        onChange={(next) => onChange({ family, size: next })}
      />
    </>
  );
}
