import {
  angleText,
  answerOf,
  FITTING_ANGLES,
  MAX_TEXT,
  ok,
  parseAngle,
  type Result,
} from '../calc';
import type { CalculatorStates } from '../records';

/** What the angle chips and the Custom field hold. */
export type AngleChoice = Pick<CalculatorStates['rolling'], 'angleDeg' | 'angleMode' | 'angleText'>;

const typedText = (choice: AngleChoice) => (choice.angleMode === 'stock' ? null : choice.angleText);

export function chosenAngle(choice: AngleChoice): Result<number> {
  const text = typedText(choice);
  return text === null ? ok(choice.angleDeg) : parseAngle(text);
}

/** What the Custom field shows. An angle from another calculator is rounded here only. */
export const customText = (choice: AngleChoice) => typedText(choice) ?? angleText(choice.angleDeg);

export const isCustom = ({ angleDeg, angleMode }: AngleChoice) =>
  angleMode !== 'stock' || !FITTING_ANGLES.includes(angleDeg);

/** An angle from another calculator. One that has no chip shows under Custom. */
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

/** A tap on a chip. A custom angle waits behind the others, and Custom brings it back. */
export function chipAngle(before: AngleChoice, chip: number | 'custom'): AngleChoice {
  const { angleDeg, angleMode, angleText: kept } = before;
  const custom = isCustom(before);
  if (chip !== 'custom')
    return { ...exactAngle(chip), angleText: custom ? customText(before) : kept };
  return custom ? { angleDeg, angleMode, angleText: kept } : typedAngle(before, kept ?? '');
}
