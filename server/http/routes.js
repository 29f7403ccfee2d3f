import { refuse } from '@cloud-pos/core/refusal';
import { sql } from 'kysely';
import { version } from '../config.js';
import { acrossAccounts, db } from '../db/index.js';
import { now } from '../runtime.js';
import { PUBLIC } from './rules.js';

export const statuses = { starting: 503 };

export function routes(app) {
  app.get(
    '/health',
    { rule: PUBLIC, exposeHeadRoute: true, schema: { summary: 'Check the server and its database' } },
    async () => {
      if (app.runtime.isStarting) refuse('starting', 'The server is still setting up.');
      await acrossAccounts(() => sql`select 1`.execute(db()));
      return { status: 'ok', product: 'cloud-pos', version, now: now() };
    },
  );

  app.get('/openapi.json', { rule: PUBLIC, schema: { summary: 'This document' } }, async () => app.swagger());
}
