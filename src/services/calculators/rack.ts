import memoizeOne from 'memoize-one';

import { answerOf, cutLength, formatLength, HAIR, rackAdvance, remembered } from '../calc';
import { diameterOf, fitEnd, offsetEnd, type MyFitting, type PipeSetup } from '../catalog';
import { SPREADS } from '../records';
import { listed, steepestFit } from '../solvers';
import { calculatorOf, settingOf, type AppState, type Field } from '../store';
import { inputField } from './inputField';
import { workTriangle } from './offsets';

/** The first line is the shared pipe, and so is any other with no size of its own. */
const fittedLines = memoizeOne(
  (
    shared: PipeSetup | null,
    count: number,
    sizes: (string | null)[],
    angleDeg: number | null,
    saved: MyFitting[],
  ) =>
    Array.from({ length: count }, (_, i) => {
      const pipe = shared && { ...shared, size: sizes[i - 1] ?? shared.size };
      return {
        pipe,
        od: (pipe && diameterOf(pipe)) ?? 0,
        end: pipe && angleDeg ? offsetEnd(pipe, angleDeg, saved) : null,
      };
    }),
);

const worked = remembered((state: AppState) => {
  const triangle = workTriangle(state, 'rack');
  const { job, angleDeg } = triangle;
  const { inputs, count, sizes } = calculatorOf(state, 'rack');
  const fitted = fittedLines(triangle.pipe, count, sizes, angleDeg, state.fittings.items);
  const spreads = SPREADS.slice(0, count - 1).map((name) => inputs[name] ?? inputs.spread);
  const least = (i: number) => ((fitted[i]?.od ?? 0) + (fitted[i + 1]?.od ?? 0)) / 2;
  const [touches = -1] = spreads
    .flatMap((spread, i) => (spread !== null && spread <= least(i) + HAIR ? i : []))
    .sort((a, b) => least(b) - least(a));
  const sound = job !== null && touches < 0 && !spreads.includes(null);
  const open = fitEnd([], settingOf(state));

  const lines = fitted.map(({ pipe, od, end }, i) => {
    const across = spreads.slice(0, i).reduce<number>((sum, spread) => sum + (spread ?? 0), 0);
    const stagger = sound ? rackAdvance(across, job.angleDeg) : null;
    // Every line starts, and ends, level with the first.
    const lead = (first: number | null, way: number) =>
      first === null
        ? null
        : {
            pipe,
            ends: [open, end],
            cut: cutLength(stagger === null ? null : first + way * stagger, open, end),
          };
    return {
      pipe,
      across,
      stagger,
      od,
      ends: [end, end],
      cut: cutLength(sound ? job.travel : null, end, end),
      leads: { 'Lead-in': lead(inputs.leadIn, 1), 'Lead-out': lead(inputs.leadOut, -1) },
    };
  });
  const touching =
    touches < 0
      ? undefined
      : `Lines ${touches + 1} and ${touches + 2} would touch. Their spread must be over ${formatLength(least(touches), state.settings)}`;
  return { ...triangle, ends: lines[0]?.ends ?? [], lines, sound, touching };
});

export type RackLine = ReturnType<typeof worked>['lines'][number];

const round = (state: AppState): Field[] => (worked(state).fromRun ? [...fields, run] : fields);
const spread = inputField('rack', 'spread', 'Spread', {
  round,
  placeholder: () => 'Center to center',
  error: (state) => worked(state).touching,
});
const fields = [inputField('rack', 'offset', 'Offset', { round, kind: 'distance' }), spread];
const run = inputField('rack', 'run', 'Run', { round, error: (state) => worked(state).runError });
const leads: Field[] = [
  inputField('rack', 'leadIn', 'Lead-in', { optional: true, round: () => leads }),
  inputField('rack', 'leadOut', 'Lead-out', { optional: true, round: () => leads }),
];

export const RACK = {
  worked,
  fields,
  run,
  leads,

  /** For each line after the first. */
  spreads: SPREADS.map((name, i) =>
    inputField('rack', name, `Spread from line ${i + 1}`, {
      optional: true,
      placeholder: () => 'The same as the others',
    }),
  ),

  /** Every line's pieces, or none if any cannot be cut. */
  pieces(state: AppState) {
    const all = worked(state).lines.flatMap((line, i) =>
      Object.entries({ offset: line, ...line.leads }).flatMap(([name, piece]) =>
        piece ? [listed(piece, state.settings, `Line ${i + 1}, ${name.toLowerCase()}`)] : [],
      ),
    );
    return all.every(({ length }) => length > 0) ? all.flat() : [];
  },

  ways(state: AppState) {
    const { job, lines } = worked(state);
    const pipes = lines.map(({ pipe }) => pipe);
    return job && lines.some(({ cut }) => cut.status === 'invalid')
      ? steepestFit(job.offset, pipes, state.fittings.items)
      : undefined;
  },

  announcement(state: AppState) {
    const cuts = worked(state).lines.flatMap(({ cut }) => answerOf(cut) ?? []);
    return cuts.length > 0
      ? `Cut lengths, ${cuts.map(({ length }) => formatLength(length, state.settings)).join(', ')}`
      : null;
  },
};
