import * as v from 'valibot';

import { COPY_STATES, MAX_PIECES, type CutList } from '../cutlist';
import { firstOfItsKind, salvage, type Format } from './format';
import { gap, inches, name, pipe, serial } from './shapes';

const piece = v.object({
  number: serial,
  name,
  length: inches,
  pipe: v.nullable(pipe),
  ends: v.string(),
  equation: v.string(),
  copies: v.pipe(v.array(v.picklist(COPY_STATES)), v.minLength(1)),
});

const stockEntry = v.tuple([v.string(), v.object({ stick: inches, kerf: gap })]);

const frame = v.object({
  nextNumber: v.fallback(serial, 1),
  stock: v.fallback(v.record(v.string(), v.unknown()), {}),
  planned: v.fallback(v.array(v.string()), []),
});

export const CUT_LIST: Format<CutList> = {
  migrations: [],
  read(json, reject) {
    let count = 0;
    const sound = v.pipe(
      piece,
      // A number given out twice would let one piece replace another.
      v.check(firstOfItsKind(({ number }) => number)),
      v.check(({ copies }) => count + copies.length <= MAX_PIECES && (count += copies.length) > 0),
    );
    const pieces = salvage(json.pieces, v.parser(sound, { abortEarly: true }), reject);
    pieces.sort((a, b) => a.number - b.number);
    const { nextNumber, stock, planned } = v.parse(frame, json);
    return {
      nextNumber: Math.max(nextNumber, (pieces.at(-1)?.number ?? 0) + 1),
      pieces,
      stock: Object.fromEntries(salvage(Object.entries(stock), v.parser(stockEntry), reject)),
      planned,
    };
  },
};
