import escapeHtml from 'escape-html';

/** HTML that is safe to place in a page. Only `markup` makes it. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | Markup[] | string | number;

function write(part: Part = ''): string {
  if (Array.isArray(part)) return part.map(write).join('');
  return typeof part === 'object' ? part.source : escapeHtml(String(part));
}

/** A template tag that escapes every string put into it, so that the user's text stays text. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: literals.map((literal, i) => literal + write(parts[i])).join(''),
});
