// Works a cut out from the words on the screen and the bare tables, sharing no code with the app.
import tables from '../../src/services/catalog/data/dimensions.json';
import pipes from '../../src/services/catalog/data/pipes.json';

const CODES = {
  '1/4 bend 90°': '90',
  '1/8 bend 45°': '45',
  '1/6 bend 60°': '60',
  '1/16 bend 22½°': '22.5',
  '22½° elbow': '22.5',
  'long sweep 90°': '90-long-sweep',
  'long-radius 90': '90-long-radius',
  'sanitary tee': 'SANITARY-TEE',
  'long stub end': 'STUB-END-LONG',
  'short stub end': 'STUB-END-SHORT',
  'swing check': 'swing-check',
  'long ball': 'ball-long',
  'short ball': 'ball-short',
  butterfly: 'butterfly-A',
  'offset butterfly': 'butterfly-B',
};
const PORTS = { inlet: 'upstream', outlet: 'downstream' };

export const inchesIn = (text) =>
  text
    .replace('″', '')
    .split('-')
    .reduce((sum, part) => {
      const [top, bottom = 1] = part.split('/');
      return sum + (part.endsWith("'") ? parseFloat(part) * 12 : top / bottom);
    }, 0);

function lookUp(thing, sizes, port = '') {
  const { table, inches } = tables.find(
    (each) =>
      each.inches[sizes] &&
      new RegExp(`^${thing} (${port}_center|center|face|length|end|laying|pipe)`).test(each.table),
  );
  return [inches[sizes], table];
}

/** One named part's share of a takeout, and the size that the next part is. */
function share(name, family, size, last, saved) {
  const typed = /^(\S+) (?:gasket|length)$|, (\S+) setback$/.exec(name);
  if (typed) return [inchesIn(typed[1] ?? typed[2]), size];
  if (name.startsWith('My fitting: '))
    return [saved.find((mine) => name.endsWith(`: ${mine.name}`)).takeout, size];
  const [, valve, rating] = /^(.*) valve (\d+)$/.exec(name.toLowerCase()) ?? [];
  if (valve) return [lookUp(`${CODES[valve] ?? valve} ${rating}`, size)[0], size];
  const [, angle, whole] = /^(.*)° cut from (.*)$/.exec(name) ?? [];
  if (angle)
    return [
      share(whole, family, size)[0] * Math.tan((angle.replace('½', '.5') * Math.PI) / 360),
      size,
    ];

  const [, pair = size, words, port] = /^(?:(\S+×\S+) )?(.*?)(?:(?<=end) \d+)?(?:, (\w+))?$/.exec(
    name.toLowerCase(),
  );
  const code =
    CODES[words] ??
    words
      .replace(/° elbow| (?=\d)/, '')
      .toUpperCase()
      .replace(' OLDER', '-older');
  const at = (way) => lookUp(`${family} ${code}`, pair.replace('×', 'x'), PORTS[way] ?? way);
  const [figure, table] = at(port);
  const makeup = family.startsWith('threaded')
    ? pipes.find((pipe) => pipe.size === size).threadMakeup
    : 0;
  if (code === 'REDUCER') return [figure, pair.split('×').find((other) => other !== size)];
  if (/COUPLING|UNION/.test(code))
    return [(figure - (table.endsWith('end_to_end') ? 2 * makeup : 0)) / (last ? 2 : 1), size];
  const beyond =
    port && !last ? at({ inlet: 'outlet', outlet: 'inlet' }[port] ?? port)[0] - makeup : 0;
  return [figure - makeup + beyond, size];
}

/** All that an end named so takes from the travel, on the pipe that the pipe row names. */
export function takenBy(endWords, pipeWords, saved = []) {
  const [, pipeSize, kind] = /^(\S+)″ (.*)/.exec(pipeWords);
  const family = kind.split(' · ')[0].toLowerCase().replace(' ', '-');
  const gapIn = (words) => inchesIn(/(\S+″) gap$/.exec(words)?.[1] ?? '0');
  const names = endWords
    .replace(/ · (no|\S+) gap$| \(typical\)/g, '')
    .split(' + ')
    .map((name) => name.replace(/^\S+″ (?!gasket|length)/, ''));
  if (names[0] === 'Open end') return 0;

  let [size, bolted, total] = [pipeSize, false, gapIn(endWords)];
  names.forEach((name, i) => {
    const unknown = (each) => / length$|^My fitting/.test(each);
    if (i > 0 && !bolted && !(unknown(name) && unknown(names[i - 1]))) total += gapIn(pipeWords);
    const [inches, next] = share(name, family, size, i === names.length - 1, saved);
    [total, size] = [total + inches, next];
    if (/^(WN|Slip-on)|stub end/.test(name)) bolted = !bolted;
  });
  return total;
}
