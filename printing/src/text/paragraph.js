import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

// Control bytes, invisible direction marks, and emoji with their selectors, which the font cannot draw.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\u{1f000}-\u{1faff}]|\ufe0f/gu;
// More than two marks on one letter would print over the lines around it.
const STACKED_MARKS =
  /((?:[\u0300-\u036f]|[\u0610-\u061a]|[\u064b-\u065f]|\u0670){2})(?:[\u0300-\u036f]|[\u0610-\u061a]|[\u064b-\u065f]|\u0670)+/g;
// After Arabic, the groups of a phone number or date would otherwise swap places.
const GROUPED_NUMBER = /\+?[\d٠-٩](?:[ -]?[\d٠-٩]){6,}/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export const hasRightToLeft = (text) => RIGHT_TO_LEFT.test(text);

/** Text as people typed or pasted it, as paragraphs that are safe to draw. */
export const cleanParagraphs = (text) =>
  String(text)
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .replace(STACKED_MARKS, '$1')
    .split('\n')
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** Each character's bidi level (odd is right to left). The first letter sets the paragraph's direction. */
function levelsOf(text) {
  if (!hasRightToLeft(text)) return new Uint8Array(text.length);
  const asOneNumber = text.replace(GROUPED_NUMBER, (number) => '0'.repeat(number.length));
  return bidi.getEmbeddingLevels(asOneNumber).levels;
}

const mirrored = (text) => text.replace(/[()[\]{}<>«»]/g, (bracket) => bidi.getMirroredCharacter(bracket));

/** Cuts `text` from `start` to `end` wherever the direction changes, and shapes each piece. */
function shapePieces(typeface, text, levels, start, end) {
  const pieces = [];
  for (let from = start, to = start + 1; from < end; to += 1) {
    if (to < end && levels[to] === levels[from]) continue;
    const rtl = levels[from] % 2 === 1;
    const piece = text.slice(from, to);
    pieces.push({ level: levels[from], word: typeface.shape(rtl ? mirrored(piece) : piece, rtl) });
    from = to;
  }
  return pieces;
}

const widthOf = (pieces) => pieces.reduce((width, piece) => width + piece.word.width, 0);

/** Rule L2 of the Unicode bidi algorithm, on whole pieces. */
function leftToRight(pieces) {
  const ordered = [...pieces];
  for (let level = Math.max(...pieces.map((piece) => piece.level)); level > 0; level -= 1) {
    for (let from = 0; from < ordered.length; from += 1) {
      let to = from;
      while (to < ordered.length && ordered[to].level >= level) to += 1;
      ordered.splice(from, to - from, ...ordered.slice(from, to).reverse());
      from = to;
    }
  }
  return ordered;
}

/** Breaks one clean paragraph into lines of `{words, width}`, left to right. Widths are in ems. */
export function breakLines(typeface, text, maxWidth) {
  const levels = levelsOf(text);
  const shape = (start, end) => shapePieces(typeface, text, levels, start, end);
  const lines = [];
  let line = [];

  function place(start, end) {
    const pieces = shape(start, end);
    if (widthOf(pieces) > maxWidth && end - start > 1) {
      let cut = start + Math.max(1, Math.floor(((end - start) * maxWidth) / widthOf(pieces)));
      while (cut > start + 1 && widthOf(shape(start, cut)) > maxWidth) cut -= 1;
      if (line.length) lines.push(line);
      lines.push(shape(start, cut));
      line = [];
      place(cut, end);
      return;
    }
    const joined = line.length ? [...line, ...shape(start - 1, start), ...pieces] : pieces;
    if (line.length && widthOf(joined) > maxWidth) {
      lines.push(line);
      line = pieces;
    } else line = joined;
  }

  for (const match of text.matchAll(/[^ ]+/g)) place(match.index, match.index + match[0].length);
  return [...lines, line].map((pieces) => ({
    words: leftToRight(pieces).map((piece) => piece.word),
    width: widthOf(pieces),
  }));
}
