import { solve, type Constraint } from 'yalps';

import type { Budget } from './budget';
import type { Demand } from './prices';
import type { Pattern } from './sticks';
import { tally, type Rack, type Source } from './stock';

/** The plan as a linear program: a pattern may be cut any fraction of a time. */
export interface Program {
  demand: Demand;
  patterns: Pattern[];
  /** These cost nothing, but run out. Every other source is bought. */
  rack: Rack;
  longest: Source;
}

/** A size that must be cut, or a source that runs out. */
type Row = number | Source;

/** A slightly different cost for each pattern keeps the simplex method from going round in ties. */
const NUDGE = 1e-7;
const MOST_PIVOTS = 400;

/** In longest sticks, which keeps the solver's numbers near 1. */
export const costIn = ({ rack, longest }: Program, source: Source) =>
  rack.has(source) ? 0 : source.cost / longest.cost;

/** Least cost, with each row's sum at least its `need`. */
function tableOf(program: Program, { meter }: Budget) {
  const { demand, patterns, rack } = program;
  const needs = new Map<Row, number>(demand);
  for (const [source, count] of rack) needs.set(source, -count);
  const columns = patterns.map(({ source, sizes }, at) => {
    const amounts = tally<Row>(sizes);
    if (rack.has(source)) amounts.set(source, -1);
    meter.steps += 2 * sizes.length;
    return { amounts, cost: costIn(program, source) + NUDGE * (at + 1) };
  });
  meter.steps += (patterns.length + 8) * (needs.size ** 2 + 80);
  return { needs, columns };
}

/** What one more of each row would cost. yalps reports no duals, so this solves the dual program. */
export function marginsOf(program: Program, budget: Budget): Map<Row, number> | null {
  const { needs, columns } = tableOf(program, budget);
  const variables = new Map<Row, [number | 'need', number][]>();
  needs.forEach((need, row) => variables.set(row, [['need', need]]));
  columns.forEach(({ amounts }, at) =>
    amounts.forEach((amount, row) => variables.get(row)?.push([at, amount])),
  );
  const constraints = columns.map(({ cost }, at) => [at, { max: cost }] as const);
  const answer = solve<Row, number | 'need'>(
    { direction: 'maximize', objective: 'need', constraints, variables },
    { maxPivots: MOST_PIVOTS },
  );
  return answer.status === 'optimal' ? new Map(answer.variables) : null;
}

/** How often to cut each pattern. Empty if the solver fails. */
export function timesOf(program: Program, budget: Budget): [Pattern, number][] {
  const { needs, columns } = tableOf(program, budget);
  const constraints = [...needs].map(([row, min]): [Row, Constraint] => [row, { min }]);
  const variables = columns.map(
    ({ amounts, cost }, at) =>
      [program.patterns[at] as Pattern, [...amounts, ['cost', cost]]] as const,
  );
  const answer = solve<Pattern, Row | 'cost'>(
    { direction: 'minimize', objective: 'cost', constraints, variables },
    { maxPivots: MOST_PIVOTS },
  );
  return answer.status === 'optimal' ? answer.variables : [];
}
