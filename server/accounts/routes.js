import { ownerPinSchema, passwordChangeSchema } from '@cloud-pos/core/records/auth';
import { OWNER_ONLY, PEOPLE_AND_TERMINALS } from '../http/rules.js';
import { updateRecord } from '../records/store.js';
import { staff } from '../staff/staff.js';
import { changePassword } from './accounts.js';
import { describeSession } from './session.js';

export function routes(app) {
  app.get(
    '/session',
    {
      rule: { callers: PEOPLE_AND_TERMINALS },
      schema: { summary: 'Who holds this token, and what onboarding still lacks' },
    },
    ({ caller }) => describeSession(caller),
  );

  app.put(
    '/account/password',
    {
      rule: { callers: OWNER_ONLY },
      schema: { summary: "Change the owner's password and get a new token", body: passwordChangeSchema },
    },
    ({ body }) => changePassword(body),
  );

  app.put(
    '/account/pin',
    { rule: { callers: OWNER_ONLY }, schema: { summary: "Set the owner's PIN", body: ownerPinSchema } },
    ({ caller, body }) => updateRecord(staff, caller, caller.staffId, body),
  );
}
