import * as v from 'valibot';

import { MAX_PIECES, settlePlans, type CutList } from '../cutlist';
import {
  firstOfItsKind,
  gainedDefaults,
  salvage,
  type Format,
  type Json,
  type Reject,
} from './format';
import { gap, inches, name, pipe, serial } from './shapes';

const piece = v.pipe(
  v.object({
    number: serial,
    name,
    length: inches,
    pipe: v.nullable(pipe),
    ends: v.string(),
    equation: v.string(),
    quantity: serial,
    cut: v.pipe(v.number(), v.integer(), v.minValue(0)),
    source: v.optional(v.string()),
    spoolLength: v.optional(inches),
  }),
  v.check(({ cut, quantity }) => cut <= quantity),
);

const stock = v.object({
  stick: inches,
  kerf: gap,
  otherSticks: v.optional(v.array(inches), []),
  drops: v.optional(v.array(inches), []),
  trim: v.optional(inches, 0),
});

const stick = v.object({
  number: serial,
  length: inches,
  drop: v.boolean(),
  kerf: gap,
  trim: inches,
  spent: v.optional(v.boolean()),
  cuts: v.array(
    v.object({ number: serial, copy: v.nullable(serial), length: inches, sawn: v.boolean() }),
  ),
});

const plan = v.object({
  sticks: v.array(stick),
  unplaced: v.nullable(v.string()),
  least: v.nullable(v.picklist(['outright', 'given'])),
});

function byPipe<Schema extends v.GenericSchema>(json: unknown, schema: Schema, reject: Reject) {
  const entries = Object.entries(v.parse(v.fallback(v.record(v.string(), v.unknown()), {}), json));
  return Object.fromEntries(salvage(entries, v.parser(v.tuple([v.string(), schema])), reject));
}

const withCopies = v.looseObject({ copies: v.array(v.picklist(['uncut', 'ticked', 'cut'])) });

/** Version 1 to 2. It gave each copy a state, and stored no plan: what it had cut is on no stick. */
const toCounts = (older: Json): Json => ({
  ...older,
  pieces: v.parse(v.array(v.unknown()), older.pieces).map((each) => {
    if (!v.is(withCopies, each)) return each;
    const { copies, ...rest } = each;
    return {
      ...rest,
      quantity: copies.length,
      cut: copies.filter((copy) => copy !== 'uncut').length,
    };
  }),
});

export const CUT_LIST: Format<CutList> = {
  migrations: [toCounts, gainedDefaults],
  read(json, reject) {
    let count = 0;
    const sound = v.pipe(
      piece,
      // A number given out twice would let one piece replace another.
      v.check(firstOfItsKind(({ number }) => number)),
      v.check(({ quantity }) => count + quantity <= MAX_PIECES && (count += quantity) > 0),
    );
    const pieces = salvage(json.pieces, v.parser(sound, { abortEarly: true }), reject);
    pieces.sort((a, b) => a.number - b.number);
    return settlePlans({
      name: v.parse(v.fallback(name, ''), json.name),
      nextNumber: Math.max(
        v.parse(v.fallback(serial, 1), json.nextNumber),
        (pieces.at(-1)?.number ?? 0) + 1,
      ),
      pieces,
      stock: byPipe(json.stock, stock, reject),
      plans: byPipe(json.plans, plan, reject),
    });
  },
};
