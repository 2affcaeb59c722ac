import * as fc from 'fast-check';

import { answerOf } from '../../src/services/calc';
import { ROLLING } from '../../src/services/calculators';
import { MAX_FITTINGS } from '../../src/services/catalog';
import { MAX_PIECES } from '../../src/services/cutlist';
import {
  decode,
  encode,
  formatOf,
  FRESH_RECORDS,
  freshCalculator,
} from '../../src/services/records';
import * as spools from '../../src/services/spool';
import { between, INCHES } from '../support/arbitraries';
import { anySpool, spoolFrom, work } from '../support/spools';

const said = (legs, pipe) =>
  work(spoolFrom(legs, pipe)).map((leg) => leg.cut.reason ?? spools.cutInWords(leg, INCHES));
const cutsOf = (spool) => work(spool).map(({ cut }) => answerOf(cut)?.length.toFixed(6));
const sound = anySpool.filter((spool) => !cutsOf(spool).includes(undefined));
const off = (leg, index = 0) => ({ branchOf: { leg, end: 'end', index } });
const report = (legs, pipe) => {
  const spool = spoolFrom(legs, pipe);
  return spools.reportAsText(spools.reportOf('A', spool, work(spool), INCHES));
};

const VALVED = [
  'WN150 > 42 north',
  '> 62.25 up > TEE',
  '> 24 up > WN150',
  'WN150 gate:150 > 36 up',
  '30 east',
  ['12 up 16 north', { angleDeg: 45 }],
  '> 36 east > REDUCER::3 WN150',
];

test.each([
  [VALVED, ['32-3/4″', '51-7/8″', '16-5/8″', '17-1/2″', '21-1/4″', '23-1/16″', '26-3/8″']],
  [
    ['> 30 north > WN150', '30 north'],
    ['26-7/8″', '26-3/4″'],
  ],
  [
    ['30 north', '30 north'],
    ['29-15/16″', '29-15/16″'],
  ],
  [
    ['> 30 north > REDUCER::3', '30 up', '30 east'],
    ['21-1/4″', '20-3/4″', '25-3/8″'],
  ],
  [
    ['30 north', ['REDUCER::4 > 30 up', { size: '3' }], '30 east'],
    ['23-7/8″', '15-1/8″', '25-3/8″'],
  ],
  [
    ['> 30 north > TEE::2', '30 north', ['30 up', off(1)], '30 east'],
    ['25-3/4″', '25-3/4″', '23-1/4″', '26-7/8″'],
  ],
  [
    ['> 30 north > TEE CAP', ['30 up', off(1)]],
    ['19″', '25-3/4″'],
  ],
  [
    ['> 30 north > SR90', '30 up'],
    ['25-7/8″', '25-7/8″'],
  ],
  [
    ['30 north', ['1 up', { tight: true }], '30 east'],
    ['23-7/8″', 'No pipe', '23-7/8″'],
  ],
  [
    ['30 north', '12 up', '30 east'],
    ['23-7/8″', 'Too tight', '23-7/8″'],
  ],
  [
    ['30 north', '20 south', '30 up'],
    ['30″', 'It doubles back on leg 1', '23-7/8″'],
  ],
  [
    ['> 30 north > WN150', '30 up'],
    ['26-7/8″', 'A line cannot turn at a flange'],
  ],
  [
    ['> 30 north > WN150', 'WN300 > 30 north'],
    ['26-7/8″', expect.stringContaining('another class')],
  ],
  [
    ['> 30 north > CAP', '30 north'],
    ['27-3/8″', 'Nothing can follow a cap'],
  ],
  [
    ['> 30 north > LR45', '30 up'],
    ['27-3/8″', 'The legs turn 90°, and their fitting 45°'],
  ],
  [
    ['30 north', '20 south 20 up'],
    ['It waits for its joint with leg 2', expect.stringContaining('135°')],
  ],
  [
    ['30 north', ['30 up', off(1)], '30 east'],
    ['30″', 'The tee that it branched from is gone', 'Mend leg 2 first'],
  ],
])('in 4″ butt-weld, %j cuts to %j', (legs, cuts) => {
  expect(said(legs)).toEqual(cuts);
});

test('a wye starts a branch, and an angle with no fitting asks to be measured', () => {
  const drain = { family: 'pvc-dwv' };
  expect(
    said(['> 40 north > WYE:downstream:3', ['24 north 24 east', off(1)], '30 north'], drain)[1],
  ).toBe('26-3/16″');
  expect(said(['30 north', '30 north 20 up'], drain)[1]).toBe(
    'No 33.7° fitting is listed for 4″ PVC DWV.',
  );
});

test('a leg inserted and deleted again leaves the parts and branches at that start', () => {
  const spool = spoolFrom([
    'TEE > 30 north',
    ['30 up', { branchOf: { leg: 1, end: 'start', index: 0 } }],
  ]);
  expect(spools.deleteLeg(spools.insertBefore(spool, 1), 3)).toEqual(spool);
});

test('fitting to fitting takes its angle', () => {
  expect(said(['30 north', ['0 up', { tight: true, angleDeg: 45 }], '30 north'])).toEqual([
    '27-3/8″',
    'No pipe',
    '27-3/8″',
  ]);
});

test('materials count each fitting and weld once', () => {
  expect(report(VALVED).split('\n')).toEqual(
    expect.arrayContaining([
      '4″ butt-weld · 1/8″ gap · 11 fittings · 15 welds',
      '4″ LR 90: 2',
      '4″ Tee: 1',
      '4″ gasket 150, 1/8″ thick: 2',
      'Stud 5/8″ × 3-1/2″: 16',
      '3″ butt weld: 1',
      'North: 58″',
      'East: 86″',
      'Up: 134-1/4″',
      expect.stringMatching(/^Leg 5.*Roll the far bend 53.1° counterclockwise/),
    ]),
  );
  expect(report(['30 north', ['1 up', { tight: true }], '30 east'])).toMatch(
    /3 welds[^]*Up: 12-1\/8″/,
  );
  expect(report(['30 north', '30 north 20 up'], { size: '6' })).toContain(
    '7-1/4″ outside, 5-5/16″ side, 3-3/8″ throat',
  );
  expect(report(['> 30 up > WN150 butterfly-A:150', '30 up'])).toContain(
    'Stud 5/8″, measured through the valve: 8',
  );
});

test('cuts, takeouts and gaps add back to every leg', () => {
  fc.assert(
    fc.property(sound, (spool) => {
      for (const { cut, ends, route, next } of work(spool)) {
        const parts = ends.flatMap((end) => end.parts);
        const plainWelds = [route, next].filter((each) => each?.joint.value?.butted).length;
        const welds = parts.filter(({ joint }) => joint === 'butt-weld').length + plainWelds / 2;
        const whole = parts.reduce(
          (sum, { length }) => sum + length,
          cut.value.length + welds * spool.pipe.rootGap,
        );
        expect(whole).toBeCloseTo(Math.hypot(...route.leg.steps.map(({ inches }) => inches)), 9);
      }
    }),
  );
});

test('turning or reversing a spool changes no cut', () => {
  const turned = (legs, ways) =>
    legs.map((leg) => ({
      ...leg,
      steps: leg.steps.map((step) => ({
        ...step,
        way: ways.split(' ')[spools.WAYS.indexOf(step.way)],
      })),
    }));
  fc.assert(
    fc.property(
      sound,
      fc.constantFrom('east west south north up down', 'up down north south east west'),
      (spool, turn) => {
        const backward = turned(spool.legs, 'south north west east down up').map((leg) => ({
          ...leg,
          start: leg.end,
          end: leg.start,
        }));
        expect(cutsOf({ ...spool, legs: turned(spool.legs, turn) })).toEqual(cutsOf(spool));
        expect(cutsOf({ ...spool, legs: backward.reverse() }).reverse()).toEqual(cutsOf(spool));
      },
    ),
  );
});

test('a spool of one offset equals Rolling', () => {
  const family = fc.constantFrom('butt-weld', 'pvc-dwv', 'grooved');
  fc.assert(
    fc.property(
      between(1, 90),
      between(1, 90),
      between(1, 90),
      fc.constantFrom(22.5, 30, 45, 60, undefined),
      family,
      (set, roll, run, angleDeg, family) => {
        const spool = spoolFrom(
          [
            '99 north',
            [`${set} up ${roll} east ${angleDeg ? '' : `${run} north`}`, { angleDeg }],
            '99 north',
          ],
          { family },
        );
        const rolling = {
          ...freshCalculator('rolling', angleDeg ?? 45),
          angleMode: angleDeg ? 'stock' : 'run',
          inputs: { set, roll, run },
        };
        const { cut } = ROLLING.worked({ ...FRESH_RECORDS, pipe: spool.pipe, rolling });
        expect(answerOf(work(spool)[1].cut)?.length ?? 0).toBeCloseTo(
          answerOf(cut)?.length ?? 0,
          7,
        );
      },
    ),
  );
});

test('working only what changed gives what working it all does', () => {
  fc.assert(
    fc.property(
      anySpool,
      anySpool,
      fc.nat(5),
      fc.boolean(),
      (spool, { legs: [other] }, at, deletes) => {
        const id = (at % spool.legs.length) + 1;
        const changed = deletes
          ? spools.deleteLeg(spool, id)
          : spools.withLeg(spool, id, () => ({ ...other, id }));
        const text = (legs) => spools.reportOf('', changed, legs, INCHES);
        expect(text(work(changed, work(spool)))).toEqual(text(work(changed)));
      },
    ),
  );
});

test('a spool is stored and read back whole', () => {
  fc.assert(
    fc.property(anySpool, (spool) =>
      expect(decode(formatOf('spool'), encode(formatOf('spool'), spool)).value).toEqual(spool),
    ),
  );
});

test('with everything at its limits, what is stored is under Android’s 6 MB', () => {
  const long = 1234.5678901234567;
  const name = 'x'.repeat(60);
  const stack = (from) =>
    Array.from({ length: 8 }, (_, i) => ({
      kind: 'mine',
      id: 400 + ((from + i) % spools.MAX_KINDS),
      name,
    }));
  const legs = Array.from({ length: spools.MAX_LEGS }, (_, i) => [
    `${long} north ${long} east ${long} down`,
    { start: stack(i), end: stack(i), allowance: long, ...off(59) },
  ]);
  const spool = spoolFrom(legs);
  const bytesOf = (record, value) => Buffer.byteLength(encode(formatOf(record), value));
  const [, , , piece] = spools.piecesOf(name, spool, work(spoolFrom(VALVED)), INCHES);
  const stick = {
    number: 2000,
    length: long,
    drop: false,
    kerf: long,
    trim: long,
    cuts: [{ number: 2000, copy: 1, length: long, sawn: false }],
  };
  const fitting = {
    id: 500,
    name,
    takeout: long,
    depth: long,
    joint: 'socket-weld',
    standsIn: [name],
  };
  const recent = {
    name,
    record: { ...freshCalculator('cut', 45), endA: stack(0), endB: stack(0) },
    pipe: spool.pipe,
  };

  expect(spools.withinLimits(spool).status).toBe('ok');
  expect(spools.withinLimits(spools.addLeg(spool, 'up')).reason).toContain('60 legs');
  expect(
    spools.MAX_SPOOLS * bytesOf('spool', spool) +
      MAX_PIECES * bytesOf('cutlist', { piece, stick, spoolLength: long }) +
      MAX_FITTINGS * bytesOf('fittings', fitting) +
      200 * bytesOf('cutlist', recent),
  ).toBeLessThan(5.8e6);
});
