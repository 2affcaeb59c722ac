const NAMES = {
  "'": 'feet',
  '.': 'dot',
  '-': 'sep',
  '+': 'add',
  '−': 'subtract',
  '×': ['more', 'multiply'],
  '÷': ['more', 'divide'],
};

/** The keypad keys that type a length: `2' 3 3/16` is 2, feet, 3, 16ths, 3/16. */
export const keysFor = (text) =>
  String(text)
    .match(/\d+\/\d+|[\d.'+−×÷-]/g)
    .flatMap((token) => (token.endsWith('/16') ? ['16ths', token] : (NAMES[token] ?? token)))
    .map((key) => `key-${key}`);

/** The taps that fill some fields, each ending on Done. */
export const tapsFor = (values) =>
  Object.entries(values).flatMap(([field, text]) => [
    `field-${field}`,
    ...keysFor(text),
    'key-done',
  ]);
