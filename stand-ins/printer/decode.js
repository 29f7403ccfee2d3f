// Reads printer bytes as a printer would. It shares no code with the encoders, so that it can catch their mistakes.
// A decoder takes the bytes not yet read and returns `{length, ...action}`, or null until more arrive.

const starts = (bytes, ...prefix) => prefix.every((byte, index) => bytes[index] === byte);
const complete = (bytes, length, action) => (bytes.length >= length ? { length, ...action } : null);

/** A real printer obeys these even inside an image. */
const hidesCommand = (dots) => [0x04, 0x05, 0x14].some((byte) => dots.includes(Buffer.of(0x10, byte)));

export function decodeEscpos(bytes) {
  if (![0x10, 0x1b, 0x1d].includes(bytes[0])) return { length: 1, type: 'stray' };
  if (bytes.length < 2) return null;
  if (starts(bytes, 0x1b, 0x40)) return { length: 2, type: 'reset' };
  if (starts(bytes, 0x10, 0x04)) return complete(bytes, 3, { type: 'statusQuery' });
  if (starts(bytes, 0x1d, 0x72)) return complete(bytes, 3, { type: 'doneQuery' });
  if (starts(bytes, 0x1d, 0x56)) return complete(bytes, 4, { type: 'cut' });
  if (starts(bytes, 0x1b, 0x70)) return complete(bytes, 5, { type: 'drawer' });
  if (starts(bytes, 0x1b, 0x42)) return complete(bytes, 4, { type: 'buzzer' });
  if (starts(bytes, 0x1b, 0x28)) {
    return bytes.length < 5 ? null : complete(bytes, 5 + bytes.readUInt16LE(3), { type: 'buzzer' });
  }
  if (!starts(bytes, 0x1d, 0x76)) return { length: 1, type: 'stray' };
  if (bytes.length < 8) return null;
  const rowBytes = bytes.readUInt16LE(4);
  const length = 8 + rowBytes * bytes.readUInt16LE(6);
  const dots = bytes.subarray(8, length);
  return complete(bytes, length, { type: hidesCommand(dots) ? 'stray' : 'image', rowBytes, dots });
}

export function decodeTspl(bytes) {
  if (bytes[0] === 0x1b) return complete(bytes, 3, { type: 'statusQuery' });
  const text = bytes.toString('latin1', 0, 64);
  const [bitmap, rowBytes, rows] = /^BITMAP \d+,\d+,(\d+),(\d+),\d,/.exec(text) ?? [];
  if (bitmap) {
    const length = bitmap.length + rowBytes * rows;
    const dots = bytes.subarray(bitmap.length, length).map((byte) => ~byte);
    return complete(bytes, length, { type: 'image', rowBytes: Number(rowBytes), dots });
  }
  const [line, command] = /^([^\r]*)\r\n/.exec(text) ?? [];
  if (!line) return text.length < 64 ? null : { length: 1, type: 'stray' };
  if (/^PRINT \d/.test(command)) return { length: line.length, type: 'cut' };
  return {
    length: line.length,
    type: /^(SIZE .+|GAP .+|DIRECTION \d|CLS|)$/.test(command) ? 'reset' : 'stray',
  };
}
