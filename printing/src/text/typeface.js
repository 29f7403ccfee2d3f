import './asciiDecoder.js';
import { create, registerFormat, registerShaper } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { stamp } from '../dots/bitmap.js';
import { fillOutline } from './outline.js';

const MAX_CACHED = 8000;
const ARABIC = /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff]/;

function cached(cache, key, make) {
  let value = cache.get(key);
  if (value === undefined) {
    if (cache.size >= MAX_CACHED) cache.delete(cache.keys().next().value);
    cache.set(key, (value = make()));
  }
  return value;
}

/** One font file. Shaping is the slow step, so a word is shaped once, in ems, and serves every size. */
export function openTypeface(fontBytes) {
  const font = create(fontBytes);
  const em = font.unitsPerEm;
  const words = new Map();
  const glyphDots = new Map();

  function layOut(text, rtl) {
    const script = rtl && ARABIC.test(text) ? 'arab' : 'latn';
    const run = font.layout(text, [], script, undefined, rtl ? 'rtl' : 'ltr');
    let pen = 0;
    const glyphs = run.glyphs.map((glyph, index) => {
      const { xAdvance, xOffset, yOffset } = run.positions[index];
      const placed = { glyph, x: (pen + xOffset) / em, y: -yOffset / em };
      pen += xAdvance;
      return placed;
    });
    return { glyphs, width: pen / em };
  }

  return {
    shape: (text, rtl) => cached(words, `${rtl ? '<' : '>'}${text}`, () => layOut(text, rtl)),

    draw(bitmap, word, size, left, baseline) {
      for (const { glyph, x, y } of word.glyphs) {
        const dots = cached(glyphDots, glyph.id * 256 + size, () =>
          fillOutline(glyph.path.commands, size / em),
        );
        stamp(
          bitmap,
          dots,
          Math.round(left + x * size) + dots.left,
          Math.round(baseline + y * size) + dots.top,
        );
      }
    },
  };
}

registerFormat(TTFFont);
registerShaper(ArabicShaper);
