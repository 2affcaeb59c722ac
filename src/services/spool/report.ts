import { countOf, type Display } from '../calc';
import { fitUpName, isolated, pipeName, sized } from '../catalog';
import { withoutFormulas } from '../cutlist';
import { materialsOf, tieIn } from './materials';
import type { Spool } from './types';
import { allowanceInWords, cutInWords, faultInWords, legEnds, legNotes, legTitle } from './wording';
import type { WorkedLeg } from './work';

/** All that is said about a spool, on the Materials page, in Copy and on paper. */
export function reportOf(title: string, spool: Spool, legs: WorkedLeg[], display: Display) {
  const materials = materialsOf(legs, display);
  const pipe = sized(spool.pipe);
  const unsound = legs.filter(({ cut }) => cut.status !== 'ok').length;
  return {
    title: isolated(title),
    summary: [
      pipe && pipeName(pipe, display),
      pipe && fitUpName(pipe, null, display),
      materials.summary,
    ]
      .filter(Boolean)
      .join(' · '),
    warning: unsound > 0 ? `Not complete: no cut for ${countOf(unsound, 'leg')}.` : '',
    legs: legs.map((leg) => ({
      number: leg.route.number,
      title: legTitle(leg, display),
      cut: `${cutInWords(leg, display)} ${allowanceInWords(leg, display)}`.trim(),
      details: [legEnds(leg, spool, display), ...legNotes(leg, display), faultInWords(leg)].filter(
        Boolean,
      ),
    })),
    sections: [
      { heading: 'Pipe', facts: materials.pipe },
      { heading: 'Fittings', facts: materials.fittings },
      { heading: 'Gaskets and studs', facts: materials.bolting },
      { heading: materials.jointsTitle, facts: materials.joints },
      { heading: 'From start to end', facts: tieIn(legs, display) },
    ].filter(({ facts }) => facts.length > 0),
  };
}

export type SpoolReport = ReturnType<typeof reportOf>;

export const reportAsText = ({ title, summary, warning, legs, sections }: SpoolReport) =>
  withoutFormulas(
    [
      [`Spool: ${title}`, summary, warning],
      legs.map(
        (leg) =>
          `Leg ${leg.number}, ${leg.title}: ${leg.cut.replace(/^\d/, 'cut $&')} (${leg.details.join('. ')})`,
      ),
      ...sections.map(({ heading, facts }) => [
        heading,
        ...facts.map(({ name, figure }) => `${name}: ${figure}`),
      ]),
    ]
      .map((lines) => lines.filter(Boolean).join('\n'))
      .join('\n\n'),
  );
