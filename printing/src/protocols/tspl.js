import { joinBytes } from '../dots/bitmap.js';

const ESC = 0x1b;
const command = (text) => Array.from(text, (character) => character.charCodeAt(0));

function labelDots({ data }) {
  const dots = data.map((byte) => ~byte); // in TSPL, 0 is black
  // ESC ! starts the commands that run at once, such as a reset.
  for (let at = dots.indexOf(ESC); at !== -1; at = dots.indexOf(ESC, at + 1)) {
    if (dots[at + 1] === 0x21) dots[at] &= ~0x01;
  }
  return dots;
}

function faultIn(status) {
  if (status & 0x41) return 'cover_open';
  if (status & 0x04) return 'paper_out';
  // A jam, no ribbon, a pause or another error. 0x20 only means that it is printing.
  return status & 0x9a ? 'printer_fault' : null;
}

export const tspl = {
  encode: (pages, { labelWidthMm, labelHeightMm }) =>
    joinBytes([
      command(`SIZE ${labelWidthMm} mm,${labelHeightMm} mm\r\nGAP 2 mm,0 mm\r\nDIRECTION 1\r\n`),
      ...pages.flatMap((page) => [
        command(`CLS\r\nBITMAP 0,0,${page.rowBytes},${page.height},0,`),
        labelDots(page),
        command('\r\nPRINT 1,1\r\n'),
      ]),
    ]),

  statusQuery: Uint8Array.of(ESC, 0x21, 0x3f),
  isStatus: () => true,
  faultIn,
};
