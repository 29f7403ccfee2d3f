import { refuse } from '@cloud-pos/core/refusal';

export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 4096;
const MAX_NESTING = 16;

function isNestedPast(value, levelsLeft) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return false;
  return levelsLeft === 0 || Object.values(value).some((inner) => isNestedPast(inner, levelsLeft - 1));
}

export async function refuseDeepBodies(request) {
  if (isNestedPast(request.body, MAX_NESTING)) {
    refuse('invalid_input', `The body is nested more than ${MAX_NESTING} levels deep.`);
  }
}

/** Many clients label every request as JSON, even one with no body. */
export async function ignoreEmptyBodies({ headers }) {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
}
