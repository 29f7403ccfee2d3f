import { refuse } from '@cloud-pos/core/refusal';
import { requireOwnerPassword } from '../accounts/accounts.js';
import { issueToken, revokeTokens } from '../auth/tokens.js';
import { db, transaction } from '../db/index.js';
import { createOnce } from './createOnce.js';

export async function listApiKeys() {
  const rows = await db()
    .selectFrom('apiKeys')
    .innerJoin('tokens', 'tokens.id', 'apiKeys.tokenId')
    .select(['apiKeys.id', 'name', 'lastCharacters', 'readOnly', 'usedAt', 'createdAt'])
    .orderBy('createdAt')
    .execute();
  return rows.map(({ readOnly, ...key }) => ({ ...key, access: readOnly ? 'read' : 'write' }));
}

export async function createApiKey({ password, ...fields }) {
  const { ownerStaffId } = await requireOwnerPassword(password, 'password');
  const { id, secret } = await createOnce('apiKeys', fields, async () => {
    const readOnly = fields.access === 'read';
    const { token, id: tokenId } = await issueToken({
      kind: 'apiKey',
      role: 'admin',
      staffId: ownerStaffId,
      readOnly,
    });
    return { secret: token, columns: { tokenId, lastCharacters: token.slice(-4) } };
  });
  return { ...(await listApiKeys()).find((key) => key.id === id), secret };
}

export const revokeApiKey = (id) =>
  transaction(async () => {
    const key = await db().deleteFrom('apiKeys').where('id', '=', id).returning('tokenId').executeTakeFirst();
    if (!key) refuse('not_found', 'There is no such key.');
    await revokeTokens({ id: key.tokenId });
    return { id };
  });
