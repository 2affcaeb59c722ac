import {
  formatDecimal,
  formatFeet,
  formatFine,
  formatInches,
  showLength,
  spoken,
} from '../../src/services/calc';
import { FEET, INCHES, MM } from '../support/arbitraries';

test.each([
  [0, '0″', '0″'],
  [0.5, '1/2″', '1/2″'],
  [0.03125, '1/16″', '1/16″'],
  [11.968, '11-15/16″', '11-15/16″'],
  [11.96875, '12″', "1'-0″"],
  [12.5, '12-1/2″', "1'-0-1/2″"],
  [23.98, '24″', "2'-0″"],
  [27.19, '27-3/16″', "2'-3-3/16″"],
  [12000, '12000″', "1000'-0″"],
])('%d inches is %s and %s', (inches, fraction, feet) => {
  expect([formatInches(inches), formatFeet(inches)]).toEqual([fraction, feet]);
});

test.each([
  [1.005, 2, '1.01″'],
  [2.675, 2, '2.68″'],
  [1.125, 2, '1.13″'],
  [0.0625, 3, '0.063″'],
  [11.995, 2, '12.00″'],
])('%d to %d places is %s', (inches, places, text) => {
  expect(formatDecimal(inches, places)).toBe(text);
});

test.each([
  [28.2843, INCHES, { main: '28-5/16″', decimal: '28.28″', other: "2'-4-5/16″" }],
  [28.2843, FEET, { main: "2'-4-5/16″", decimal: '28.284″', other: '28-5/16″' }],
  [28.2843, MM, { main: '718 mm', decimal: '718.4 mm', other: '28-5/16″' }],
  [5, INCHES, { main: '5″', decimal: '5.00″' }],
])('a card shows %d as %j asks', (inches, display, shown) => {
  expect(showLength(inches, display)).toEqual(shown);
});

test('a gap is never rounded to a sixteenth', () => {
  expect([formatFine(3 / 32, INCHES), formatFine(0.1, INCHES), formatFine(3 / 32, MM)]).toEqual([
    '3/32″',
    '0.1″',
    '2.4 mm',
  ]);
});

test.each([
  ['Travel, 28-5/16″', 'Travel, 28 and 5 sixteenths inches'],
  ["1'-0-1/2″", '1 foot 0 and 1 half inches'],
  ["2'-1″", '2 feet 1 inch'],
  ['1/4 in/ft · 1:48', '1 quarter inches per foot, 1 in 48'],
  ['22½°', '22 and a half degrees'],
  ['707 mm', '707 millimeters'],
])('%s is spoken as "%s"', (text, speech) => {
  expect(spoken(text)).toBe(speech);
});
