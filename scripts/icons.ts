// Renders every icon from assets/icon.svg.
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

const full = readFileSync('assets/icon.svg', 'utf8');

const margin = (svg, units) =>
  svg.replace('0 0 1024 1024', `${-units} ${-units} ${1024 + 2 * units} ${1024 + 2 * units}`);
const rounded = full.replace(/x="-512".*height="2048"/, 'width="1024" height="1024" rx="224"');
// Android keeps only the middle two thirds of an adaptive icon.
const foreground = margin(full.replace(/<rect id="ground".*\/>/, ''), 320);

const ICONS = {
  'assets/icon.png': [full, 1024],
  'assets/android-foreground.png': [foreground, 1024],
  'assets/android-monochrome.png': [foreground.replace(/#[0-9A-F]{6}/g, '#FFFFFF'), 1024],
  'assets/splash.png': [rounded, 512],
  'assets/favicon.png': [rounded, 96],
  'public/icon-192.png': [rounded, 192],
  'public/icon-512.png': [rounded, 512],
  'public/icon-maskable.png': [margin(full, 128), 512],
  'public/apple-touch-icon.png': [full, 180],
};

for (const [path, [svg, width]] of Object.entries(ICONS)) {
  writeFileSync(path, new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng());
}
