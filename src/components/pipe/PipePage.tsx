import { useState, type ReactNode } from 'react';

import { FAMILY, ninetiesOf, sized, type Family, type PipePick } from '../../services/catalog';
import type { PipeChoice } from '../../services/records';
import { Message } from '../content/Message';
import { Section } from '../content/Section';
import { DoneButton } from '../sheets/DoneButton';
import { SheetPage } from '../sheets/SheetPage';
import { GapChoices } from './GapChoices';
import { NinetyChoices } from './NinetyChoices';
import { PipeChoices } from './PipeChoices';
import { SpecChoices } from './SpecChoices';

interface Props {
  value: PipeChoice;
  onChange(patch: Partial<PipeChoice>): void;
  shared?: boolean;
  summary: string;
  /** Buttons before Done. */
  buttons?: ReactNode;
  onDone(): void;
}

/** Picks a pipe and its gap. A pick applies as soon as it makes a whole pipe, and not before. */
export function PipePage({ value, onChange, shared, summary, buttons, onDone }: Props) {
  const [sizeless, setSizeless] = useState<Family | null>(null);
  const [refused, setRefused] = useState(false);
  const choice = sizeless ? { ...value, family: sizeless, size: null } : value;
  const pipe = sized(choice);
  const pick = (next: PipePick) => {
    setSizeless(next.size ? null : next.family);
    if (next.size)
      onChange(sizeless ? { schedule: undefined, material: undefined, ...next } : next);
  };
  return (
    <SheetPage
      title="Pipe"
      actions={
        sizeless && refused && <Message reason={`Pick a size of ${FAMILY[sizeless].name}`} />
      }
      summary={sizeless ? 'Now pick a size.' : summary}
      fields={
        <GapChoices
          joint={FAMILY[choice.family].joint}
          value={value}
          onChange={onChange}
          shared={shared}
        />
      }
      buttons={
        <>
          {buttons}
          <DoneButton onPress={sizeless ? () => setRefused(true) : onDone} />
        </>
      }
    >
      <PipeChoices untitled value={choice} onChange={pick} />
      {pipe && ninetiesOf(pipe).length > 1 && (
        <Section minor title="Which 90">
          <NinetyChoices pipe={pipe} onChange={onChange} />
        </Section>
      )}
      {pipe && <SpecChoices value={pipe} onChange={onChange} />}
    </SheetPage>
  );
}
