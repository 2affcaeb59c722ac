import tables from './data/dimensions.json';

interface Table {
  /** By nominal size, or for a part of two sizes `4x3`, the larger first. */
  inches: Partial<Record<string, number>>;
  /** The sizes whose figure only one publisher prints. */
  oneSource: string[];
}

/** By what it is of and what it measures: `butt-weld LR90 center_to_end`, `gate 150 face_to_face`. */
const TABLES = new Map<string, Table>(tables.map(({ table, ...rest }) => [table, rest]));

export interface Figure {
  inches: number;
  dimension: string;
  oneSource: boolean;
}

/** The first of these dimensions that is listed for a thing in a size. No rule ever fills a blank. */
export function figureOf(thing: string, size: string, ...dimensions: string[]): Figure | null {
  for (const dimension of dimensions) {
    const table = TABLES.get(`${thing} ${dimension}`);
    const inches = table?.inches[size];
    if (table && inches !== undefined)
      return { inches, dimension, oneSource: table.oneSource.includes(size) };
  }
  return null;
}

const listed = new Map<string, string[]>();

/** Every size, or pair of sizes, that a thing has some figure for. */
export function sizesListed(thing: string): string[] {
  const sizes = listed.get(thing) ?? [
    ...new Set(
      tables.flatMap(({ table, inches }) =>
        table.startsWith(`${thing} `) ? Object.keys(inches) : [],
      ),
    ),
  ];
  listed.set(thing, sizes);
  return sizes;
}
