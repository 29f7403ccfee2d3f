import base64 from 'base64-js';

const HEADER_BYTES = 62;

/** The bitmap as a picture for the screen. A one-bit BMP holds the printer's rows as they are. */
export function imageUri({ width, height, rowBytes, data }) {
  const stride = Math.ceil(rowBytes / 4) * 4;
  const file = new Uint8Array(HEADER_BYTES + stride * height);
  const header = new DataView(file.buffer);
  file.set([0x42, 0x4d]);
  header.setUint32(2, file.length, true);
  header.setUint32(10, HEADER_BYTES, true);
  header.setUint32(14, 40, true); // size of the info header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 1, true); // bits a dot
  file.set([0xff, 0xff, 0xff], 54); // palette: 0 is white, 1 is black
  for (let row = 0; row < height; row += 1) {
    const bottomUp = HEADER_BYTES + (height - 1 - row) * stride;
    file.set(data.subarray(row * rowBytes, (row + 1) * rowBytes), bottomUp);
  }
  return `data:image/bmp;base64,${base64.fromByteArray(file)}`;
}
