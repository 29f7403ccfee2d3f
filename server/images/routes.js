import { refuse } from '@cloud-pos/core/refusal';
import multipart from '@fastify/multipart';
import { PUBLIC } from '../http/rules.js';
import { readImage, storeImage } from './images.js';

const MAX_UPLOAD_MB = 10;

async function uploadedFile(request) {
  try {
    return await (await request.file()).toBuffer();
  } catch (error) {
    if (error.statusCode === 413) refuse('too_large', `Send one picture of at most ${MAX_UPLOAD_MB} MB.`);
    refuse('invalid_input', 'Send the picture as the "file" part of a multipart form.');
  }
}

export async function routes(app) {
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_MB * 1024 * 1024, files: 1, parts: 5 } });

  app.post(
    '/images',
    {
      rule: { right: 'menu.edit' },
      schema: { summary: 'Upload a picture for an item or a logo', consumes: ['multipart/form-data'] },
    },
    async (request) => storeImage(await uploadedFile(request)),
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
