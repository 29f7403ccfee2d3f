import { saveSession, useSession } from '../../stores/sessionStore';
import { api, bearer } from '../api';
import { proveOwner } from './owner';
import { revokeToken } from './staff';

/** Works on a paired device too, where the owner's token lives only for this one request. */
export async function changeOwnerPassword({ email, password, newPassword }) {
  const { owner: proof } = await proveOwner({ email, password });
  const change = { currentPassword: password, newPassword };
  const { token } = (await api.put('/account/password', change, bearer(proof.token))).data;
  const { owner } = useSession.getState();
  await (owner ? saveSession({ owner: { ...owner, token } }) : revokeToken(token));
}
