import { planHas, planNeededFor, RIGHTS, roleHas } from '@cloud-pos/core/access';
import { id } from '@cloud-pos/core/fields';
import { refuse } from '@cloud-pos/core/refusal';
import * as z from 'zod';
import { resolveCaller } from '../auth/tokens.js';
import { requireBranch } from '../branches/reach.js';
import { withRuntime } from '../runtime.js';
import { refuseWith } from './errors.js';

export const PUBLIC = { public: true };

/** The default callers: the owner's password token, a PIN token, or an API key. */
export const PEOPLE = ['owner', 'staff', 'apiKey'];
export const PEOPLE_AND_TERMINALS = [...PEOPLE, 'terminal'];
export const SIGNED_IN = ['owner', 'staff'];
export const OWNER_ONLY = ['owner'];

const CALLER_KINDS = [...PEOPLE_AND_TERMINALS, 'releasedTerminal', 'bridge'];

function completeRule({ method, url, rule }) {
  if (rule?.public) return PUBLIC;
  const { right, callers = PEOPLE } = rule ?? {};
  const isDeclared = right ? right in RIGHTS : rule?.callers;
  if (!isDeclared || !callers.every((kind) => CALLER_KINDS.includes(kind))) {
    throw new Error(`${method} ${url} needs a rule: PUBLIC, a known right, or a list of callers.`);
  }
  return { callers, right, feature: rule.feature ?? RIGHTS[right]?.feature };
}

export function requireFeature({ plan }, feature) {
  if (planHas(plan, feature)) return;
  const planNeeded = planNeededFor(feature);
  refuseWith('plan_required', `This needs the ${planNeeded} plan.`, { planNeeded });
}

export function requireRight(caller, right) {
  if (!roleHas(caller.role, right)) refuse('forbidden', `The ${caller.role} role may not do this.`);
  requireFeature(caller, RIGHTS[right].feature);
}

function enforce({ callers, right, feature }, caller) {
  if (!callers.includes(caller.kind)) {
    if (caller.kind === 'releasedTerminal') refuse('terminal_released', 'This terminal was released.');
    if (callers.join() === 'owner') refuse('password_required', "This needs the owner's password sign-in.");
    refuse('forbidden', `A token of the kind "${caller.kind}" may not do this.`);
  }
  if (caller.kind === 'apiKey') requireFeature(caller, 'api');
  // A terminal has no role: being among the route's callers is its whole right.
  if (right && caller.role) requireRight(caller, right);
  requireFeature(caller, feature);
}

function branchIdsNamedBy({ params, query, body, routeOptions }) {
  const inPath = routeOptions.url.startsWith('/branches/:id') ? params.id : params.branchId;
  return [inPath, query.branchId, body?.branchId].filter((branchId) => branchId != null);
}

function pathIdsSchema(url) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  return names.length > 0 ? { params: z.object(Object.fromEntries(names)) } : {};
}

/**
 * An `onRoute` hook. It checks the route's rule before the body is read, checks any `branchId` in the
 * request against the caller's branches, and runs the handler in the caller's account.
 */
export const guardRoutes = (runtime) => (route) => {
  const rule = completeRule(route);
  const { handler } = route;
  route.schema = {
    ...pathIdsSchema(route.url),
    ...route.schema,
    security: rule.public ? [] : [{ bearer: [] }],
    'x-rule': rule,
  };
  if (!rule.public) {
    const authorise = async (request) => {
      const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
      request.caller = await withRuntime(runtime, () => resolveCaller(token));
      enforce(rule, request.caller);
      if (request.caller.readOnly && request.method !== 'GET') refuse('forbidden', 'This key is read-only.');
    };
    route.onRequest = [authorise, route.onRequest ?? []].flat();
  }
  route.handler = function inCallersAccount(request, reply) {
    const { caller } = request;
    if (!caller) return withRuntime(runtime, () => handler.call(this, request, reply));
    const run = async () => {
      for (const branchId of branchIdsNamedBy(request)) await requireBranch(caller, branchId);
      return handler.call(this, request, reply);
    };
    return withRuntime(runtime, run, caller.accountId);
  };
};
