import { fixed, formatInches, formatShort, MM_PER_INCH, type Display } from '../calc';
import {
  diameterOf,
  FAMILY,
  fitAlone,
  flangeOf,
  partsOf,
  placedName,
  scheduleName,
  SCHEDULES,
  steelPipe,
  weightOf,
  type Pipe,
  type Rating,
} from '../catalog';
import { drawBoltCircle } from '../drawing';
import type { Fact, Passage } from './types';

const KG_PER_M_PER_LB_PER_FT = 0.45359237 / 0.3048;

const facts = (figures: Record<string, string>): Fact[] =>
  Object.entries(figures).map(([name, figure]) => ({ name, figure }));

const exact = (inches: number, { lengths }: Display) =>
  lengths === 'mm' ? `${fixed(inches * MM_PER_INCH, 1)} mm` : `${fixed(inches, 3)}″`;

function diameters(od: number, display: Display): Passage {
  const both = (inches: number) =>
    display.lengths === 'mm'
      ? exact(inches, display)
      : `${formatInches(inches)} · ${exact(inches, display)}`;
  return {
    heading: 'The pipe',
    facts: facts({
      'Outside diameter': both(od),
      'Half of it': both(od / 2),
      Around: both(Math.PI * od),
    }),
  };
}

function walls(size: string, display: Display): Passage {
  const { od, walls: listed } = steelPipe(size);
  const metric = display.lengths === 'mm';
  const rows = SCHEDULES.flatMap((schedule) => {
    const wall = listed[schedule];
    if (wall === undefined) return [];
    const weights = Object.values(weightOf(od, wall)).map((lb) =>
      /\dS$/.test(schedule) ? '—' : fixed(lb * (metric ? KG_PER_M_PER_LB_PER_FT : 1), 1),
    );
    const sizes = [wall, od - 2 * wall].map((inches) => exact(inches, display).replace(' mm', ''));
    return [[scheduleName(schedule), ...sizes, ...weights]];
  });
  return {
    heading: 'Walls and weight',
    paragraphs: [
      `${metric ? 'In millimeters. Weights are kg/m' : 'Weights are lb/ft'} of carbon steel, empty and full of water.`,
    ],
    table: { head: ['Pipe', 'Wall', 'Inside', 'Empty', 'Full'], rows },
  };
}

function bolting(size: string, rating: Rating, display: Display): Passage {
  const heading = `Class ${rating} flange`;
  const flange = flangeOf(size, rating);
  if (!flange) return { heading, paragraphs: ['None is listed in this size.'] };
  return {
    heading,
    // Studs and wrenches are sold by the inch, whatever the tape reads.
    facts: facts({
      Studs: `${flange.studs} × ${formatInches(flange.stud)}`,
      'Stud length': formatShort(flange.studLength, display),
      Wrench: formatInches(flange.wrench),
      'Bolt circle': formatShort(flange.circle, display),
      Across: formatShort(flange.od, display),
    }),
    paragraphs: [
      `ASME B16.5 dimensions${flange.typical ? ', typical' : ''}. Studs are thread to thread, for two raised faces and one gasket; a wafer valve needs longer. Tighten across, in this order:`,
    ],
    draw: drawBoltCircle(flange.studs),
    drawHeight: Math.max(150, 40 + flange.studs * 9),
  };
}

/** All that there is to look up about one size of pipe. */
export function sizePage(pipe: Pipe, rating: Rating, display: Display): Passage[] {
  const { name, pipe: material, joint } = FAMILY[pipe.family];
  const od = diameterOf(pipe);
  const takeouts = partsOf(pipe.family, rating).flatMap((part) => {
    const fitted = fitAlone(part, pipe);
    return fitted && (fitted.others[0]?.rating ?? rating) === rating
      ? {
          name: placedName(fitted, pipe.family, display, pipe.size),
          figure: formatShort(fitted.near.takeout, display),
        }
      : [];
  });
  return [
    ...(od ? [diameters(od, display)] : []),
    ...(material === 'steel'
      ? [bolting(pipe.size, rating, display), walls(pipe.size, display)]
      : []),
    takeouts.length > 0
      ? {
          heading: `Takeouts in ${name}`,
          facts: takeouts,
          paragraphs:
            joint === 'butt-weld' ? ['A valve’s figure is face to face, without gaskets.'] : [],
        }
      : {
          heading: 'Takeouts',
          paragraphs: [
            `None is listed for ${name} in this size. Measure yours, and keep it in My fittings.`,
          ],
        },
  ];
}
