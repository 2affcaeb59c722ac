import gathered from './data/licenses.json';

/** Each license's full text, with the packages that it covers. `npm run licenses` gathers them. */
export const LICENSES = gathered.licenses.map(({ names, text }) => ({
  names: names.join(', '),
  text: text.map((paragraph) => gathered.paragraphs[paragraph]).join('\n\n'),
}));
