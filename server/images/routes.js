import { refuse } from '@cloud-pos/core/refusal';
import multipart from '@fastify/multipart';
import { spendAttempt } from '../http/attempts.js';
import { PUBLIC } from '../http/rules.js';
import { readImage, storeImage } from './images.js';

const MAX_UPLOAD_MB = 10;
const UPLOAD_LIMIT = { max: 3000, windowMs: 3_600_000 };

async function readUpload(request) {
  const part = await request.file();
  return { bytes: await part.toBuffer(), isCutShort: part.file.truncated };
}

async function uploadedFile(request) {
  const { bytes, isCutShort } = await readUpload(request).catch(() =>
    refuse('invalid_input', 'Send the picture as the "file" part of a multipart form.'),
  );
  return isCutShort ? refuse('too_large', `A picture may be at most ${MAX_UPLOAD_MB} MB.`) : bytes;
}

export async function routes(app) {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_UPLOAD_MB * 1024 * 1024, files: 1, parts: 5 },
  });

  app.post(
    '/images',
    {
      rule: { right: 'menu.edit' },
      schema: { summary: 'Upload a picture for an item or a logo', consumes: ['multipart/form-data'] },
    },
    async (request) => {
      await spendAttempt({ key: `upload ${request.caller.accountId}`, ...UPLOAD_LIMIT });
      return storeImage(await uploadedFile(request));
    },
  );

  app.get(
    '/images/:id',
    { rule: PUBLIC, schema: { summary: 'Fetch a picture' } },
    async ({ params }, reply) => {
      const bytes = await readImage(params.id);
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );
}
