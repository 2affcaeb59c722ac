import { cutLength, formatInches, offsetAtAngle } from '../../src/services/calc';
import {
  catalogElbow,
  checkFitting,
  checkRule,
  findFittings,
  GROUPS,
  LISTED_FAMILIES,
  offsetEnd,
  partsName,
  SIZES,
  slotOf,
  TAKEOUT_RULES,
  tighteningOrder,
  withStandIn,
} from '../../src/services/catalog';
import tables from '../../src/services/catalog/data/dimensions.json';
import { sizePage, takeoutTables } from '../../src/services/reference';
import { INCHES } from '../support/arbitraries';
import { fittings } from '../support/records';

const setup = (family, size, more) => ({
  family,
  size,
  ninety: 'LR90',
  rootGap: 1 / 8,
  socketGap: 1 / 16,
  couplingGap: 0,
  ...more,
});

test.each([
  ['butt-weld', '2', 20, 45, '25-5/16″'],
  ['butt-weld', '4', 12, 45, '11-3/4″'],
  ['threaded-150', '1', 8, 45, '10-7/16″'],
  ['pvc-dwv', '3', 10, 22.5, '24-1/2″'],
  ['grooved', '4', 20, 45, '22-5/16″'],
  ['socket-weld-3000', '1', 24, 90, '22-1/8″'],
])('%s in size %s, offset %d at %d°, cuts to %s', (family, size, offset, angleDeg, length) => {
  const end = offsetEnd(setup(family, size), angleDeg, []);
  const { travel } = offsetAtAngle(offset, angleDeg).value;
  expect(formatInches(cutLength(travel, end, end).value.length)).toBe(length);
});

test.each([
  ['butt-weld', '2', 'LR90', 45, 'LR 45', 1.375],
  ['butt-weld', '2', 'SR90', 90, 'SR 90', 2],
  ['butt-weld', '2', 'SR90', 45, 'LR 45', 1.375],
  ['butt-weld', '1/2', 'SR90', 90, 'LR 90', 1.5],
  ['butt-weld', '3/4', 'LR90-older', 45, 'LR 45 older', 0.4375],
  ['butt-weld', '6', 'LR90', 30, '30° cut from LR 90', 2.4115],
  ['butt-weld', '6', 'SR90', 60, '60° cut from SR 90', 3.4641],
  ['pvc-dwv', '2', '90-long-sweep', 90, 'Long sweep 90° (typical)', 3.25],
  ['pvc-dwv', '2', '90', 60, '1/6 bend 60° (typical)', 1.3125],
  ['butt-weld', '22', '3D90', 45, '3D 45 (typical)', 27.3125],
])('%s %s preferring %s at %d° gets a %s', (family, size, ninety, angleDeg, name, takeout) => {
  const end = offsetEnd(setup(family, size, { ninety }), angleDeg, []);
  expect(partsName(end, INCHES, size)).toBe(name);
  expect(end.takeout).toBeCloseTo(takeout, 4);
});

test.each([
  ['threaded-150', '1', 30],
  ['pvc-dwv', '1-1/4', 22.5],
  ['socket-weld-6000', '3', 90],
  ['copper', '6', 45],
  ['press', '1', 45],
])('no figure is made up for %s %s at %d°', (family, size, angleDeg) => {
  expect(catalogElbow(setup(family, size), angleDeg)).toBeNull();
});

test('all 1,290 figures are bundled, and Reference shows each one that is a takeout, with its source', () => {
  const count = (some) => some.reduce((sum, { inches }) => sum + Object.keys(inches).length, 0);
  const pages = LISTED_FAMILIES.flatMap((family) =>
    GROUPS.flatMap((group) => takeoutTables(family, group, INCHES)),
  ).filter(({ table }) => table.rows.length > 0);
  const cells = pages.flatMap(({ table }) => table.rows.flatMap((row) => row.slice(1)));
  // An equal tee's one figure serves both its run and its branch.
  const twice = tables.filter(({ table }) => / TEE center/.test(table));
  const takeouts = tables.filter(({ table }) => !/socket_depth|NIPPLE|TUBE/.test(table));
  expect(count(tables)).toBe(1290);
  expect(cells.filter((cell) => cell !== '—')).toHaveLength(count([...takeouts, ...twice]));
  for (const { paragraphs } of pages) expect(paragraphs.join()).toMatch(/ dimensions/);
});

test('the page for 6″ steel has its diameters, weight and Class 150 bolting', () => {
  const [pipe, flange, walls] = sizePage({ family: 'butt-weld', size: '6' }, 150, INCHES);
  const figures = ({ facts }) => facts.map(({ figure }) => figure.split(' · ')[0]);
  expect(figures(pipe)).toEqual(['6-5/8″', '3-5/16″', '20-13/16″']);
  expect(figures(flange)).toEqual(['8 × 3/4″', '4″', '1-1/4″', '9-1/2″', '11″']);
  expect(walls.table.rows).toContainEqual(['STD', '0.280″', '6.065″', '19.0', '31.5']);
});

test.each([4, 8, 12, 16, 20, 24])(
  '%d studs are each tightened once, every second one across from the last',
  (studs) => {
    const order = tighteningOrder(studs);
    expect(new Set(order).size).toBe(studs);
    for (let turn = 1; turn < studs; turn += 2)
      expect(order.indexOf(turn + 1) - order.indexOf(turn)).toBe(studs / 2);
  },
);

test('the rules of thumb miss 12 of the 42 long-radius elbows', () => {
  const checks = TAKEOUT_RULES.filter(({ elbow }) => elbow !== 'SR90').flatMap((rule) =>
    SIZES.map((size) => checkRule(rule, size)),
  );
  expect([checks.filter(({ differs }) => differs).length, checks.length]).toEqual([12, 42]);
});

describe('my fittings', () => {
  const saved = (count) => fittings(count).fittings.items;
  const all = (count) => ({ items: saved(count), nextId: count + 1 });
  const draft = { name: '  Press   45 ', takeout: 0.75, joint: 'other' };

  test('one stands in for its own pipe and angle only', () => {
    const pipe = setup('butt-weld', '2');
    const mine = withStandIn(saved(2), slotOf(pipe, 45), 2);
    expect(partsName(offsetEnd(pipe, 45, mine), INCHES)).toBe('My fitting: Fitting 2');
    expect(offsetEnd(pipe, 90, mine).takeout).toBe(3);
    expect(offsetEnd({ ...pipe, size: '3' }, 45, mine).takeout).toBe(2);
    expect(offsetEnd(pipe, 45, withStandIn(mine, slotOf(pipe, 45), null)).takeout).toBe(1.375);
  });

  test('a name is taken whatever its case or inch mark, though two saved alike can still be edited', () => {
    const items = fittings(2, () => ({ name: '1″ Copper 45' })).fittings.items;
    expect(checkFitting({ items, nextId: 3 }, { ...draft, name: '1" copper 45' }).reason).toContain(
      'already have',
    );
    expect(checkFitting({ items, nextId: 3 }, { ...items[1], takeout: 2 }).status).toBe('ok');
  });

  test.each([
    ['1" copper', [3, 1]],
    ['1 copper', [3, 1]],
    ['COPPER 1½', [1]],
    ['1 1/2 in', [1]],
    ['pre', [2]],
  ])('a search for %j finds %j', (search, ids) => {
    const names = ['1-1/2″ copper 90°', '1″ press', '1″ copper 45°'];
    const { items } = fittings(3, (i) => ({ name: names[i] })).fittings;
    expect(findFittings(items, search).map(({ id }) => id)).toEqual(ids);
  });

  test('the limits are 500 fittings and 60 characters', () => {
    expect(checkFitting(all(499), draft).value).toMatchObject({ id: 500, name: 'Press 45' });
    expect(checkFitting(all(500), draft).reason).toContain('full at 500');
    expect(checkFitting(all(500), { ...draft, id: 7 }).value.id).toBe(7);
    expect(checkFitting(all(0), { ...draft, name: 'x'.repeat(60) }).status).toBe('ok');
    expect(checkFitting(all(0), { ...draft, name: 'x'.repeat(61) }).reason).toContain('at most 60');
    expect(checkFitting(all(0), { ...draft, name: ' ' }).reason).toBe('Give the fitting a name');
    expect(checkFitting(all(0), { ...draft, takeout: null }).reason).toContain('takeout');
  });
});
