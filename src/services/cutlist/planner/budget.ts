/** Work is counted in steps and not in time, so every phone gets the same plan. */
export interface Budget {
  /** Shared by a budget and all its shares. */
  meter: { steps: number; pausedAt: number };
  until: number;
}

export const budgetOf = (steps: number): Budget => ({
  meter: { steps: 0, pausedAt: 0 },
  until: steps,
});

export const isSpent = ({ meter, until }: Budget) => meter.steps >= until;

/** A share of at most so many steps. What it does not use stays in the budget. */
export const upTo = ({ meter, until }: Budget, steps: number): Budget => ({
  meter,
  until: Math.min(until, meter.steps + steps),
});

export const shareOf = (budget: Budget, fractionOfRest: number) =>
  upTo(budget, (budget.until - budget.meter.steps) * fractionOfRest);

const STEPS_A_SLICE = 10_000;

/** True once a slice, when the caller should get a chance to do something else. */
export function isDue({ meter }: Budget): boolean {
  if (meter.steps - meter.pausedAt < STEPS_A_SLICE) return false;
  meter.pausedAt = meter.steps;
  return true;
}
