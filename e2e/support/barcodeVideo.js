const ODD_DIGITS = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];
const [WIDTH, HEIGHT, DOTS_PER_BAR] = [640, 480, 4];

/** One frame of Y4M video, for Chromium's fake camera, that shows a 12-digit UPC-A barcode. */
export function barcodeVideo(digits) {
  const patterns = [...digits].map((digit) => ODD_DIGITS[digit]);
  const inverted = patterns
    .slice(6)
    .join('')
    .replace(/./g, (bar) => 1 - bar);
  const bars = `101${patterns.slice(0, 6).join('')}01010${inverted}101`;
  const margin = (WIDTH - bars.length * DOTS_PER_BAR) / 2;
  const row = Uint8Array.from({ length: WIDTH }, (_, x) =>
    bars[Math.floor((x - margin) / DOTS_PER_BAR)] === '1' ? 16 : 235,
  );
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.alloc(WIDTH * HEIGHT, row),
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}
