import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ACCENT = '#2563EB';

// A receipt with a torn edge, and a tick cut out of it, on a grid of 100.
const RECEIPT = `
  <mask id="print">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M38 34h24M38 43h14M40 58l7 7 14-14" fill="none" stroke="#000" stroke-width="4.5"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path mask="url(#print)" fill="#fff"
    d="M33 20h34a6 6 0 0 1 6 6v55l-7.67-5-7.67 5L50 76l-7.67 5-7.67-5L27 81V26a6 6 0 0 1 6-6z"/>`;

const ground = (cornerRadius) => `<rect width="100" height="100" rx="${cornerRadius}" fill="${ACCENT}"/>`;
const shrunk = (scale) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${RECEIPT}</g>`;

const ICONS = [
  ['assets/icon.png', 1024, ground(0) + RECEIPT],
  ['assets/icon-foreground.png', 1024, shrunk(0.72)],
  ['assets/splash.png', 512, ground(22) + RECEIPT],
  ['public/icon-192.png', 192, ground(22) + RECEIPT],
  ['public/icon-512.png', 512, ground(22) + RECEIPT],
  ['public/icon-maskable.png', 512, ground(0) + shrunk(0.9)],
];

for (const [file, size, shapes] of ICONS) {
  const target = path.join(import.meta.dirname, '..', file);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  mkdirSync(path.dirname(target), { recursive: true });
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(target);
}
