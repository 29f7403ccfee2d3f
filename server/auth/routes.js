import { approvalSchema, loginSchema, pinSignInSchema, signupSchema } from '@cloud-pos/core/records/auth';
import { refuse } from '@cloud-pos/core/refusal';
import { logIn, signUp } from '../accounts/accounts.js';
import { spendAttempt } from '../http/attempts.js';
import { PUBLIC, SIGNED_IN } from '../http/rules.js';
import { grantApproval } from './approvals.js';
import { signInWithPin } from './pins.js';
import { revokeTokens } from './tokens.js';

export const statuses = {
  login_wrong: 401,
  email_taken: 409,
  signup_closed: 403,
  pin_wrong: 403,
  pin_not_manager: 403,
  pin_locked: 429,
};

export function routes(app) {
  app.post(
    '/auth/signup',
    { rule: PUBLIC, schema: { summary: 'Make an account on the Starter plan', body: signupSchema } },
    async ({ body, ip }) => {
      const max = app.runtime.config.signupsPerHour;
      if (max === 0) refuse('signup_closed', 'This server takes no new accounts.');
      await spendAttempt({ key: `signup ${ip}`, max, windowMs: 3_600_000 });
      return signUp(body);
    },
  );

  app.post(
    '/auth/login',
    { rule: PUBLIC, schema: { summary: "Sign in with the owner's password", body: loginSchema } },
    ({ body, ip }) => logIn(body, ip),
  );

  app.post(
    '/auth/pin',
    {
      rule: { callers: ['terminal'] },
      schema: { summary: 'Sign in with a PIN on a paired terminal', body: pinSignInSchema },
    },
    ({ caller, body }) => {
      if (body.terminalId !== caller.terminalId) refuse('forbidden', "That is another terminal's id.");
      return signInWithPin(caller.terminalId, body.pin);
    },
  );

  app.post(
    '/auth/approvals',
    {
      rule: { callers: ['staff', 'terminal'] },
      schema: { summary: "Get a manager's approval for one action on one order", body: approvalSchema },
    },
    ({ caller, body }) => grantApproval(caller, body),
  );

  app.post(
    '/auth/logout',
    { rule: { callers: SIGNED_IN }, schema: { summary: 'Revoke the token in use' } },
    async ({ caller }) => {
      await revokeTokens({ id: caller.tokenId });
      return {};
    },
  );
}
