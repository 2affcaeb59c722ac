export const FONT = { semiBold: 'Quicksand_600SemiBold', bold: 'Quicksand_700Bold' };

export const TYPE = {
  hero: { fontFamily: FONT.bold, fontSize: 54, lineHeight: 64 },
  result: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 50 },
  figure: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONT.semiBold, fontSize: 16, lineHeight: 23 },
  tag: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 18 },
  chip: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 15 },
  small: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 16 },
};

export type Variant = keyof typeof TYPE;

/** Quicksand Bold's advance widths in ems, grouped and rounded up. */
const GLYPH_WIDTHS = new Map(
  (
    [
      ["'·", 0.23],
      [' .,:il’', 0.28],
      ['1', 0.39],
      ['-°()', 0.4],
      ['″tfr', 0.44],
      ['378sc', 0.55],
      ['269/', 0.57],
      ['5', 0.58],
      ['4enhu', 0.6],
      ['0', 0.62],
      ['ABDGHKNOQRUVXw', 0.77],
      ['%½MWm', 0.95],
    ] as const
  ).flatMap(([glyphs, width]) => [...glyphs].map((glyph) => [glyph, width] as const)),
);

/** How wide one line of text is, never much under. It lets a layout be settled before it is drawn. */
export function textWidth(text: string, variant: Variant): number {
  let ems = 0;
  for (const glyph of text) ems += GLYPH_WIDTHS.get(glyph) ?? 0.64;
  return ems * TYPE[variant].fontSize;
}
