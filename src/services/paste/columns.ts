/** Which column holds what, counted from 0. */
export interface Columns {
  length: number;
  /** The unit that the length's heading gives its bare numbers. */
  unit?: string;
  /** Whole feet, where the length's own column has the inches. */
  feet?: number;
  quantity?: number;
  name?: number;
  pipe?: number;
  schedule?: number;
  material?: number;
}

const UNIT = /\b(mm|cm|m|in|inch(?:es)?|ft|feet|(?:milli|centi)?met(?:er|re)s)\b/;

/** For each column, its usual headings, the surest first. */
const HEADINGS = {
  length: [
    /^(?:cut|takeout|take out)(?: length| len)?$/,
    /^(?:piece |pipe )?(?:lengths?|len|lgth|lg|long)$/,
  ],
  quantity: [
    /^(?:qty|quantity|quan|count|pcs|pieces|amount|how many|(?:no|number) (?:of pieces|off|req\w*))$/,
  ],
  name: [
    /^(?:piece )?(?:name|label|mark|tag)$/,
    /^(?:piece|part|spool|fitting|description|desc)$/,
    /^(?:item|id|location|notes?)$/,
  ],
  pipe: [/^(?:pipe|size|pipe size|nps|dn|dia|diameter)$/],
  schedule: [/^sch(?:ed|edule)?$/],
  material: [/^(?:material|matl?)$/],
};

/** The columns that a row names, if it is a row of headings. */
export function columnsNamedBy(row: string[]): Columns | null {
  const words = row.slice(0, 40).map((cell) =>
    cell
      .slice(0, 40)
      .toLowerCase()
      .replace(/[^a-z\d]+/g, ' ')
      .trim(),
  );
  const bare = words.map((cell) => cell.replace(new RegExp(UNIT, 'g'), '').trim());
  const find = (patterns: RegExp[], cells = bare) =>
    patterns.map((pattern) => cells.findIndex((cell) => pattern.test(cell))).find((at) => at >= 0);

  const [feet, inches] = [find([/^(?:ft|feet)$/], words), find([/^in(?:ch|ches)?$/], words)];
  const named = find(HEADINGS.length);
  const length = named ?? inches ?? feet;
  if (length === undefined) return null;
  return {
    length,
    // "Length in mm" ends with its unit.
    unit: words[length]?.match(new RegExp(UNIT, 'g'))?.at(-1),
    feet: named === undefined && length !== feet ? feet : undefined,
    quantity: find(HEADINGS.quantity),
    name: find(HEADINGS.name),
    pipe: find(HEADINGS.pipe),
    schedule: find(HEADINGS.schedule),
    material: find(HEADINGS.material),
  };
}
