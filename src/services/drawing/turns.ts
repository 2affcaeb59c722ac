import { along, type Vector } from '../calc';
import { boxAround, overlaps, within, type Point } from './geometry';
import { flat } from './pipe/solids';
import type { Frame } from './types';

/** Which way an offset's picture goes, so that it can match the job. */
export interface Turn {
  falls: boolean;
  left: boolean;
}

const BUTTON = 40;

/** The bottom corners, where the buttons that turn a picture are. */
export const turnButtons = ({ width, height }: Frame) =>
  [BUTTON / 2, width - BUTTON / 2].map((x) => boxAround([x, height - BUTTON / 2], BUTTON, BUTTON));

export const mirrored =
  (across: boolean, down: boolean) =>
  ([x, y]: Point): Point => [across ? -x : x, down ? -y : y];

/** The end of the pipe that runs on from an offset, as far out as the frame and its buttons allow. */
export function runOn(from: Vector, way: Vector, radius: number, frame: Frame): Vector {
  const isClear = (length: number) => {
    const end = boxAround(flat(along(from, way, length)), radius + 8, 2 * radius + 4);
    return (
      length < frame.height / 2.6 &&
      within(end, frame) &&
      !turnButtons(frame).some((button) => overlaps(button, end))
    );
  };
  return along(from, way, [96, 84, 72, 60, 50, 42, 34].find(isClear) ?? 26);
}
