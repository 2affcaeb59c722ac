import { keysFor } from './keys';
import { pipe } from './records';

/** Test ids to tap, with what is typed on the keypad in brackets. */
export const taps = (script) =>
  script.match(/\[.*?\]|\S+/g).flatMap((step) => (step.startsWith('[') ? keysFor(step) : step));

const ROLL = 'field-set [12] key-next [16]';
const ODD_ANGLE = `pipe size-6 gap-1/8 sheet-done angle-custom angle-from-run ${ROLL} key-next [30] key-done`;
const METRIC = { settings: { lengths: 'mm' } };
const MITER = 'tab-cut mode-miter pipe size-6 sheet-done';
const LATERAL =
  'tab-cut mode-branch pipe size-4 sheet-done branch branch-size-3 sheet-done open-marks';

export const VALVE_SPOOL = `tab-cut mode-spool
  leg-north [3' 6] leg-start fitting-WN150 sheet-done
  leg-up [5' 2 1/4] leg-end group-tee sheet-done
  leg-up [2'] leg-end fitting-WN150 sheet-done
  leg-up [3'] leg-start add-part valve-gate sheet-done
  leg-east [30]
  leg-offset leg-up [12] leg-north [16] angle-45
  leg-east [36] leg-end group-reducer other-size-3 add-part fitting-WN150 sheet-done`;

const spoolCuts = (cuts) =>
  Object.fromEntries(cuts.split(' ').map((cut, i) => [`spool-cut-${i + 1}`, `${cut}″`]));

/** Worked jobs, from launch. The browser tests check each answer, and the benchmark counts the taps. */
export const JOBS = [
  {
    name: 'Spool of three legs, pipe remembered',
    records: pipe('butt-weld', '2', { rootGap: 1 / 8 }),
    taps: taps('tab-cut mode-spool leg-north [36] leg-up [24] leg-east [30]'),
    most: 11,
    shows: spoolCuts('32-7/8 17-3/4 26-7/8'),
  },
  {
    name: 'Spool of seven legs with a valve, pipe remembered',
    records: pipe('butt-weld', '4', { rootGap: 1 / 8 }),
    taps: taps(VALVE_SPOOL),
    most: 55,
    shows: spoolCuts('32-3/4 51-7/8 16-5/8 17-1/2 21-1/4 23-1/16 26-3/8'),
  },
  { name: 'Rolling offset', taps: taps(ROLL), shows: { 'result-travel-main': '28-5/16″' } },
  {
    name: 'Rolling cut, pipe remembered',
    records: pipe('butt-weld', '2', { rootGap: 1 / 8 }),
    taps: taps(ROLL),
    most: 6,
    shows: { 'result-cut-main': '25-5/16″' },
  },
  {
    name: 'Rolling cut, 2″ butt-weld',
    taps: taps(`pipe size-2 gap-1/8 sheet-done ${ROLL}`),
    shows: { 'result-cut-main': '25-5/16″' },
  },
  {
    name: 'Rolling cut from four readings, pipe remembered',
    records: pipe('butt-weld', '6', { rootGap: 1 / 8 }),
    taps: taps("field-set [112' 4 1/2 − 109' 10 3/4] key-next [5' 7 − 3' 2 1/4]"),
    most: 24,
    shows: { 'result-cut-main': '50-3/4″', 'field-roll': "= 2'-4-3/4″" },
  },
  {
    name: 'Tape math',
    taps: taps('tab-reference reference-tape [48 − 6 1/4 ÷ 2]'),
    shows: { 'result-total-main': '20-7/8″' },
  },
  {
    name: 'Simple cut, 4″ butt-weld',
    taps: taps('tab-simple pipe size-4 gap-1/8 sheet-done field-offset [12]'),
    shows: { 'result-cut-main': '11-3/4″' },
  },
  {
    name: 'Simple cut, 1″ threaded',
    taps: taps('tab-simple pipe family-threaded-150 size-1 sheet-done field-offset [8]'),
    shows: { 'result-cut-main': '10-7/16″' },
  },
  {
    name: 'Simple cut, 3″ PVC at 22½°',
    taps: taps('tab-simple pipe family-pvc-dwv size-3 sheet-done angle-22.5 field-offset [10]'),
    shows: { 'result-cut-main': '24-1/2″' },
  },
  {
    name: 'Cut between two socket-weld 90s',
    taps: taps(
      'tab-cut calc-A family-socket-weld-3000 fitting-90 size-1 same-both-ends field-travel [24]',
    ),
    shows: { 'result-cut-main': '22-1/8″', equation: '24 − 7/8 − 7/8 − 1/16 − 1/16 = 22-1/8″' },
  },
  {
    name: 'Cut from a 90 to the far face of a valve, pipe remembered',
    records: pipe('butt-weld', '4', { rootGap: 1 / 8 }),
    taps: taps(
      'tab-cut calc-A fitting-LR90 sheet-done calc-B group-flange fitting-WN150 add-part valve-gate sheet-done field-travel [48]',
    ),
    shows: { 'result-cut-main': '29-5/8″', 'field-travel': 'center to face' },
  },
  {
    name: 'Cut from a wye to a 1/8 bend',
    taps: taps(
      'tab-cut calc-A family-pvc-dwv size-3 group-tee fitting-WYE other-size-4 sheet-done calc-B fitting-45 sheet-done field-travel [33 15/16]',
    ),
    shows: { 'result-cut-main': '26-3/16″' },
  },
  {
    name: 'Studs and wrench, pipe remembered',
    records: pipe('butt-weld', '6'),
    taps: taps('tab-reference reference-size'),
    most: 3,
    shows: { passages: 'Studs8 × 3/4″Stud length4″Wrench1-1/4″' },
  },
  {
    name: 'Angle from the run',
    taps: taps(ODD_ANGLE),
    shows: {
      'result-angle-main': '33.7°',
      'result-travel-main': '36-1/16″',
      'result-cut-main': '30-3/8″',
      diagram: '53.1° from plumb',
      'use-stock': 'Use 30° run 34-5/8″',
    },
  },
  {
    name: 'Angle from the run, then elbow marks',
    taps: taps(`${ODD_ANGLE} open-elbow`),
    shows: {
      'result-takeout-main': '2-3/4″',
      'result-outerArc-main': '7-1/4″',
      'result-centerArc-main': '5-5/16″',
      'result-innerArc-main': '3-3/8″',
    },
  },
  {
    name: 'Parallel lines',
    taps: taps('tab-simple mode-rack field-offset [12] key-next [8]'),
    shows: { 'line-2': 'Stagger 3-5/16″', 'line-3': 'Stagger 6-5/8″' },
  },
  {
    name: 'Rack of three sizes',
    taps: taps(
      'tab-simple mode-rack pipe size-2 gap-1/8 sheet-done line-2 size-4 pick-line-3 size-6 sheet-done field-offset [18] key-next [10]',
    ),
    shows: {
      'line-cut-1': '22-7/16″',
      'line-cut-2': '20-3/16″',
      'line-cut-3': '17-11/16″',
      'line-2': '4-1/8″',
      'line-3': '8-5/16″',
    },
  },
  {
    name: 'Jump-over, listed',
    taps: taps(
      'tab-simple mode-jump pipe family-copper size-3/4 sheet-done field-height [6] key-next [8] key-next [1] add-to-list',
    ),
    shows: {
      'result-trueOffset-main': '7-7/16″',
      'result-cut-main': '9-13/16″',
      'result-top-main': '8-1/2″',
      'result-start-main': '8-1/16″',
      toast: 'Added 3 pieces',
    },
  },
  {
    name: 'Out of a tight spot in DWV',
    taps: taps('tab-simple pipe family-pvc-dwv size-3 sheet-done field-offset [3] use-steepest'),
    shows: { 'result-cut-main': '6-3/16″' },
  },
  {
    name: 'Two elbows back to back',
    taps: taps('tab-simple pipe size-5 sheet-done field-offset [4] back-to-back'),
    shows: { diagram: '42.8°', 'result-centerArc-main': '5-5/8″' },
  },
  {
    name: 'Offset from a wye',
    taps: taps(
      'tab-simple pipe family-pvc-dwv size-3 sheet-done field-offset [24] key-done show-equation end-A turn-by-4-3-wye-branch sheet-done',
    ),
    shows: { 'result-cut-main': '26-3/16″', pipe: '4×3 wye, branch (typical) and 1/8 bend' },
  },
  {
    name: 'Length of a 3″ on 4″ lateral',
    taps: taps(LATERAL.replace('open-marks', 'field-length [24]')),
    shows: { 'result-takeout-main': '4-11/16″', 'result-cut-main': '22-3/8″' },
  },
  {
    name: 'Its hole',
    taps: taps(`${LATERAL} marks-hole`),
    shows: { 'station-4': '1-11/16″2-3/4″', 'station-8': '0″4-5/16″' },
  },
  {
    name: 'Grade from a drop',
    taps: taps('tab-grade mode-grade field-run [120] key-next [1 1/4]'),
    shows: {
      'result-gradeInPerFt-main': '1/8 in/ft',
      'result-gradePercent': '0.6°',
      'result-gradeRatio-main': '1:96',
    },
  },
  {
    name: 'Three typed pieces, planned with a drop',
    records: pipe('butt-weld', '2'),
    taps: taps(
      'open-list type-piece field-length [25 5/16] key-next [110 1/8] key-next [138 7/16] key-done save view-plan stock add-drop [120] key-done sheet-done',
    ),
    shows: { 'plan-headline': 'Pull 1 stick, fewest possible' },
  },
  {
    name: 'Drop from grade',
    taps: taps("tab-grade preset-1/4 field-run [20']"),
    shows: { 'result-drop-main': '5″' },
  },
  {
    name: 'Run from drop',
    taps: taps('tab-grade mode-run preset-1/4 field-drop [21]'),
    shows: { 'result-run': "84'-0″" },
  },
  {
    name: 'Hanger drops',
    taps: taps("tab-grade preset-1/4 field-run [37'6] open-hangers field-spacing [4']"),
    shows: { 'hanger-1': "4'-0″1″", 'hanger-9': "36'-0″9″", 'hanger-end': '9-3/8″' },
  },
  {
    name: 'Rolling cut, DN50',
    records: METRIC,
    taps: taps('pipe size-2 gap-3mm sheet-done field-set [300] key-next [400]'),
    shows: {
      'result-travel-main': '707 mm',
      'result-cut-main': '631 mm',
      'result-cut': '631.3 mm · 24-7/8″',
    },
  },
  {
    name: '6″ 45° miter',
    taps: taps(MITER),
    shows: { 'result-angle-main': '22.5°', 'result-cutback-main': '1-3/8″' },
  },
  {
    name: 'DN150 45° miter marks',
    records: METRIC,
    taps: taps(`${MITER} open-marks`),
    shows: { 'station-4': '132 mm35 mm', 'station-8': '264 mm70 mm' },
  },
  {
    name: '3″ on 4″ lateral marks',
    taps: taps(LATERAL),
    shows: { 'station-4': '2-3/4″2-3/8″', 'station-8': '5-1/2″3-1/16″' },
  },
  {
    name: 'DN80 on DN100 lateral marks',
    records: METRIC,
    taps: taps(LATERAL),
    shows: { 'station-8': '140 mm78 mm' },
  },
];
