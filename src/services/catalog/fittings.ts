import { formatFine, type Display } from '../calc';
import { FAMILY, type Family, type Pipe, type PipePick } from './families';
import dimensions from './fittings.json';
import { SIZES, steelPipe } from './sizes';

interface FittingInfo {
  code: string;
  name: string;
  /** What the table's figure measures, where that is not the family's usual dimension. */
  dimension?: string;
  source?: string;
}

const FLANGE = {
  dimension: 'Face to weld end, raised face included, no gasket',
  source: 'ASME B16.5 dimensions',
};

const FITTINGS = [
  { code: 'LR90', name: 'LR 90' },
  { code: 'SR90', name: 'SR 90' },
  { code: 'LR45', name: 'LR 45' },
  { code: 'LR90-older', name: 'LR 90 older' },
  { code: 'LR45-older', name: 'LR 45 older' },
  { code: '90', name: '90° elbow' },
  { code: '90-long-sweep', name: 'Long sweep 90' },
  { code: '45', name: '45° elbow' },
  { code: '22.5', name: '22½° elbow' },
  { code: 'TEE', name: 'Tee' },
  { code: 'REDUCER', name: 'Reducer', dimension: 'End to end, by the large end' },
  { code: 'WN150', name: 'WN150 flange', ...FLANGE },
  { code: 'WN300', name: 'WN300 flange', ...FLANGE },
] as const satisfies FittingInfo[];

export type FittingCode = (typeof FITTINGS)[number]['code'];
export const FITTING_CODES = FITTINGS.map((fitting) => fitting.code);

const FITTING = Object.fromEntries<FittingInfo>(
  FITTINGS.map((fitting) => [fitting.code, fitting]),
) as Record<FittingCode, FittingInfo>;

/** Family, then fitting, then nominal size, to a dimension in inches. */
const DIMENSIONS: Partial<Record<Family, Partial<Record<FittingCode, Record<string, number>>>>> =
  dimensions;

export const fittingName = (code: FittingCode) => FITTING[code].name;

/** The table's takeout in inches, or null where it has no figure. No rule ever fills a blank. */
export function tableTakeout({ family, size }: Pipe, code: FittingCode): number | null {
  const dimension = DIMENSIONS[family]?.[code]?.[size];
  const makeup = FAMILY[family].threaded ? steelPipe(size).threadMakeup : 0;
  return dimension === undefined || makeup === undefined ? null : dimension - makeup;
}

export const fittingsOf = (family: Family) =>
  FITTING_CODES.filter((code) => DIMENSIONS[family]?.[code]);

/** The fittings to choose from: those listed in the size, or before there is one, the usual patterns. */
export const fittingsOffered = ({ family, size }: PipePick) =>
  fittingsOf(family).filter((code) =>
    size && code !== 'REDUCER'
      ? tableTakeout({ family, size }, code) !== null
      : !code.endsWith('-older'),
  );

/** What the large end of a reducer on this size of pipe can be. */
export const reducerSizes = (size: string) =>
  SIZES.slice(SIZES.indexOf(size)).filter((large) => DIMENSIONS['butt-weld']?.REDUCER?.[large]);

/** The sizes that a family has figures for. A measured family comes in any size. */
export function sizesOf(family: Family): string[] {
  const codes = fittingsOf(family);
  if (codes.length === 0) return SIZES;
  return SIZES.filter((size) =>
    codes.some((code) => tableTakeout({ family, size }, code) !== null),
  );
}

/** What a takeout measures and where the figure comes from. */
export function describeTakeout(
  { family, size }: { family: Family; size?: string },
  code: FittingCode,
  display: Display,
): string {
  const { threaded, joint, source, typical } = FAMILY[family];
  const makeup = size && steelPipe(size).threadMakeup;
  const lessMakeup = `Center to end less ${makeup ? `${formatFine(makeup, display)} ` : ''}thread make-up`;
  const plain = joint === 'butt-weld' ? 'Center to end' : 'Center to socket bottom';
  const dimension = FITTING[code].dimension ?? (threaded ? lessMakeup : plain);
  return `${dimension}. ${FITTING[code].source ?? source}${typical ? ', typical' : ''}.`;
}
