import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { fingerprint, keyedFingerprint } from '../auth/secrets.js';
import { acrossAccounts, db } from '../db/index.js';
import { now } from '../runtime.js';

const MAX_PIXELS = 64_000_000;
const STORED_SIDE_PX = 512;
const URL_PREFIX = '/images/';

/** Only the pixels are kept, so nothing else that the upload carried, such as its location, is served. */
async function reencode(upload) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(STORED_SIDE_PX, STORED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    refuse('image_invalid', 'Use a JPEG, PNG, WebP or GIF picture of at most 64 megapixels.');
  }
}

export async function storeImage(upload) {
  const bytes = await reencode(upload);
  const id = keyedFingerprint(fingerprint(bytes));
  await db()
    .insertInto('images')
    .values({ id, bytes, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { id, url: `${URL_PREFIX}${id}` };
}

const findImage = (id, column) =>
  db().selectFrom('images').select(column).where('id', '=', id).executeTakeFirst();

/** An <img> cannot send a token, so an image is served to whoever knows its unguessable id. */
export async function readImage(id) {
  const image = await acrossAccounts(() => findImage(id, 'bytes'));
  return image?.bytes ?? refuse('not_found', 'There is no such image.');
}

export async function requireImage(path, url) {
  if (url && !(await findImage(url.slice(URL_PREFIX.length), 'id'))) {
    refuseField(path, 'reference_unknown', `${path} must come from POST /images.`);
  }
}
