import { startServer } from '../../scripts/lib/server.js';
import { inProject } from '../../scripts/lib/steps.js';
import { createRestaurant } from '../../server/testing/restaurant.js';
import { launchBrowser } from './browser.js';
import { createDevice } from './device.js';
import { openDemoShop, pairedSession, signInByApi } from './shop.js';

/** The real server (or, with `demo`, the demo) and a browser to open devices in. */
export async function startStage({ demo = false, browserArgs, ...serverOptions } = {}) {
  const server = await startServer({ command: demo ? 'demo' : 'start', ...serverOptions });
  const browser = await launchBrowser({ args: browserArgs });
  const devices = [];

  /** A device that has never been used, showing the app. */
  async function openDevice(options) {
    const device = await createDevice(browser, server.url, options);
    devices.push(device);
    await device.page.goto(server.url);
    return device;
  }

  /** A newly paired device, signed in with the role's PIN. With `role: null` it waits at the PIN pad. */
  async function openTill(shop, { role = 'cashier', branch, name, ...options } = {}) {
    const session = await pairedSession(shop, { branch, name });
    const till = Object.assign(await openDevice({ session, ...options }), { terminal: session.terminal });
    if (role) {
      await till.enterPin(shop.pins[role]);
      await till.heading('auth.enterPin').waitFor({ state: 'hidden' });
      await till.role('progressbar').first().waitFor({ state: 'hidden' });
    }
    return till;
  }

  /** Pictures of every open device, for looking into a failure. */
  function savePictures(title) {
    const save = async ({ page }, index) => {
      const path = inProject(
        'screenshots/failures',
        `${title.replace(/\W+/g, '-').slice(0, 80)}-${index + 1}.png`,
      );
      return page.screenshot({ path }).then(
        () => path,
        (error) => `No picture: ${error.message}`,
      );
    };
    return Promise.all(devices.map(save));
  }

  return {
    server,
    browser,
    demo: demo ? await openDemoShop(server) : null,
    createShop: (options) => createRestaurant(server, options),
    signInByApi: (shop, role, options) => signInByApi(server, shop, role, options),
    openDevice,
    openTill,
    savePictures,
    takeProblems: () => devices.flatMap((device) => device.takeProblems()),
    closeDevices: () => Promise.all(devices.splice(0).map(({ context }) => context.close())),
    close: () => Promise.all([browser.close(), server.remove()]),
  };
}
