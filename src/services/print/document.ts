import { MM_PER_INCH } from '../calc';
import type { PrintDocument } from '../device/types';
import { markup, type Markup } from './markup';

/** Upright, in inches. */
export const PAPERS = {
  letter: { name: 'Letter', width: 8.5, height: 11 },
  a4: { name: 'A4', width: 210 / MM_PER_INCH, height: 297 / MM_PER_INCH },
};

export type Paper = keyof typeof PAPERS;

const points = (inches: number) => Math.round(inches * 72);

/** A whole page that runs no script and fetches nothing. */
export function printDocument(
  title: string,
  paper: Paper,
  marginInches: number,
  style: Markup,
  body: Markup[],
): PrintDocument {
  const { name, width, height } = PAPERS[paper];
  const page = markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>@page { size: ${name}; margin: ${marginInches}in } body { margin: 0; color: #000; font: 11pt Helvetica, Arial, sans-serif } ${style}</style>
</head><body>${body}</body></html>`;
  return {
    html: page.source,
    width: points(width),
    height: points(height),
    margin: points(marginInches),
  };
}
