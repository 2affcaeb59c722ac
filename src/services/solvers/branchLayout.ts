import {
  answerOf,
  branchOrdinate,
  formatAngle,
  formatFine,
  formatLength,
  holeEdge,
  roundAsShown,
  type Display,
} from '../calc';
import { gapInWords, tubeOf } from '../catalog';
import type { NewPiece } from '../cutlist';
import type { Branch } from './branch';
import { shapedEnd, sizeOrDiameter, type Wrap } from './wrap';

const titleOf = ({ pipe, branchOd, header, headerOd, angleDeg }: Branch, display: Display) =>
  `${sizeOrDiameter(pipe?.size, branchOd, display)} on ${sizeOrDiameter(header?.size, headerOd, display)}, ${formatAngle(angleDeg)} ${angleDeg === 90 ? 'tee' : 'lateral'}`;

const basisOf = ({ laidOutOn, branchDiameter }: Branch, display: Display) =>
  `Laid out on the branch’s ${laidOutOn} diameter, ${formatFine(branchDiameter, display)}`;

/** From the square end to the long point. */
export const branchLength = ({ toWrapLine, depth }: Branch) =>
  toWrapLine.status === 'ok' ? toWrapLine.value + depth : undefined;

export function branchWrap(job: Branch, display: Display): Wrap {
  const toWrapLine = answerOf(job.toWrapLine);
  return {
    title: titleOf(job, display),
    ordinate: branchOrdinate(job),
    ...shapedEnd(
      job.branchOd,
      [
        ...(toWrapLine
          ? [
              `Wrap line ${formatLength(toWrapLine, display)} from the square end · ${gapInWords(job.gap, display)}`,
            ]
          : []),
        basisOf(job, display),
      ],
      job.angleDeg === 90
        ? 'on top of the header, in line with it'
        : 'in the crotch, the tight side of the joint',
      `Cut with the torch aimed at the pipe’s center, then ${job.laidOutOn === 'inside' ? 'bevel' : 'grind the inside edge to seat it'}.`,
      display,
    ),
  };
}

export function holeWrap(job: Branch, display: Display): Wrap {
  const edge = holeEdge(job);
  const crotch = edge(0).along;
  return {
    title: `Hole for a ${titleOf(job, display)}`,
    od: job.headerOd,
    around: (angle) => edge(angle).around,
    ordinate: (angle) => crotch - edge(angle).along,
    facts: [
      `The wrap line is ${formatLength(crotch, display)} along the header from where the center lines meet${job.angleDeg < 90 ? ', on the side that the branch leans to' : ''}.`,
      basisOf(job, display),
    ],
    steps: [
      'Mark a center line along the header where the branch sits, and the wrap line square around it. Station 0 is where they cross.',
      'From the center line, measure each station’s Around both ways.',
      'Measure its ordinate from the wrap line, back toward where the center lines meet.',
      'Cut inside the line, with the torch held along the branch.',
    ],
  };
}

export function branchPieces(job: Branch, display: Display): NewPiece[] {
  const length = branchLength(job);
  const ends = `To the long point · ${gapInWords(job.gap, display)}`;
  return length
    ? [
        {
          name: titleOf(job, display),
          length: roundAsShown(length, display),
          pipe: job.pipe ?? tubeOf(job.branchOd),
          ends,
          equation: '',
          quantity: 1,
          cut: 0,
        },
      ]
    : [];
}
