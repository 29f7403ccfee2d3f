import { randomUUID } from 'node:crypto';

/** The running demo's restaurant, in the shape that createRestaurant gives. */
export async function openDemoShop(server) {
  const { token } = await server.client().post('/auth/login', {
    email: server.demo.email,
    password: server.demo.password,
  });
  const owner = server.client(token);
  const { data: branches } = await owner.get('/branches');
  const [branch, otherBranch] = branches;
  return { ...server.demo, owner, branch, otherBranch };
}

/** Pairs a new terminal through the routes, and gives the session that the app stores after pairing. */
export async function pairedSession(shop, { branch = shop.branch, name = 'Till' } = {}) {
  const deviceId = randomUUID();
  const paired = await shop.owner.post('/terminals/pair', { branchId: branch.id, name, deviceId });
  const { account } = await shop.owner.get('/session');
  const { terminalId: id, token, letter } = paired;
  return {
    deviceId,
    account: { id: account.id, name: account.name, plan: account.plan },
    terminal: { id, token, name, letter, branchId: branch.id, branchName: branch.name },
  };
}

/** Signs a member of staff in on a new terminal: their API client, with the `session` that the app would store. */
export async function signInByApi(server, shop, role, options) {
  const session = await pairedSession(shop, options);
  const { terminal } = session;
  const { token, staff } = await server
    .client(terminal.token)
    .post('/auth/pin', { terminalId: terminal.id, pin: shop.pins[role] });
  return { ...server.client(token), terminal, session: { ...session, staff: { ...staff, token } } };
}
