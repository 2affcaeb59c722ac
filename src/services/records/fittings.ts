import * as v from 'valibot';

import { MAX_FITTINGS, type MyFitting } from '../catalog';
import { firstOfItsKind, salvage, type Format } from './format';
import { inches, joint, name, serial } from './shapes';

const myFitting = v.object({
  id: serial,
  name,
  takeout: inches,
  joint,
  standsIn: v.array(v.string()),
});

export const FITTINGS: Format<{ items: MyFitting[] }> = {
  migrations: [],
  read({ items }, reject) {
    let count = 0;
    const sound = v.pipe(
      myFitting,
      v.check(firstOfItsKind(({ id }) => id)),
      v.check(() => ++count <= MAX_FITTINGS),
    );
    return { items: salvage(items, v.parser(sound, { abortEarly: true }), reject) };
  },
};
