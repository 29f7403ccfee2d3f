import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { labelDocuments, receiptDocument, ticketDocument } from './documents/index.js';
import { WORDS } from './documents/words.js';
import { createNodeRenderer } from './node.js';
import { advanceSample, paySample, SAMPLE_SHOP, sampleLine, sampleOrder } from './samples.js';
import { AT, lastTicket, printerRecord } from './testing/documents.js';
import { breakLines, cleanParagraphs } from './text/paragraph.js';
import { openTypeface } from './text/typeface.js';

const renderer = createNodeRenderer();
const typeface = openTypeface(
  readFileSync(
    createRequire(import.meta.url).resolve(
      '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
    ),
  ),
);

const glyphsOf = (line) => line.words.flatMap((word) => word.glyphs.map(({ glyph }) => glyph));
const drawnText = (line) => String.fromCodePoint(...glyphsOf(line).flatMap((glyph) => glyph.codePoints));
const oneLine = (text) => breakLines(typeface, text, Infinity)[0];
const backwards = (text) => [...text].reverse().join('');

function ticketWith(fields) {
  const order = sampleOrder(AT, { lines: [sampleLine('dish', 'Latte', 'لاتيه', 1000, fields)] });
  return lastTicket(advanceSample(order, { type: 'order.send', data: { lineIds: ['dish'] } }));
}
const drawTicket = (fields) =>
  renderer.render(ticketDocument(SAMPLE_SHOP, 'en', ticketWith(fields)), printerRecord())[0];

describe('text', () => {
  test('an Arabic letter takes a different shape at the start, middle and end of a word, and alone', () => {
    const shapes = [...glyphsOf(oneLine('ععع')), ...glyphsOf(oneLine('ع'))].map((glyph) => glyph.id);
    expect(new Set(shapes).size).toBe(4);
  });

  test('Arabic runs right to left around Latin words and numbers', () => {
    expect(drawnText(oneLine('مع Cola 330 برد'))).toBe(`${backwards('برد')} Cola 330 ${backwards('مع')}`);
  });

  test.each(['+965 5000 1234', '2027-01-06', '٥٠٠٠ ١٢٣٤'])(
    '%s keeps its order after Arabic text',
    (number) => {
      expect(drawnText(oneLine(`رقم ${number}`))).toBe(`${number} ${backwards('رقم')}`);
    },
  );

  test('brackets open toward what they hold', () => {
    expect(drawnText(oneLine('مع (برد)'))).toBe(`(${backwards('برد')}) ${backwards('مع')}`);
  });

  test('a letter keeps two marks at most', () => {
    expect(cleanParagraphs(`ب${'\u064e'.repeat(40)}`)).toEqual(['ب\u064e\u064e']);
  });

  test('wrapping loses no letter and overruns no line', () => {
    const text = fc.string({ unit: fc.constantFrom(...'abW 1-مرب'), minLength: 1, maxLength: 120 });
    const check = (typed, maxWidth) => {
      for (const paragraph of cleanParagraphs(typed)) {
        const lines = breakLines(typeface, paragraph, maxWidth);
        const letters = (drawn) => [...drawn.replaceAll(' ', '')].sort();
        expect(letters(lines.map(drawnText).join(''))).toEqual(letters(paragraph));
        expect(Math.max(...lines.map((line) => line.width))).toBeLessThanOrEqual(maxWidth);
      }
    };
    fc.assert(fc.property(text, fc.integer({ min: 2, max: 20 }), check), { seed: 5, numRuns: 80 });
  });

  test('any text can be drawn', () => {
    const check = (note) => drawTicket({ note }).height > 0;
    fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 60 }), check), { seed: 5, numRuns: 60 });
  });

  test('control bytes and emoji print as nothing', () => {
    expect(drawTicket({ note: 'No\x1b\x1d\x10\x14 ice 🙏🏽' })).toEqual(drawTicket({ note: 'No ice' }));
  });

  test('both languages have every word', () => {
    expect(Object.keys(WORDS.ar)).toEqual(Object.keys(WORDS.en));
  });
});

describe('language', () => {
  const draw = (language, names, printer) => {
    const order = paySample(sampleOrder(AT, { lines: [sampleLine('dish', ...names, 1000)] }));
    return renderer.render(receiptDocument(SAMPLE_SHOP, language, order), printerRecord(printer))[0];
  };

  test('an Arabic receipt takes the Arabic name where there is one, and the other where there is none', () => {
    expect(draw('ar', ['Tea', 'شاي'])).toEqual(draw('ar', ['شاي', null]));
    expect(draw('ar', ['Tea', 'شاي'])).not.toEqual(draw('ar', ['Tea', null]));
  });

  test("a printer's own language wins over the till's", () => {
    expect(draw('en', ['Tea', 'شاي'], { language: 'ar' })).toEqual(draw('ar', ['Tea', 'شاي']));
  });
});

describe('labels', () => {
  const printer = printerRecord({ role: 'label', labelWidthMm: 40, labelHeightMm: 25 });
  const labelsFor = (fields) => labelDocuments(SAMPLE_SHOP, 'en', ticketWith(fields));
  const hasCutMark = ({ data, rowBytes }) =>
    data.subarray(-rowBytes * 40).some((dots, at) => at % rowBytes === 0 && dots === 0xff);

  test('each unit gets its own numbered label, in jobs that a small printer can hold', () => {
    const jobs = labelsFor({ qty: 60 }).map((document) => renderer.render(document, printer));
    expect(jobs.map((pages) => pages.length)).toEqual([25, 25, 10]);
    expect(new Set(jobs.flat().map((page) => page.data.join())).size).toBe(60);
  });

  test('text shrinks to fit, and what still does not fit is marked as cut', () => {
    const modifiers = (count) =>
      Array.from({ length: count }, (_, index) => ({
        modifierId: `m${index}`,
        name: `Extra shot ${index}`,
        priceDelta: 0,
      }));
    const [shrunk, cut] = [8, 60].map(
      (count) => renderer.render(labelsFor({ modifiers: modifiers(count) })[0], printer)[0],
    );
    expect([shrunk, cut]).toMatchObject([
      { width: 320, height: 200 },
      { width: 320, height: 200 },
    ]);
    expect([shrunk, cut].map(hasCutMark)).toEqual([false, true]);
  });
});
