import { PLANS } from '@cloud-pos/core/access';
import { refuse } from '@cloud-pos/core/refusal';

const PLAN_NAMES = Object.keys(PLANS).join(', ');

async function showOrSetPlan(email, typedPlan) {
  const plan = typedPlan?.toLowerCase();
  if (plan && !Object.hasOwn(PLANS, plan)) refuse('invalid_input', `The plan must be one of ${PLAN_NAMES}.`);
  const { withAccount } = await import('../withAccount.js');
  const { changePlan } = await import('../../terminals/terminals.js');
  await withAccount(email, async (account) => {
    for (const { name, branchName } of plan ? await changePlan(plan) : []) {
      console.log(`Released ${name} at ${branchName}: the plan has no seat for it.`);
    }
    console.log(`${account.email} is on the ${plan ?? account.plan} plan.`);
  });
}

export function register(program) {
  program
    .command('plan')
    .description("show or set an account's plan")
    .argument('<email>', "the owner's email")
    .argument('[plan]', PLAN_NAMES)
    .action(showOrSetPlan);
}
