import sharp from 'sharp';

/** A page of one-bit dots as a PNG. */
export function toPng({ width, height, rowBytes, data }) {
  const grey = Buffer.alloc(width * height, 255);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (data[y * rowBytes + (x >> 3)] & (0x80 >> (x & 7))) grey[y * width + x] = 0;
    }
  }
  return sharp(grey, { raw: { width, height, channels: 1 } })
    .png({ palette: true, colours: 2 })
    .toBuffer();
}
