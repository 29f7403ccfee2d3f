import * as z from 'zod';
import { pullChanges, takeSnapshot } from './download.js';
import { receiveUpload } from './upload.js';

const MAX_BATCH_COMMANDS = 500;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

const seq = z
  .int()
  .min(0)
  .max(2 ** 40);
const seqInQuery = z.coerce.number().pipe(seq);
const epoch = z.string().max(64);
const isAscending = (commands) => commands.every((each, index) => !(commands[index - 1]?.seq >= each.seq));

// Each command is checked by itself later, so that a bad one goes to review and the rest get through.
const upload = z.object({
  epoch: epoch.nullable(),
  after: seq,
  lastSeq: seq,
  resendThroughSeq: seq.default(0),
  commands: z
    .array(z.looseObject({ seq: seq.min(1) }))
    .min(1)
    .max(MAX_BATCH_COMMANDS)
    .refine(isAscending, 'must be in ascending order of seq'),
});

export function routes(app) {
  const rule = { callers: ['terminal'] };

  app.post(
    '/sync/commands',
    {
      rule: { callers: ['terminal', 'releasedTerminal'] },
      bodyLimit: MAX_BATCH_BYTES,
      schema: { summary: "Upload a batch from a terminal's queue", body: upload },
    },
    ({ caller, body }) => receiveUpload(caller, body),
  );

  app.get(
    '/sync/changes',
    {
      rule,
      schema: {
        summary: "Read the terminal's branch's changes after a cursor",
        querystring: z.object({ epoch, cursor: seqInQuery, lastSeq: seqInQuery }),
      },
    },
    async ({ caller, query }, reply) => {
      const text = await pullChanges(caller.terminalId, query);
      reply.type('application/json').header('cache-control', 'no-store');
      return text;
    },
  );

  app.get(
    '/sync/snapshot',
    { rule, schema: { summary: "Read the live orders of the terminal's branch, with their cursor" } },
    ({ caller }) => takeSnapshot(caller.terminalId),
  );
}
