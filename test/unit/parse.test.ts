import * as fc from 'fast-check';

import {
  formatDecimal,
  parseAngle,
  parseLength,
  roundAsShown,
  showLength,
} from '../../src/services/calc';
import { between, display } from '../support/arbitraries';

function expectReading(result, expected, reasons, valueOf) {
  if (expected === 'empty') expect(result.status).toBe('incomplete');
  else if (expected in reasons) expect(result.reason).toBe(reasons[expected]);
  else expect(valueOf(result.value)).toBeCloseTo(expected, 9);
}

describe('a length', () => {
  const reasons = { invalid: 'Not a valid length', 'too-long': 'Length must be at most 12,000″' };
  const check = (text, expected) =>
    expectReading(parseLength(text), expected, reasons, (measure) => measure.value);

  test.each([
    ["2' 3-3/16", 27.1875],
    ['27 3/16', 27.1875],
    ['27-3/16', 27.1875],
    ['27.19', 27.19],
    ["3'", 36],
    ["2'-3-3/16″", 27.1875],
    ["3'-0-1/2″", 36.5],
    ['28.28″', 28.28],
    ['37\'-6"', 450],
    ["37'6", 450],
    ['9\'-10 13/16"', 118.8125],
    ["2' 1/2", 24.5],
    ["2' 14", 'invalid'],
    ['3/16', 0.1875],
    ['8/16', 0.5],
    ['.5', 0.5],
    ['27.', 27],
    ['27-', 27],
    ["1.5'", 18],
    ['0', 0],
    ["1000'", 12000],
    ["  7 ' ", 84],
    ['47½', 47.5],
    ['30 ⅝ inches', 30.625],
    ['4’ 6”', 54],
    ['2′ 3″', 27],
    ["30 3/4 ''", 30.75],
    ['9 FT 10 In.', 118],
    ['2.96 feet', 35.52],
    ['1⁄8', 0.125],
    ['', 'empty'],
    ['37-6', 'invalid'],
    ["1.5' 3", 'invalid'],
    ['16/16', 'invalid'],
    ['11/4', 'invalid'],
    ['273/16', 'invalid'],
    ['1/3', 'invalid'],
    ['1/0', 'invalid'],
    ['11-31/32', 'invalid'],
    ['27.5-1/4', 'invalid'],
    ['-3', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1e3', 'invalid'],
    ['1,200', 'invalid'],
    ['Infinity', 'invalid'],
    ['12000-1/16', 'too-long'],
    ['5ft.10in.', 70],
    ['2 ft.6 in.', 30],
    ["1'200", 'invalid'],
    ['EL 112\'-4 1/2"', 1348.5],
    ['27 3/16".', 27.1875],
    ['27",', 27],
    ['0,375"', 0.375],
    ['12 ins', 12],
    ['4\'9.3/16"', 57.1875],
    ['2\' - 3 1/2"', 27.5],
    ['30 - 1/4', 'invalid'],
    ['27\n3/16', 'invalid'],
    ['27 3/16\r\n', 27.1875],
    ['1,200.5 mm', 47.263779528],
    ['1.200 mm', 'invalid'],
  ])('%j reads as %j', check);

  test.each([
    ['2 ft 3 in', 27],
    ['2ft. 3in.', 27],
    ['2 feet, 3 inches', 27],
    ['2 feet and 3 1/2 inches', 27.5],
    ['2\'-3 3/16"', 27.1875],
    ['2’–3½”', 27.5],
    ['27\u00a03/16\n', 27.1875],
    ['\ufeff２７', 27],
    ['27-3 / 16', 27.1875],
    ['30 – 1/4', 'invalid'],
    ['30−1/4', 'invalid'],
    ['30 -1/4', 'invalid'],
    ['30" - 1/4"', 'invalid'],
    ["5'-7 - 3'-2", 'invalid'],
    ["5'.10", 'invalid'],
    ['30-½', 30.5],
    ['27 3/16.', 27.1875],
    ['B.O.P. 4', 'invalid'],
    ["BOP EL. +100'-6", 1206],
    ['1.200,5 mm', 1200.5 / 25.4],
    ['6.096 m', 240],
    ['300 mm.', 300 / 25.4],
    ['27,375"', 'invalid'],
    ['1¹⁄₁₆', 1.0625],
    ['27,5', 27.5],
    ["2-1/2'", 30],
    ['28-5/16″ · 28.28″', 28.3125],
    ['806.2 mm', 806.2 / 25.4],
    ['806,2mm', 806.2 / 25.4],
    ['20 m', 20000 / 25.4],
    ['30 centimetres', 300 / 25.4],
    ['2 540,0 mm', 100],
    ['2 540', 'invalid'],
    ['12 · 16', 'invalid'],
    ['3" 2\'', 'invalid'],
    ['12 x 16', 'invalid'],
    ['1,200 mm', 'invalid'],
    ["'", 'invalid'],
    ['1'.repeat(65), 'invalid'],
    ['305 m', 'too-long'],
  ])('as people write it, %j reads as %j', check);

  test.each([
    ['37-6', "For feet, type 37' 6"],
    ['1,200', 'comma'],
    ['1/3', 'sixteenths'],
    ['273/16', 'space'],
    ['-3', 'negative'],
    ['30 - 1/4', 'minus'],
    ['30 + 2', 'not a sum'],
    ['300\t300', 'several cells'],
    ["2' 14", 'under 12'],
    ['1.200 mm', 'thousands'],
    ['1'.repeat(1e6), 'over 64 characters'],
  ])('refusal %# names its cause', (text, cause) => {
    expect(parseLength(text).hint).toContain(cause);
  });

  test('in millimeters a bare number is millimeters, and inches are still inches', () => {
    expect(parseLength('254', 'mm').value.value).toBe(10);
    expect(parseLength('254-', 'mm').value.value).toBe(10);
    expect(parseLength('2 540', 'mm').value.value).toBe(100);
    expect(parseLength('254"', 'mm').value.value).toBe(254);
    expect(parseLength('2-1/2', 'mm').value.value).toBe(2.5);
    expect(parseLength('304801', 'mm').reason).toBe('Length must be at most 304,800 mm');
  });

  test.each([
    ['1 200', 47.244094488],
    ['300\n300', 'invalid'],
    ['300\t300', 'invalid'],
    ['2\t300', 'invalid'],
    ['1.200', 'invalid'],
  ])('in millimeters, %j reads as %j', (text, expected) =>
    expectReading(parseLength(text, 'mm'), expected, reasons, (measure) => measure.value),
  );

  test('every form that a card prints reads back', () => {
    fc.assert(
      fc.property(between(0, 12000), display, (inches, shownAs) => {
        const { main, decimal, other = main } = showLength(inches, shownAs);
        const read = (text) => parseLength(text).value.value;
        expect(read(main)).toBeCloseTo(roundAsShown(inches, shownAs), 9);
        expect(Math.abs(read(other) - inches)).toBeLessThanOrEqual(1 / 32 + 1e-8);
        expect(Math.abs(read(decimal) - inches)).toBeLessThanOrEqual(0.005 + 1e-8);
        expect(read(formatDecimal(inches, 3))).toBeCloseTo(inches, 2);
      }),
    );
  });
});

describe('an angle', () => {
  const reasons = {
    invalid: 'Not a valid angle',
    range: 'Angle must be above 0° and at most 90°',
    'one-decimal': 'Use one decimal place',
  };
  const check = (text, expected) =>
    expectReading(parseAngle(text), expected, reasons, (angle) => angle);

  test.each([
    ['22.5', 22.5],
    ['22,5', 22.5],
    ['0.1', 0.1],
    ['90', 90],
    ['45.', 45],
    ['11.25', 11.25],
    ['33.69', 'one-decimal'],
    ['0', 'range'],
    ['90.1', 'range'],
    ['95', 'range'],
    ['-5', 'range'],
    ['4a', 'invalid'],
    ['', 'empty'],
  ])('%j reads as %j', check);
  test.each([
    ['22½°', 22.5],
    ['22 1/2', 22.5],
    ['11-1/4', 11.25],
    [' 45 deg ', 45],
    ['30.00', 30],
    ['0.00000000001', 'one-decimal'],
  ])('as people write it, %j reads as %j', check);
});
