import { answerOf, FITTING_ANGLES, MAX_TEXT, ok, parseAngle, type Result } from '../calc';
import type { CalculatorStates } from '../store';

/** What the angle chips and the Custom field hold. */
export type AngleChoice = Pick<CalculatorStates['rolling'], 'angleDeg' | 'angleMode' | 'angleText'>;

export const chosenAngle = ({ angleDeg, angleText }: AngleChoice): Result<number> =>
  angleText === null ? ok(angleDeg) : parseAngle(angleText);

export const isCustom = ({ angleDeg, angleMode }: AngleChoice, chips = FITTING_ANGLES) =>
  angleMode !== 'stock' || !chips.includes(angleDeg);

/** An angle from a chip or from another calculator. One that has no chip shows under Custom. */
export const exactAngle = (angleDeg: number): AngleChoice => ({
  angleDeg,
  angleMode: 'stock',
  angleText: null,
});

export const typedAngle = (before: AngleChoice, text: string): AngleChoice => ({
  angleDeg: answerOf(parseAngle(text)) ?? before.angleDeg,
  angleMode: 'custom',
  angleText: text.slice(0, MAX_TEXT + 1),
});
