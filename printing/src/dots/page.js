import { breakLines, cleanParagraphs, hasRightToLeft } from '../text/paragraph.js';
import { createBitmap, fillRows, invertRows } from './bitmap.js';

const MARGIN_DOTS = 6;
const CELL_GAP_EM = 0.5;
// Arabic reaches further above and below the baseline than Latin does.
const LATIN_LINE = { height: 1.3, baseline: 1 };
const ARABIC_LINE = { height: 1.55, baseline: 1.08 };
const RULE_PATTERNS = { solid: 0xff, dashed: 0xf8 };

const linesOf = (typeface, text, maxWidthEm) =>
  cleanParagraphs(text).flatMap((paragraph) => breakLines(typeface, paragraph, maxWidthEm));

/** One cell grows. The others take the room their text needs, up to a share of the row, and then wrap. */
function measureCells(cells, typeface, rowEm) {
  const fixed = cells.map((cell) => {
    if (cell.grow) return null;
    const lines = linesOf(typeface, cell.text, rowEm * (cells.length > 2 ? 0.4 : 0.62));
    return { ...cell, lines, widthEm: Math.max(cell.minEm ?? 0, ...lines.map((line) => line.width)) };
  });
  const restEm = fixed.reduce((rest, cell) => (cell ? rest - cell.widthEm - CELL_GAP_EM : rest), rowEm);
  return cells.map(
    (cell, index) =>
      fixed[index] ?? { ...cell, lines: linesOf(typeface, cell.text, restEm), widthEm: restEm },
  );
}

function measureRow(block, typefaces, { widthDots, scale }) {
  const size = Math.round(block.size * scale);
  const typeface = block.bold ? typefaces.bold : typefaces.regular;
  const cells = measureCells(block.cells, typeface, (widthDots - 2 * MARGIN_DOTS) / size);
  const metrics = block.cells.some((cell) => hasRightToLeft(cell.text)) ? ARABIC_LINE : LATIN_LINE;
  const lineDots = Math.round(size * metrics.height);
  const height = lineDots * Math.max(...cells.map((cell) => cell.lines.length));
  return { ...block, cells, size, typeface, lineDots, baseline: Math.round(size * metrics.baseline), height };
}

function drawRow(bitmap, row, top, rtl) {
  const { size, typeface } = row;
  let cellStart = MARGIN_DOTS;
  for (const cell of row.cells) {
    const slackShare = { start: 0, center: 0.5, end: 1 }[cell.align ?? 'start'];
    cell.lines.forEach((line, index) => {
      const start = cellStart + (cell.widthEm - line.width) * size * slackShare;
      let left = rtl ? bitmap.width - start - line.width * size : start;
      for (const word of line.words) {
        typeface.draw(bitmap, word, size, left, top + index * row.lineDots + row.baseline);
        left += word.width * size;
      }
    });
    cellStart += (cell.widthEm + CELL_GAP_EM) * size;
  }
  if (row.inverse) invertRows(bitmap, top, row.height);
}

/** Wraps the blocks of documents/blocks.js to the paper, and gives each its height. */
export const measureBlocks = (blocks, typefaces, paper) =>
  blocks.map((block) =>
    block.cells
      ? measureRow(block, typefaces, paper)
      : { ...block, height: Math.round(block.height * paper.scale) },
  );

export const heightOf = (measured) => measured.reduce((height, block) => height + block.height, 0);

export function drawBlocks(measured, { widthDots, heightDots = heightOf(measured), rtl }) {
  const bitmap = createBitmap(widthDots, heightDots);
  let top = 0;
  for (const block of measured) {
    if (block.cells) drawRow(bitmap, block, top, rtl);
    else if (block.rule) fillRows(bitmap, top + (block.height >> 1) - 1, 2, RULE_PATTERNS[block.rule]);
    top += block.height;
  }
  return bitmap;
}

/** Keeps as many whole lines as fit in `heightDots`. */
export function clipBlocks(measured, heightDots) {
  const kept = [];
  for (const block of measured) {
    const room = heightDots - heightOf(kept);
    if (block.height <= room) {
      kept.push(block);
      continue;
    }
    if (!block.cells) break;
    const lineCount = Math.floor(room / block.lineDots);
    const cells = block.cells.map((cell) => ({ ...cell, lines: cell.lines.slice(0, lineCount) }));
    return [...kept, { ...block, cells, height: lineCount * block.lineDots }];
  }
  return kept;
}
