import { joinBytes } from '../dots/bitmap.js';

const [DLE, ESC, GS] = [0x10, 0x1b, 0x1d];
const RESET = [ESC, 0x40];
const FEED_AND_CUT = [GS, 0x56, 66, 0];
const KICK_DRAWER = [ESC, 0x70, 0, 50, 250];
const BUZZERS = {
  generic: [ESC, 0x42, 3, 2],
  epson: [ESC, 0x28, 0x41, 5, 0, 97, 100, 3, 2, 2],
};
// Printers with little memory garble a tall image.
const BAND_ROWS = 48;
// After DLE, these run as commands even in the middle of an image: EOT, ENQ and DC4, which can open the drawer.
const REAL_TIME_COMMANDS = [0x04, 0x05, 0x14];

function rasterBands({ data, rowBytes, height }) {
  const dots = data.slice();
  for (let at = dots.indexOf(DLE); at !== -1; at = dots.indexOf(DLE, at + 1)) {
    if (REAL_TIME_COMMANDS.includes(dots[at + 1])) dots[at] |= 0x08;
  }
  const bands = [];
  for (let top = 0; top < height; top += BAND_ROWS) {
    const band = dots.subarray(top * rowBytes, (top + BAND_ROWS) * rowBytes);
    const rows = band.length / rowBytes;
    bands.push([GS, 0x76, 0x30, 0, rowBytes, 0, rows, 0], band);
  }
  return bands;
}

function faultIn(status) {
  if (status & 0x04) return 'cover_open';
  if (status & 0x20) return 'paper_out';
  return status & 0x40 ? 'printer_fault' : null;
}

export const escpos = {
  encode: (pages, { buzzer }) =>
    joinBytes([
      RESET,
      ...pages.flatMap((page) => [...rasterBands(page), FEED_AND_CUT]),
      BUZZERS[buzzer] ?? [],
    ]),
  drawerKick: Uint8Array.from(KICK_DRAWER),

  /** DLE EOT 2 is answered at once, even by a printer that has stopped. */
  statusQuery: Uint8Array.of(DLE, 0x04, 2),
  isStatus: (byte) => (byte & 0x93) === 0x12,
  faultIn,

  /** GS r 1 waits its turn in the printer's buffer, so its answer means that all before it was worked through. */
  doneQuery: Uint8Array.of(GS, 0x72, 1),
  isDone: (byte) => (byte & 0x90) === 0,
};
