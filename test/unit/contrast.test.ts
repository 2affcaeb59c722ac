import { COLORS } from '../../src/services/theme';

function luminance(color) {
  const [r, g, b] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const PAIRS = [
  ...['ink', 'muted', 'offset', 'travel', 'run', 'error'].flatMap((tone) => [
    [tone, 'surface'],
    [tone, 'background'],
  ]),
  ...['key', 'digit', 'fraction', 'command'].map((ground) => ['ink', ground]),
  ['onOperator', 'operator'],
  ['onCut', 'cut'],
  ['onDanger', 'danger'],
];

describe.each(Object.entries(COLORS))('in the %s theme', (_scheme, colors) => {
  test.each(PAIRS)('%s on %s has 7:1 contrast', (tone, ground) => {
    const [darker, lighter] = [colors[tone], colors[ground]].map(luminance).sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(7);
  });
});
