import { Refusal } from '@cloud-pos/core/refusal';
import { isDatabaseOutage } from '../db/outage.js';
import { explain } from './explanations.js';

const COMMON_STATUSES = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  password_required: 403,
  plan_required: 403,
  approval_required: 403,
  id_conflict: 409,
  duplicate: 409,
  in_use: 409,
  too_large: 413,
  rate_limited: 429,
};
const FRAMEWORK_CODES = { 404: 'not_found', 413: 'too_large', 415: 'media_type_unsupported' };
const MAX_REPORTED_FIELDS = 20;

/** Refuses with more to say: `details` joins `{code, message}` in the answer. */
export function refuseWith(code, message, details) {
  throw Object.assign(new Refusal(code, message), { details });
}

function fieldOf(issue) {
  const path = issue.path.join('.');
  if (/^[a-z_]+$/.test(issue.message)) {
    return { path, code: issue.message, message: explain(issue) };
  }
  const isMissing = issue.code === 'invalid_type' && issue.message.endsWith('received undefined');
  return { path, code: isMissing ? 'required' : 'invalid', message: issue.message };
}

/** Turns a zod error into a Refusal that names each field at fault. */
export function invalidInput(zodError) {
  const fields = zodError.issues.slice(0, MAX_REPORTED_FIELDS).map(fieldOf);
  const causes = fields.map(({ path, message }) => `${path || 'body'}: ${message}`);
  return new Refusal('invalid_input', causes.join('; '), fields);
}

export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw invalidInput(error);
  return data;
}

/** Every failure answers `{code, message}`, and `fields` where some are at fault. */
export function errorHandler(subjectStatuses) {
  const statuses = { ...COMMON_STATUSES, ...subjectStatuses };
  const statusOf = (code) => statuses[code] ?? (code.endsWith('not_found') ? 404 : 422);

  return (error, request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    function answer(status, body) {
      if (status < 500) request.log.info({ route, status, code: body.code, address: request.ip }, 'Refused');
      return reply.code(status).type('application/json').send(body);
    }
    if (error instanceof Refusal) {
      const { code, message, fields, details } = error;
      if (details?.retryAfterMs) reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
      return answer(statusOf(code), { code, message, fields, ...details });
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
      const code = FRAMEWORK_CODES[error.statusCode] ?? 'invalid_input';
      return answer(error.statusCode, { code, message: error.message });
    }
    request.log.error({ err: error, route }, 'Request failed');
    if (isDatabaseOutage(error)) {
      reply.header('retry-after', 2);
      return answer(503, { code: 'unavailable', message: 'The database is not answering. Try again.' });
    }
    return answer(500, { code: 'server_error', message: 'The server failed. Its log has the cause.' });
  };
}
