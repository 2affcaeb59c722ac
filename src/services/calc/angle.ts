import { fixed, trimmed, type Shown } from './format';
import { MAX_TEXT } from './parse';
import { incomplete, invalid, ok, type Result } from './result';
import { isWhole } from './units';

export const FITTING_ANGLES = [22.5, 30, 45, 60, 90];

/** The 1/32 bend: a stock fitting, and so the one angle that may have two decimals. */
const THIRTY_SECOND_BEND = 11.25;

export const STOCK_ANGLES = [THIRTY_SECOND_BEND, ...FITTING_ANGLES];

export function parseAngle(text: string): Result<number> {
  if (text.length > MAX_TEXT) return invalid('Not a valid angle');
  const clean = text
    .replace(/[ -]?½|[ -]1\/2/, '.5')
    .replace(/[ -]?¼|[ -]1\/4/, '.25')
    .replace(/(?:[°º˚]|deg(?:rees?)?)\s*$/i, '')
    .normalize('NFKC')
    .replace(',', '.')
    .replace('−', '-')
    .trim();
  if (!clean || clean === '.') return incomplete;
  if (!/^-?(?:\d+\.?\d*|\.\d+)$/.test(clean)) return invalid('Not a valid angle');

  const angleDeg = Number(clean);
  if (angleDeg <= 0 || angleDeg > 90) return invalid('Angle must be above 0° and at most 90°');
  const oneDecimal = angleDeg >= 0.1 && isWhole(angleDeg * 10);
  return oneDecimal || angleDeg === THIRTY_SECOND_BEND
    ? ok(angleDeg)
    : invalid('Use one decimal place');
}

/** An angle as it is typed, without the degree sign. */
export const angleText = (angleDeg: number) =>
  trimmed(angleDeg, angleDeg === THIRTY_SECOND_BEND ? 2 : 1);

export const formatAngle = (angleDeg: number) =>
  angleDeg === 22.5 ? '22½°' : `${angleText(angleDeg)}°`;

export const showAngle = (angleDeg: number): Shown => ({
  main: `${angleText(angleDeg)}°`,
  decimal: `${fixed(angleDeg, 2)}°`,
});

export const nearestStockAngle = (angleDeg: number) =>
  STOCK_ANGLES.reduce((best, stock) =>
    Math.abs(stock - angleDeg) <= Math.abs(best - angleDeg) ? stock : best,
  );
