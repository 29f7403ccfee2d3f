import { sql } from 'kysely';
import { version } from '../config.js';
import { acrossAccounts, db } from '../db/index.js';
import { now } from '../runtime.js';
import { PUBLIC } from './rules.js';

export function routes(app) {
  app.get(
    '/health',
    { rule: PUBLIC, exposeHeadRoute: true, schema: { summary: 'Check the server and its database' } },
    async () => {
      await acrossAccounts(() => sql`select 1`.execute(db()));
      return { status: 'ok', product: 'cloud-pos', version, now: now() };
    },
  );

  app.get('/openapi.json', { rule: PUBLIC, schema: { summary: 'This document' } }, async () => app.swagger());
}
