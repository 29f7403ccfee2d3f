import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const HASHED_FILE = /[.-][0-9a-f]{16,}[.@]/;

/** Serves the built web app. A browser that asks for an unknown page gets the app, which routes it. */
export async function serveWebApp(app, { webRoot }) {
  const isBuilt = existsSync(path.join(webRoot, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      schemaHide: true,
      setHeaders(response, file) {
        const isHashed = HASHED_FILE.test(path.basename(file));
        response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (wantsPage && isBuilt) return reply.sendFile('index.html');
    const message = wantsPage
      ? 'The web app is not built. Run "npm start" to build it.'
      : `There is no ${request.method} route at this address.`;
    return reply.code(404).send({ code: 'not_found', message });
  });
}
