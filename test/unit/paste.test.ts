import * as fc from 'fast-check';

import {
  addPieces,
  EMPTY_LIST,
  groupByPipe,
  listAsText,
  savePiece,
  setStock,
  tick,
} from '../../src/services/cutlist';
import { fittingsAsText, readFittings, readList } from '../../src/services/paste';
import { INCHES, MM } from '../support/arbitraries';
import { draft, listOf, planned, STOCK } from '../support/lists';

const PIPE = { family: 'copper', size: '1' };
const read = (text, bareUnit = 'inches') => readList(text, { pipe: PIPE, bareUnit });
const brief = ({ pieces }) =>
  pieces
    .map(({ name, length, quantity }) => `${name} ${quantity}@${+length.toFixed(6)}`.trim())
    .join('; ');

test.each([
  ['32 1/2\n44-1/4"\n\n5\'-1 5/16"\n', '1@32.5; 1@44.25; 1@61.3125'],
  ['4 @ 28 3/4\n2 pcs 6\'\n19 1/8" x 3', '4@28.75; 2@72; 3@19.125'],
  [
    'Level 2 risers\n\nPiece\tCut length\tQty\nR1\t8\'-4"\t2\nR2\t17 7/8\t6\n',
    'R1 2@100; R2 6@17.875',
  ],
  [
    'qty,LENGTH,Label\r\n2,"3\'-0 1/2""","Drain, east"\r\n,,\r\n1,14.25,Süd\r\n',
    'Drain, east 2@36.5; Süd 1@14.25',
  ],
  ['Name;Length (mm);Quantity\nA;1270,0;2\nB;635;1', 'A 2@50; B 1@25'],
  ['\ufeffLength;Qty\n12,5;2', '2@12.5'],
  ['- 47½\n- (3) 2 ft 3 in\n3. Riser: 8’-4” x2', '1@47.5; 3@27; Riser 2@100'],
  ['| Mark | Length | Qty |\n|---|---|---|\n| A | 30" | 2 |\n| Total | 60" | 2 |', 'A 2@30'],
  ['A\t2\t17 7/8\nB\t4\t20', 'A 2@17.875; B 4@20'],
  ['6 x 6', '6@6'],
  ['12"\n30"\n6"', '1@12; 1@30; 1@6'],
])('%j reads as %s', (text, pieces) => {
  const { question, readings } = read(text).value;
  expect([question, ...readings.map(brief)]).toEqual([undefined, pieces]);
});

test('bare numbers are in the units shown, and pieces take the pipe named above them or the current one', () => {
  const [reading] = read('508\n2" sch 80 butt-weld\n508', 'mm').value.readings;
  expect(reading.pieces).toMatchObject([
    { length: 20, pipe: PIPE },
    { length: 20, pipe: { family: 'butt-weld', size: '2', schedule: '80' } },
  ]);
});

test.each([
  [
    '6\t12\n8\t10',
    /which column is the length/i,
    ['12@6; 10@8', '6@12; 8@10', '1@6; 1@12; 1@8; 1@10'],
  ],
  ['3"\n48 1/2\n4"\n60', /Is 3" a size of pipe/, ['1@48.5; 1@60', '1@3; 1@48.5; 1@4; 1@60']],
  ['2"\n30"\n12"', /a size of pipe/, ['1@30; 1@12', '1@2; 1@30; 1@12']],
  ['2" pipe\n30\n3"\n40', /a size of pipe/, ['1@30; 1@40', '1@30; 1@3; 1@40']],
  ['4 x 6', /which number is the length/, ['6@4', '4@6']],
  ['2 x 36\n30 x 3', /which number/, ['36@2; 3@30', '2@36; 30@3', '2@36; 3@30']],
])('%j is asked about', (text, question, answers) => {
  expect(read(text).value.question).toMatch(question);
  expect(read(text).value.readings.map(brief)).toEqual(answers);
});

test.each([
  ['1" black', { family: 'threaded-150', size: '1', material: 'black' }],
  ['2" sch 40 CS', { family: 'butt-weld', size: '2', schedule: '40', material: 'CS' }],
  ['4 inch carbon', { family: 'butt-weld', size: '4', material: 'carbon' }],
  ['DN80', { family: 'copper', size: '3' }],
  ['2":', { family: 'copper', size: '2' }],
])('the heading %s starts a pipe', (heading, pipe) => {
  expect(read(`${heading}\n30"`).value.readings[0].pieces.map((piece) => piece.pipe)).toEqual([
    pipe,
  ]);
});

test.each(['two at 30"', '12" pipe', '2" x 48"', '24, 36, 48'])(
  '%s is not taken for a piece',
  (line) => {
    expect(read(`30\n42\n${line}`).value.readings[0].unread).toMatchObject([{ line: 3 }]);
  },
);

test('a bare number under a DN size is not taken for inches', () => {
  expect(read('DN80\n1200').value.readings[0].unread[0].reason).toMatch(/may be millimeters/);
  expect(brief(read('DN80\n508', 'mm').value.readings[0])).toBe('1@20');
});

test('what is left of a started stick arrives as a drop', () => {
  const text = listAsText(
    '',
    groupByPipe(tick(listOf({ quantity: 2 }), 1, true, STOCK), STOCK),
    INCHES,
  );
  expect(read(text).value.readings[0].stock['butt-weld|2']).toMatchObject({
    stick: 240,
    drops: [139.875],
  });
});

test('a line that is not a piece is shown with the reason, and the rest are offered', () => {
  const [reading] = read('30\nabout three feet\n42\n30 - 1/4').value.readings;
  expect(brief(reading)).toBe('1@30; 1@42');
  expect(reading.unread).toMatchObject([
    { line: 2, text: 'about three feet', reason: 'It has no number' },
    { line: 4 },
  ]);
});

test.each([
  ['over 500 kB', 'é'.repeat(250_001)],
  ['more than 2,000 pieces', '30\n'.repeat(6001)],
  ['Nothing to paste', ' \n'],
])('text is refused with “%s”', (cause, text) => {
  expect(read(text).reason).toContain(cause);
});

const names = fc.oneof(
  fc.string({ maxLength: 20 }),
  fc.constantFrom('=SUM(A1)', 'a, +1', 'עמוד 2', 'A: 30″ × 2 (x)'),
);

test.each([
  [INCHES, 16],
  [{ ...INCHES, lengths: 'feet' }, 16],
  [MM, 25.4],
])('a list copied in %j is pasted whole on a phone in any units', (display, steps) => {
  const piece = fc.record({
    name: names,
    length: fc.integer({ min: 2, max: 4000 }).map((n) => n / steps),
    quantity: fc.integer({ min: 1, max: 3 }),
    cut: fc.nat(3),
    pipe: fc.constantFrom(draft().pipe, {
      family: 'threaded-3000',
      size: '1-1/4',
      schedule: 'XS',
      material: '316L',
    }),
  });
  fc.assert(
    fc.property(
      fc.array(piece, { minLength: 1, maxLength: 5 }),
      fc.boolean(),
      fc.constantFrom('mm', 'inches'),
      (pieces, withPlan, unit) => {
        const list = planned(listOf(...pieces));
        const text = listAsText('Level 2', groupByPipe(list, STOCK), display, withPlan);
        const [reading] = read(text, unit).value.readings;
        expect(text).not.toMatch(/(^|[,;\t])[\s"]*[=+@-]/m);
        expect(reading).toMatchObject({ name: 'Level 2', unread: [] });
        expect(addPieces(EMPTY_LIST, reading.pieces).pieces).toEqual(list.pieces);
      },
    ),
    { numRuns: 60 },
  );
});

test('a copied list carries its stock and ends, and isolates a name that reads right to left', () => {
  const stock = { stick: 252, otherSticks: [120], drops: [48, 30.5], kerf: 3 / 32, trim: 1 };
  const list = savePiece(
    EMPTY_LIST,
    draft({ name: 'עמוד', ends: 'LR 45 (typical), both ends' }),
  ).value;
  const text = listAsText(
    '',
    groupByPipe(setStock(list, 'butt-weld|2', stock, STOCK), STOCK),
    INCHES,
  );
  expect(text).toContain('#1 \u2068עמוד\u2069: 100″');
  expect(read(text).value.readings).toMatchObject([
    { pieces: list.pieces, stock: { 'butt-weld|2': stock } },
  ]);
});

test('My fittings go to another phone, and a second paste adds no doubles', () => {
  const items = [
    {
      id: 1,
      name: '=Press 45',
      takeout: 19 / 32,
      depth: 0.875,
      joint: 'other',
      standsIn: ['copper|1|45'],
    },
    { id: 2, name: 'Strainer: 6', takeout: 14, depth: null, joint: 'butt-weld', standsIn: [] },
  ];
  const text = fittingsAsText(items, INCHES);
  const { all, unread } = readFittings(text, { nextId: 1, items: [] }, MM).value;
  expect([all.items, unread]).toEqual([items, []]);
  expect(readFittings(text, all, INCHES).value).toMatchObject({
    added: [],
    unread: [{ line: 2 }, { line: 3 }],
  });
});
