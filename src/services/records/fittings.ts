import * as v from 'valibot';

import { MAX_FITTINGS, type MyFittings } from '../catalog';
import { firstOfItsKind, gainedDefaults, salvage, type Format } from './format';
import { blank, inches, joint, name, serial } from './shapes';

const myFitting = v.object({
  id: serial,
  name,
  takeout: inches,
  joint,
  depth: blank(inches),
  standsIn: v.array(v.string()),
});

export const FITTINGS: Format<MyFittings> = {
  migrations: [gainedDefaults],
  read(json, reject) {
    let count = 0;
    const sound = v.pipe(
      myFitting,
      v.check(firstOfItsKind(({ id }) => id)),
      v.check(() => ++count <= MAX_FITTINGS),
    );
    const items = salvage(json.items, v.parser(sound, { abortEarly: true }), reject);
    const nextId = v.parse(v.fallback(serial, 1), json.nextId);
    return { items, nextId: Math.max(nextId, ...items.map(({ id }) => id + 1)) };
  },
};
