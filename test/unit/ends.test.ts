import * as fc from 'fast-check';

import { cutLength, formatInches, offsetAtAngle } from '../../src/services/calc';
import {
  canAddPart,
  endName,
  faultOf,
  fitEnd,
  fitUpName,
  LISTED_FAMILIES,
  offsetEnd,
  otherSizes,
  partsName,
  partsOffered,
  pipeName,
  sizesOf,
  teePorts,
  withRating,
} from '../../src/services/catalog';
import { NO_PIPE } from '../../src/services/records';
import { cutColumn, elbowAngle, leastInWords } from '../../src/services/solvers';
import { INCHES } from '../support/arbitraries';
import { inchesIn, takenBy } from '../support/oracle';
import { stackOf } from '../support/parts';

const on = (family, size, more) => ({ pipe: { ...NO_PIPE, family, size, ...more }, saved: [] });
const FOUR = on('butt-weld', '4', { rootGap: 1 / 8 });
const cutOf = (travel, a, b, setting) =>
  cutLength(travel, fitEnd(stackOf(a), setting), fitEnd(stackOf(b), setting));

test.each([
  [48, 'LR90', 'WN150 gate:150', FOUR, '29-5/8″'],
  [33.9375, 'WYE:branch:4', '45', on('pvc-dwv', '3'), '26-3/16″'],
  [36, 'LR45', 'REDUCER::3 WN150', FOUR, '26-3/8″'],
  [20, 'SLIP-ON', 'CAP', on('butt-weld', '4', { rootGap: 1 / 8, setback: 3 / 8 }), '17″'],
  [20, 'COUPLING', '', on('threaded-3000', '1'), '19-1/2″'],
  [20, '90', 'TEE 45', on('grooved', '2', { couplingGap: 1 / 8 }), '7-7/8″'],
])('%d between [%s] and [%s] is cut right (case %#)', (travel, a, b, setting, cut) => {
  expect(formatInches(cutOf(travel, a, b, setting).value.length)).toBe(cut);
});

// In millimeters, from the coordinates in the plant piping files of github.com/windsurfer7563/pcf_reader.
test.each([
  ['1', 169.0, '', 'WN600', 0, 100.0],
  ['1', 275.0, 'LR90', 'WN150 ball-long:150', 4.45, 50.0],
  ['1', 385.0, 'WN150 gate:150 WN150 TEE:run:3/4', '', 4.45, 100.0],
  ['1', 426.5, 'LR90', 'WN600 gate:600', 3.5, 100.0],
  ['1', 2659.6, 'LR90', 'TEE:run:3/4', 0, 2583.4],
  ['1-1/2', 257.0, 'TEE:run:1', '', 0, 200.0],
  ['1/2', 372.5, '', 'WN600 gate:600', 3.5, 145.0],
  ['2', 476.5, '', 'WN300 gate:300', 3.5, 187.0],
  ['2', 580.0, '', 'WN600', 0, 500.0],
  ['3', 476.5, '', 'WN150 gate:150', 3.5, 200.0],
  ['3/4', 146.2, 'TEE:branch:1', 'LR90', 0, 70.0],
  ['3/4', 252.8, 'WN150 gate:150', 'TEE:run', 4.45, 50.0],
  ['3/4', 357.5, '', 'WN600 gate:600', 3.5, 100.0],
  ['4', 494.5, '', 'WN300 gate:300', 3.5, 100.0],
  ['6', 224.0, '', 'WN600', 0, 100.0],
  ['8', 649.1, 'WN150', 'WN150 WN150', 4.45, 340.0],
  ['1', 138.0, 'LR90', '', 0, 100.0],
  ['1', 2823.4, '', 'LR45', 0, 2801.1],
  ['2', 176.0, 'LR90', '', 0, 100.0],
  ['3', 1500.0, 'LR90', '', 0, 1386.0],
  ['3/4', 140.4, 'WN150', 'LR90', 0, 50.0],
  ['3/4', 210.9, 'LR90', 'LR45', 0, 153.7],
  ['4', 186.0, '', 'WN300', 0, 100.0],
  ['6', 199.0, '', 'WN300', 0, 100.0],
  ['8', 801.8, 'LR90', 'WN150', 0, 395.4],
])(
  'a plant’s %s″ leg of %d mm from [%s] to [%s] is within 1.6 mm',
  (size, overall, a, b, gasket, cut) => {
    const { length } = cutOf(
      overall / 25.4,
      a,
      b,
      on('butt-weld', size, { gasket: gasket / 25.4 }),
    ).value;
    expect(Math.abs(length * 25.4 - cut)).toBeLessThanOrEqual(1.6);
  },
);

test('any stack built from what is offered takes out what its name says', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('butt-weld', 'butt-weld', ...LISTED_FAMILIES),
      fc.infiniteStream(fc.noBias(fc.nat())),
      (family, draws) => {
        const any = (some) => some[draws.next().value % some.length];
        const setting = on(family, any(sizesOf(family)), {
          rootGap: 3 / 32,
          couplingGap: 1 / 4,
          setback: 3 / 8,
        });
        const parts = [];
        do {
          let part = any([...partsOffered(parts, setting), { kind: 'length', inches: 2.5 }]);
          if (part.kind === 'fitting')
            part = { ...part, port: any(teePorts(parts, part, setting)) };
          if (part.kind === 'fitting')
            part = { ...part, other: any(otherSizes(parts, part, setting)) };
          parts.push(part);
        } while (canAddPart(parts, setting) && any([true, true, true, false]));

        const end = fitEnd(parts, setting);
        const pipeRow = `${pipeName(setting.pipe, INCHES)}\n${fitUpName(setting.pipe, null, INCHES)}`;
        expect([end.fault, end.parts.length <= 8]).toEqual([undefined, true]);
        expect(end.takeout + end.gap).toBeCloseTo(takenBy(endName(end, INCHES), pipeRow), 9);
      },
    ),
  );
});

test.each([
  ['gate:150', FOUR, 'does not join'],
  ['WN150 gate:300', FOUR, 'does not join'],
  ['WN150 LR90', FOUR, 'does not join'],
  ['LR90 WN150', FOUR, 'does not join'],
  ['TEE 90', on('copper', '1'), 'does not join'],
  ['REDUCER', FOUR, 'other size'],
  ['REDUCER::4', FOUR, 'other size'],
  ['SLIP-ON', FOUR, 'setback'],
  ['LR90', on('pvc-dwv', '4'), 'No LR 90 is listed for 4″ PVC DWV'],
  ['TEE:branch', on('copper', '2'), 'No Tee (branch) is listed'],
])('[%s] has no takeout (case %#), and says why', (words, setting, why) => {
  expect(faultOf(fitEnd(stackOf(words), setting), INCHES)).toContain(why);
});

test('a change of class takes in one bolted joint, and no other', () => {
  const parts = withRating(stackOf('WN150 WN150 WN150 gate:150'), 300);
  expect(partsName(fitEnd(parts, FOUR), INCHES, '4')).toBe(
    'WN 150 + 1/8″ gasket + WN 150 + WN 300 + 1/8″ gasket + Gate valve 300',
  );
});

test('a long sum is a column of named parts that adds up', () => {
  const { value } = cutOf(48, 'LR90', 'WN150 gate:150', FOUR);
  expect(
    cutColumn(value, value.ends, INCHES).map(({ name, figure }) => `${name} ${figure}`),
  ).toEqual([
    'Travel 48',
    'Root gap − 1/8',
    '4″ LR 90 − 6',
    'Root gap − 1/8',
    '4″ WN 150 − 3',
    'Gasket − 1/8',
    '4″ Gate valve 150 − 9',
    'Cut length = 29-5/8″',
  ]);
});

test.each([
  ['pvc-dwv', '3', 3, 45, '4-5/8″'],
  ['threaded-150', '2', 2, 45, '2-3/4″'],
  ['socket-weld-3000', '1', 2, 90, '2-7/8″'],
  ['copper', '1', 1.5, 45, '1-7/8″'],
])(
  '%s %s at an offset of %d and %d° is too tight, and fits at %s',
  (family, size, offset, angleDeg, least) => {
    const end = offsetEnd(on(family, size).pipe, angleDeg, []);
    const cutAt = (inches) => cutLength(offsetAtAngle(inches, angleDeg).value.travel, end, end);
    expect(cutAt(offset).reason).toBe('Too tight');
    expect(
      leastInWords('offset', end, end, INCHES, Math.sin((angleDeg * Math.PI) / 180)),
    ).toContain(least);
    expect(cutAt(inchesIn(least)).status).toBe('ok');
  },
);

test.each([
  [16.97, 17, 45],
  [1, 1.03, 45],
  [100, 102, 44.43],
])('an offset of %d in a run of %d takes a fitting of %d°', (offset, run, fitting) => {
  const angleDeg = (Math.atan2(offset, run) * 180) / Math.PI;
  expect(elbowAngle({ offset, run, angleDeg }, null, [], INCHES)).toBeCloseTo(fitting, 2);
});
