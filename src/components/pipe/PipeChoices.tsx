import { useState } from 'react';

import {
  FAMILIES,
  LISTED_FAMILIES,
  sizesOf,
  type Family,
  type PipePick,
} from '../../services/catalog';
import { TitledChoices, type Choice } from '../controls/Choices';
import { familyChoices } from './choices';
import { SizeChoices } from './SizeChoices';

const MORE: Choice<'more'> = {
  value: 'more',
  text: 'Other',
  label: 'Other kinds of pipe',
  testID: 'family-more',
};

/** A pipe's family and size. */
export function PipeChoices({
  label = 'Kind of pipe',
  value: { family, size },
  onChange,
}: {
  label?: string;
  value: PipePick;
  onChange(pipe: PipePick): void;
}) {
  const [showAll, setShowAll] = useState(!LISTED_FAMILIES.includes(family));
  const families = showAll ? familyChoices(FAMILIES) : [...familyChoices(LISTED_FAMILIES), MORE];

  const chooseFamily = (next: Family | 'more') => {
    if (next === 'more') return setShowAll(true);
    onChange({ family: next, size: size && sizesOf(next).includes(size) ? size : null });
  };

  return (
    <>
      <TitledChoices<Family | 'more'>
        look="grid"
        label={label}
        choices={families}
        value={family}
        onChange={chooseFamily}
      />
      <SizeChoices
        label="Pipe size"
        idPrefix="size"
        sizes={sizesOf(family)}
        value={size}
        onChange={(next) => onChange({ family, size: next })}
      />
    </>
  );
}
