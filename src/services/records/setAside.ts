import * as v from 'valibot';

import { MAX_NAME } from '../catalog';

const MOST_NAMED = 4;

const clues = v.fallback(
  v.object({
    number: v.fallback(v.optional(v.number()), undefined),
    name: v.fallback(v.string(), ''),
  }),
  { name: '' },
);

const parts = v.pipe(v.string(), v.parseJson(), v.array(clues), v.nonEmpty());

/** Names what some set-aside text holds, as far as that can be told. */
export function nameSetAside(text: string): string {
  const { success, output } = v.safeParse(parts, text);
  if (!success) return 'all that was saved before';
  const names = output.map(
    ({ number, name }) =>
      `${number ? `#${number} ` : ''}${name.slice(0, MAX_NAME)}`.trim() || 'one with no name',
  );
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
