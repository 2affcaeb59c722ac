import { cutList, fittings, pipe, spool, tab } from './records';

const LONG_NAME = 'Chilled water return to the west mechanical room mezzanine W';

/** The longest values and names that a user is likely to have, all at once. */
const CROWDED = {
  ...tab('rolling', { set: 5727.8125, roll: 5729.9375, run: 9999.6875 }, { feet: ['set', 'roll'] }),
  ...tab('simple', { offset: 4383.9375, spread: 1234.8125 }, { angleDeg: 22.5 }),
  ...tab('jump', { height: 1383.9375, width: 1234.8125, clearance: 11.0625 }),
  ...tab('grade', {
    run: 11459.8125,
    grade: 11.9375,
    drop: 11400.3125,
    spacing: 47.9375,
    startHeight: 11999.9375,
  }),
  ...tab('miter', {}, { welds: 6, angleDeg: 90, stations: 32 }),
  ...tab(
    'branch',
    { wall: 0.594, length: 1383.9375 },
    { branchSize: '22', schedule: 'measured', angleDeg: 33.3 },
  ),
  ...pipe('butt-weld', '24', { rootGap: 3 / 32 }),
  ...fittings(9, () => ({ name: LONG_NAME })),
  ...cutList(4, (i) => ({
    name: LONG_NAME,
    length: i ? 107.8125 : 11459.8125,
    copies: Array(i ? 1 : 1990).fill('uncut'),
  })),
};

const MY_END = {
  fitting: { kind: 'mine', name: LONG_NAME, joint: 'butt-weld' },
  gap: 3 / 32,
  pipe: null,
};

const crowded = (lastTab, lengths = 'feet') => ({
  ...CROWDED,
  ...tab(
    'cut',
    { travel: 11999.33, takeoutA: 123.8125, takeoutB: 415.33 },
    { travelFrom: 'rolling', endA: MY_END },
  ),
  settings: { lastTab, lengths, decimals: 3 },
});

/** Walks through every screen and sheet. Each tour is its stored records, then each stop's taps. */
export const TOURS = {
  fresh: [
    {},
    {
      rolling: '',
      keypad: 'field-set',
      'no recent': 'key-done open-recent',
      'empty list': 'back open-list',
      'new piece': 'type-piece',
      'piece keypad': 'field-length',
      simple: 'key-done cancel back tab-simple',
      rack: 'mode-rack',
      jump: 'mode-jump',
      grade: 'tab-grade',
      cut: 'tab-cut',
      calc: 'calc-A fitting-LR90 size-3/4',
      elbow: 'sheet-close mode-elbow',
      miter: 'mode-miter',
      branch: 'mode-branch',
    },
  ],
  offsets: [
    crowded('rolling'),
    {
      rolling: '',
      sixteenths: 'field-roll key-16ths',
      sum: 'key-subtract key-1 key-0 key-9 key-feet key-1 key-0 key-15/16 key-add key-more',
      invalid: 'key-clear key-3 key-7 key-sep key-6',
      reset: 'entry-cancel reset',
      math: 'cancel show-equation',
      pipe: 'sheet-done pipe',
      'typed gap': 'gap-other',
      'from run': 'key-done sheet-done angle-custom angle-from-run',
      'run keypad': 'field-run',
      'moved on': 'key-done open-elbow tab-rolling field-run key-9 key-9 key-9 key-done tab-cut',
      rack: 'tab-simple',
      lines: 'line-2',
      jump: 'sheet-done mode-jump',
      'jump keypad': 'field-clearance',
      tight: 'key-done mode-single field-offset key-3',
      'unlike ends': 'key-done angle-90 show-equation end-A',
      unlisted: 'sheet-done angle-22.5 pipe family-threaded-3000 size-1-1/4 sheet-done',
      'my fittings': 'measure-takeout',
      'fitting form': 'edit-fitting-1',
    },
  ],
  grade: [
    crowded('grade'),
    {
      drop: '',
      grade: 'mode-grade',
      run: 'mode-run',
      hangers: 'open-hangers',
      'hanger keypad': 'field-spacing',
    },
  ],
  cut: [
    crowded('cut'),
    {
      length: '',
      keypad: 'field-takeoutA',
      'no pipe left': 'key-done field-travel key-1 key-done',
      calc: 'calc-B group-reducer fitting-REDUCER other-size-20',
      stack: 'add-part group-flange fitting-WN300 add-part valve-swing-check gasket',
      'long sum': 'sheet-done field-travel key-9 key-9 key-9 key-done show-equation',
      elbow: 'sheet-done mode-elbow',
      miter: 'mode-miter',
      'miter marks': 'open-marks',
      branch: 'back mode-branch',
      'branch sheet': 'branch',
      'branch marks': 'sheet-done open-marks',
      hole: 'marks-hole',
      print: 'print',
      tube: 'cancel back tube',
      gap: 'open-gap',
    },
  ],
  spool: [
    { ...crowded('cut'), ...cutList(0), ...spool(9, { name: LONG_NAME }, 1379.8125) },
    {
      legs: 'mode-spool',
      outdated: 'add-to-list spool-leg-1 key-9 key-9 key-done open-list',
      'typed over': 'edit-piece-2 field-length key-9 key-9 key-feet key-done save',
      'open leg': 'back spool-leg-3',
      'leg sheet': 'leg-more',
      offset: 'sheet-done leg-offset leg-north key-9 leg-up key-1',
      fault: 'key-next leg-down key-1',
      'leg end': 'leg-end fitting-WN150',
      materials: 'sheet-done open-materials',
      spools: 'back open-spools',
      empty: 'new-spool',
    },
  ],
  list: [
    crowded('rolling'),
    {
      pieces: 'open-list',
      piece: 'edit-piece-1',
      spec: 'piece-pipe pipe-spec',
      selecting: 'sheet-done cancel select piece-1',
      lists: 'select-done open-lists',
      'list name': 'new-list',
      plan: 'cancel lists-back view-plan',
      stock: 'stock',
      drop: 'add-drop key-9 key-next',
    },
  ],
  recent: [
    { ...crowded('rolling'), ...cutList(2, (i) => ({ name: LONG_NAME, length: i ? 30 : -1 })) },
    {
      rows: 'angle-30 tab-grade preset-1/4 tab-cut field-travel key-done mode-miter welds-5 open-recent',
      row: 'edit-recent-2',
      'set aside': 'cancel back open-list',
      copied: 'copy-list',
      pasted: 'paste-list',
    },
  ],
  metric: [
    crowded('rolling', 'mm'),
    {
      keypad: 'field-set',
      more: 'key-add key-more',
      pipe: 'key-done pipe',
      grade: 'sheet-done tab-grade',
      marks: 'tab-cut mode-branch open-marks',
    },
  ],
  reference: [
    crowded('reference', 'inches'),
    {
      index: '',
      'tape math': 'reference-tape key-9 key-9 key-feet key-add key-7/8',
      takeout: 'back reference-takeout',
      rules: 'back reference-rules',
      tables: 'back reference-tables',
      size: 'back reference-size class-600',
      pipe: 'back reference-pipe',
      multipliers: 'back reference-multipliers',
      slope: 'back reference-slope',
      sixteenths: 'back reference-sixteenths',
      settings: 'back open-settings',
      about: 'open-about',
      licenses: 'open-licenses',
    },
  ],
};

export async function takeTour(app, [records, stops], atStop) {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openWith(records);
  for (const [stop, taps] of Object.entries(stops)) {
    await app.tap(...taps.split(' ').filter(Boolean));
    await app.settle();
    await atStop(stop);
  }
}
