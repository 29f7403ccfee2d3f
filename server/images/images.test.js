import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRestaurant, startTestServer } from '../testing/index.js';

let server;
let shop;
beforeAll(async () => {
  server = await startTestServer();
  shop = await createRestaurant(server);
});
afterAll(() => server.close());

function upload(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return shop.owner.post('/images', form);
}

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });

test('a photo is turned upright, made small and stripped of everything but its pixels', async () => {
  const photo = await canvas(2000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: 'private' } })
    .jpeg()
    .toBuffer();
  const { url } = await upload(Buffer.concat([photo, Buffer.from('<script>')]));
  const { body, headers } = await server.client().request('GET', url);
  expect(headers.get('content-type')).toBe('image/webp');
  expect(await sharp(body).metadata()).toMatchObject({ width: 256, height: 512 });
  expect(body.toString('latin1')).not.toMatch(/private|<script>/);
});

test("an item takes only its own account's pictures", async () => {
  const { url: imageUrl } = await upload(await canvas(10, 10).png().toBuffer());
  const setOn = ({ owner, items }) => owner.patch(`/items/${items.cola.id}`, { imageUrl });
  expect(await setOn(shop)).toMatchObject({ imageUrl });
  await expect(setOn(await createRestaurant(server))).rejects.toMatchObject({ code: 'reference_unknown' });
});

test.each([
  ['text', () => 'hello', 'image_invalid'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'image_invalid'],
  ['a small file of 81 megapixels', () => canvas(9000, 9000).png().toBuffer(), 'image_invalid'],
  ['a file over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1), 'too_large'],
])('%s is refused', async (_, content, code) => {
  await expect(upload(await content())).rejects.toMatchObject({ code });
});
