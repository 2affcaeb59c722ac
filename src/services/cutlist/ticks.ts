import { pipeKey } from '../catalog';
import { groupByPipe } from './groups';
import { plannedNow, settlePlans, withPlan } from './plans';
import { isStarted, leftOf, wholeDrops, WORTH_KEEPING } from './sticks';
import type { CutList, Plan, Stock } from './types';

function tickOnStick(plan: Plan, number: number, sawn: boolean, copy?: number): Plan {
  // With no copy named, it is the next one at the saw, or the last one sawn.
  const inOrder = [
    ...plan.sticks.filter(isStarted),
    ...plan.sticks.filter((stick) => !isStarted(stick)),
  ];
  const target = inOrder
    .flatMap(({ cuts }) => cuts)
    .filter(
      (cut) =>
        cut.number === number &&
        cut.sawn !== sawn &&
        cut.copy !== null &&
        cut.copy === (copy ?? cut.copy),
    )
    .at(sawn ? 0 : -1);
  if (!target) return plan;
  return {
    ...plan,
    // The proof took the sawn pieces as fixed.
    least: !sawn && plan.least === 'given' ? null : plan.least,
    sticks: plan.sticks.map((stick) =>
      stick.cuts.includes(target)
        ? { ...stick, cuts: stick.cuts.map((cut) => (cut === target ? { ...cut, sawn } : cut)) }
        : stick,
    ),
  };
}

/** Ticks off, or puts back, one copy of a piece. Sawing fixes a pipe's stock, if that was still the `first`. */
export function tick(
  list: CutList,
  number: number,
  sawn: boolean,
  first: Stock,
  copy?: number,
): CutList {
  const piece = list.pieces.find((each) => each.number === number);
  const cut = (piece?.cut ?? 0) + (sawn ? 1 : -1);
  if (!piece || cut < 0 || cut > piece.quantity) return list;
  const key = pipeKey(piece.pipe);
  const group = groupByPipe(list, first).find((each) => each.key === key);
  return {
    ...withPlan(plannedNow(list, group), key, (plan) => tickOnStick(plan, number, sawn, copy)),
    stock: { [key]: first, ...list.stock },
    pieces: list.pieces.map((each) => (each === piece ? { ...piece, cut } : each)),
  };
}

/**
 * Removes what has been cut. A pipe that is finished starts over, with its good leftovers as drops,
 * and so does the numbering once nothing is left.
 */
export function clearCut(before: CutList): CutList {
  const pieces = before.pieces
    .map((piece) => ({ ...piece, quantity: piece.quantity - piece.cut, cut: 0 }))
    .filter(({ quantity }) => quantity > 0);
  const { plans, stock, ...list } = settlePlans({ ...before, pieces, stock: { ...before.stock } });
  for (const [key, { sticks }] of Object.entries(plans)) {
    const had = stock[key];
    if (!had || pieces.some(({ pipe }) => pipeKey(pipe) === key)) continue;
    const leftovers = sticks
      .filter(({ spent }) => !spent)
      .map(leftOf)
      .filter((left) => left >= WORTH_KEEPING);
    stock[key] = { ...had, drops: [...wholeDrops(had, sticks), ...leftovers] };
    delete plans[key];
  }
  return { ...list, plans, stock, nextNumber: pieces.length > 0 ? list.nextNumber : 1 };
}
