import { cutLength, formatInches, offsetAtAngle } from '../../src/services/calc';
import {
  catalogElbow,
  checkFitting,
  checkRule,
  describeTakeout,
  FAMILIES,
  fittingsOf,
  offsetEnd,
  shortName,
  SIZES,
  slotOf,
  tableTakeout,
  TAKEOUT_RULES,
  withStandIn,
} from '../../src/services/catalog';
import { INCHES } from '../support/arbitraries';
import { fittings } from '../support/records';

const setup = (family, size, more) => ({
  family,
  size,
  ninety: 'LR90',
  rootGap: 1 / 8,
  socketGap: 1 / 16,
  ...more,
});

test.each([
  ['butt-weld', '2', 20, 45, '25-5/16″'],
  ['butt-weld', '4', 12, 45, '11-3/4″'],
  ['threaded-150', '1', 8, 45, '10-7/16″'],
  ['pvc-dwv', '3', 10, 22.5, '24-1/2″'],
  ['socket-weld-3000', '1', 24, 90, '22-1/8″'],
])('%s in size %s, offset %d at %d°, cuts to %s', (family, size, offset, angleDeg, length) => {
  const end = catalogElbow(setup(family, size), angleDeg);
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
  ['pvc-dwv', '2', '90-long-sweep', 90, 'Long sweep 90 (typical)', 3.25],
])('%s %s preferring %s at %d° gets a %s', (family, size, ninety, angleDeg, name, takeout) => {
  const end = catalogElbow(setup(family, size, { ninety }), angleDeg);
  expect(shortName(end.fitting)).toBe(name);
  expect(end.takeout).toBeCloseTo(takeout, 4);
});

test.each([
  ['threaded-150', '1', 30],
  ['pvc-dwv', '1-1/4', 22.5],
  ['socket-weld-6000', '3', 90],
  ['copper', '1', 45],
])('no figure is made up for %s %s at %d°', (family, size, angleDeg) => {
  expect(catalogElbow(setup(family, size), angleDeg)).toBeNull();
});

test('all 270 figures are bundled, each with its meaning and source', () => {
  const listed = FAMILIES.flatMap((family) =>
    fittingsOf(family).flatMap((code) => SIZES.map((size) => [{ family, size }, code])),
  ).filter(([pipe, code]) => tableTakeout(pipe, code) > 0);
  expect(listed).toHaveLength(270);
  for (const [pipe, code] of listed) {
    expect(describeTakeout(pipe, code, INCHES)).toMatch(
      /^(Center|End|Face) to .+\. (ASME B16|Charlotte).+ dimensions/,
    );
  }
});

test('the rules of thumb miss 12 of the 42 long-radius elbows', () => {
  const checks = TAKEOUT_RULES.filter(({ elbow }) => elbow !== 'SR90').flatMap((rule) =>
    SIZES.map((size) => checkRule(rule, size)),
  );
  expect([checks.filter(({ differs }) => differs).length, checks.length]).toEqual([12, 42]);
});

describe('my fittings', () => {
  const saved = (count) => fittings(count).fittings.items;
  const draft = { name: '  Press   45 ', takeout: 0.75, joint: 'other' };

  test('one stands in for its own pipe and angle only', () => {
    const pipe = setup('butt-weld', '2');
    const mine = withStandIn(saved(2), slotOf(pipe, 45), 2);
    expect(shortName(offsetEnd(pipe, 45, mine).fitting)).toBe('My fitting: Fitting 2');
    expect(offsetEnd(pipe, 90, mine).takeout).toBe(3);
    expect(offsetEnd({ ...pipe, size: '3' }, 45, mine).takeout).toBe(2);
    expect(offsetEnd(pipe, 45, withStandIn(mine, slotOf(pipe, 45), null)).takeout).toBe(1.375);
  });

  test('the limits are 500 fittings and 60 characters', () => {
    expect(checkFitting(saved(499), draft).value).toMatchObject({ id: 500, name: 'Press 45' });
    expect(checkFitting(saved(500), draft).reason).toContain('full at 500');
    expect(checkFitting(saved(500), { ...draft, id: 7 }).value.id).toBe(7);
    expect(checkFitting([], { ...draft, name: 'x'.repeat(60) }).status).toBe('ok');
    expect(checkFitting([], { ...draft, name: 'x'.repeat(61) }).reason).toContain('at most 60');
    expect(checkFitting([], { ...draft, name: ' ' }).reason).toBe('Give the fitting a name');
    expect(checkFitting([], { ...draft, takeout: null }).reason).toContain('takeout');
  });
});
