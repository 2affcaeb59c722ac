import { labelParts, pathOf, type Draw, type Frame } from '../drawing';
import { TYPE, type Tone } from '../theme';
import { markup } from './markup';

/** On paper every line is black, and every fill white but these. */
const GRAYS: Partial<Record<Tone, string>> = {
  cutShade: '#ddd',
  steel: '#ddd',
  steelShade: '#aaa',
  error: '#888',
  weld: '#000',
  gasket: '#000',
  bore: '#555',
  offset: 'none',
};

export function inBlack(draw: Draw, frame: Frame) {
  const { strokes, labels, description } = draw(frame);
  const paths = strokes.map(
    ({ points, width, fill }) =>
      markup`<path d="${pathOf(points)}${fill ? 'Z' : ''}" stroke-width="${width}" fill="${fill ? (GRAYS[fill] ?? '#fff') : 'none'}"/>`,
  );
  const words = labels.map((label) => {
    const { cx, cy, r, x, y } = labelParts(label);
    const mark = label.letter
      ? markup`<circle cx="${cx}" cy="${cy}" r="${r}" fill="#fff" stroke="#000"/><text x="${cx}" y="${y}">${label.letter}</text>`
      : '';
    return markup`${mark}<text x="${x}" y="${y}">${label.text}</text>`;
  });
  return markup`<svg viewBox="0 0 ${frame.width} ${frame.height}" role="img" aria-label="${description}"><g stroke="#000" stroke-linejoin="round">${paths}</g>
<g text-anchor="middle" font-size="${TYPE.tag.fontSize}" font-weight="bold">${words}</g></svg>`;
}
