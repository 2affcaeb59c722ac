const PARTS: Record<string, string> = {
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
  32: 'thirty-second',
};

/** Rewrites the app's notation for a screen reader: `28-5/16″` is "28 and 5 sixteenths inches". */
export function spoken(text: string): string {
  return text
    .replace(/(\d+)'-?/g, (_, feet: string) => `${feet} ${feet === '1' ? 'foot' : 'feet'} `)
    .replace(/(\d)-(?=\d+\/)/g, '$1 and ')
    .replace(
      /(\d+)\/(32|16|8|4|2)\b/g,
      (_, top: string, bottom: string) => `${top} ${PARTS[bottom]}${top === '1' ? '' : 's'}`,
    )
    .replace(/(^| )1″/g, '$11 inch')
    .replace(/″/g, ' inches')
    .replace(/in\/ft/g, 'inches per foot')
    .replace(/\bmm\b/g, 'millimeters')
    .replace(/\b1:(?=[\dN])(?!1\b)/g, '1 in ')
    .replace(/½ OD/g, 'half the outside diameter')
    .replace(/½/g, ' and a half')
    .replace(/°/g, ' degrees')
    .replace(/−/g, 'minus ')
    .replace(/≈/g, 'is about')
    .replace(/ *·/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}
