/** Thermal heads have 203 dots to the inch. */
export const DOTS_PER_MM = 8;

/** One bit a dot, rows padded to whole bytes, leftmost dot in the top bit, 1 for black: as printers take it. */
export function createBitmap(width, height) {
  const rowBytes = Math.ceil(width / 8);
  return { width, height, rowBytes, data: new Uint8Array(rowBytes * height) };
}

export function blacken({ data, rowBytes }, x, y) {
  data[y * rowBytes + (x >> 3)] |= 0x80 >> (x & 7);
}

/** Blackens every row from `top`, across the whole width. `pattern` is the eight dots that repeat. */
export function fillRows({ data, rowBytes }, top, count, pattern = 0xff) {
  data.fill(pattern, top * rowBytes, (top + count) * rowBytes);
}

export function invertRows({ data, rowBytes }, top, count) {
  for (let at = top * rowBytes; at < (top + count) * rowBytes; at += 1) data[at] ^= 0xff;
}

/** Adds the black dots of `source` to `target`. What falls outside is clipped. */
export function stamp(target, source, left, top) {
  const { data, rowBytes } = target;
  const shift = left & 7;
  const firstByte = left >> 3;
  const lastRow = Math.min(source.height, target.height - top);
  for (let row = Math.max(0, -top); row < lastRow; row += 1) {
    const from = row * source.rowBytes;
    const to = (top + row) * rowBytes;
    for (let column = 0; column < source.rowBytes; column += 1) {
      const dots = source.data[from + column];
      if (dots === 0) continue;
      const at = firstByte + column;
      if (at >= 0 && at < rowBytes) data[to + at] |= dots >> shift;
      if (at >= -1 && at + 1 < rowBytes) data[to + at + 1] |= dots << (8 - shift);
    }
  }
}

export function joinBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}
