import {
  andThen,
  answerOf,
  bareUnitOf,
  countOf,
  formatFine,
  invalid,
  ok,
  readLength,
  trimmed,
  withinLengthLimit,
  type Display,
  type Result,
} from '../calc';
import {
  checkFitting,
  GAP_NAME,
  isolated,
  MAX_FITTINGS,
  OWN_JOINTS,
  pipeName,
  slotOf,
  slotParts,
  standInFor,
  withFitting,
  type MyFitting,
  type MyFittings,
} from '../catalog';
import { withoutFormulas } from '../cutlist';
import { splitCells } from './cells';
import { columnsNamedBy } from './columns';
import { visible } from './pieces';
import { readPipe } from './pipes';
import { pastedLines } from './readList';
import type { Unread } from './types';

/** My fittings as plain text for a message, which `readFittings` reads back. */
export function fittingsAsText(items: MyFitting[], display: Display): string {
  const lines = items.map(({ name, takeout, depth, joint, standsIn }, i) => {
    const facts = [
      `takeout ${formatFine(takeout, display)}`,
      depth !== null && `socket ${formatFine(depth, display)}`,
      joint !== 'other' && GAP_NAME[joint].toLowerCase(),
      ...standsIn
        .flatMap(slotParts)
        .map(({ pipe, angleDeg }) => `for ${pipeName(pipe, display)} at ${trimmed(angleDeg, 10)}°`),
    ];
    return `#${i + 1} ${isolated(name)}: ${facts.filter(Boolean).join(' · ')}`;
  });
  return withoutFormulas([`My fittings: ${countOf(items.length, 'fitting')}`, ...lines].join('\n'));
}

const OWN_LINE = /^#\d+ (.*): (takeout .*)$/;
const NAME_AND_TAKEOUT = /^(.*)(?:: ?| = | - )(\d.*)$/;

/** A line's name, and the facts after it. A line that the app did not write has only a takeout. */
function splitLine(line: string, unit = ''): [string, string[]] {
  const [, name, facts] = OWN_LINE.exec(line) ?? [];
  if (name && facts) return [name, facts.split(' · ')];
  const cells = splitCells([line], ['\t', ';'].find((mark) => line.includes(mark)) ?? ',')[0] ?? [];
  const [words = '', takeout = ''] = /[\t;]/.test(line)
    ? cells
    : (NAME_AND_TAKEOUT.exec(line)?.slice(1) ?? cells);
  return [words, [`takeout ${takeout}${/\d$/.test(takeout) ? unit : ''}`]];
}

function readFitting(
  line: string,
  all: MyFittings,
  display: Display,
  unit?: string,
): Result<MyFitting> {
  const [name, facts] = splitLine(line.slice(0, 2000), unit);
  const lengthOf = (what: string) => {
    const text =
      facts.find((fact) => new RegExp(`^${what} [^g]`).test(fact))?.slice(what.length) ?? '';
    const bareUnit = bareUnitOf(display);
    return andThen(readLength(text, { bareUnit, fine: true }), (measure) =>
      withinLengthLimit(measure, bareUnit),
    );
  };
  const takeout = lengthOf('takeout');
  if (takeout.status !== 'ok')
    return takeout.status === 'invalid' ? takeout : invalid('It needs a name and then a takeout');
  const joint = OWN_JOINTS.find((each) => facts.includes(GAP_NAME[each].toLowerCase())) ?? 'other';
  const slots = facts.flatMap((fact) => {
    const [, words = '', angle] = /^for (.*) at ([\d.]+)°$/.exec(fact) ?? [];
    const pipe = readPipe(words);
    return pipe ? slotOf(pipe, Number(angle)) : [];
  });
  const draft = {
    name,
    joint,
    takeout: takeout.value.value,
    depth: answerOf(lengthOf('socket'))?.value ?? null,
  };
  // An offset that already has a fitting of the user's keeps it.
  return andThen(checkFitting(all, draft), (fitting) =>
    ok({ ...fitting, standsIn: slots.filter((slot) => !standInFor(all.items, slot)) }),
  );
}

/** What pasted text would add to My fittings. */
export const readFittings = (text: string, saved: MyFittings, display: Display) =>
  andThen(pastedLines(text, MAX_FITTINGS, 'fitting'), (lines) => {
    const found = { all: saved, added: [] as MyFitting[], unread: [] as Unread[] };
    let unit: string | undefined;
    lines.map(visible).forEach((line, i) => {
      const headings = columnsNamedBy(line.split(/[\t;,]/));
      unit = headings ? headings.unit : unit;
      if (!line || headings || /^My fittings: [\d,]+ fittings?$/.test(line)) return;
      const fitting = readFitting(line, found.all, display, unit);
      if (fitting.status === 'invalid')
        found.unread.push({
          line: i + 1,
          text: line.slice(0, 80),
          reason: fitting.hint ?? fitting.reason,
        });
      if (fitting.status !== 'ok') return;
      found.added.push(fitting.value);
      found.all = withFitting(found.all, fitting.value);
    });
    return ok({ ...found, all: { ...found.all, items: [...found.added, ...saved.items] } });
  });
