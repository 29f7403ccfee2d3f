import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { toPng } from '../../stand-ins/printer/picture.js';
import { createNodeRenderer } from './node.js';
import { everyDocument, printerRecord } from './testing/documents.js';

const FOLDER = new URL('../golden/', import.meta.url);
const PAPERS = {
  58: { widthDots: 384, labelWidthMm: 40, labelHeightMm: 25 },
  80: { widthDots: 576, labelWidthMm: 60, labelHeightMm: 40 },
};
const renderer = createNodeRenderer();
const dotsOf = (png) => sharp(png).greyscale().raw().toBuffer();

const cases = ['en', 'ar'].flatMap((language) =>
  Object.entries(everyDocument(language)).flatMap(([name, document]) =>
    Object.entries(PAPERS).map(([mm, paper]) => [`${name}-${language}-${mm}.png`, document, paper]),
  ),
);

// After a deliberate change: UPDATE_GOLDEN=1 npx vitest run golden, and look at the pictures that changed.
test.each(cases)('%s matches its golden image', async (file, document, paper) => {
  const role = document.kind === 'labels' ? 'label' : 'receipt';
  const png = await toPng(renderer.render(document, printerRecord({ role, ...paper }))[0]);
  if (process.env.UPDATE_GOLDEN) {
    mkdirSync(FOLDER, { recursive: true });
    writeFileSync(new URL(file, FOLDER), png);
  }
  const [drawn, golden] = await Promise.all([png, readFileSync(new URL(file, FOLDER))].map(dotsOf));
  expect(drawn.equals(golden)).toBe(true);
});
