/** What a drawing writes before an elevation. */
const ELEVATION = /^(?:(?:elevation|elev|el|bop|top|tos|cl|inv)\b\.?:? ?)+\+?/;

/** Settles each comma that can mean only one thing. One that could be either is left in. */
const settleCommas = (text: string) =>
  text
    .replace(/\d{1,3}(?:,\d{3})+(?=\.\d)/g, (thousands) => thousands.replace(/,/g, ''))
    .replace(/\d{1,3}(?:\.\d{3})+(?=,\d)/g, (thousands) => thousands.replace(/\./g, ''))
    .replace(/(\d+),(\d+)(?![\d/])/g, (both, whole: string, part: string) =>
      part.length === 3 && /^[1-9]\d{0,2}$/.test(whole) ? both : `${whole}.${part}`,
    );

/** Brings the many ways of writing feet, inches, dashes and fractions down to one each. */
export function normalize(text: string): string {
  const plain = text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/([\d'"])([¼-¾⅐-⅞⁰¹²³⁴-⁹])/g, '$1 $2')
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―]/g, '-')
    // A true minus is never a length's hyphen.
    .replace(/\s*−\s*/g, '−')
    .replace(/\s*[/⁄∕]\s*/g, '/');
  return settleCommas(plain)
    .replace(/millimet(?:er|re)s?/g, 'mm')
    .replace(/centimet(?:er|re)s?/g, 'cm')
    .replace(/met(?:er|re)s?/g, 'm')
    .replace(/\s+(?:and\s+)?/g, ' ')
    .trim()
    .replace(ELEVATION, '')
    .replace(/(?:feet|foot|ft)\.?,?/g, "'")
    .replace(/(?:inches|inch|ins|in)\.?/g, '"')
    .replace(/(["'m]|\/\d+)\.$|[,;]$/, '$1');
}
