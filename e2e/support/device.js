import { openProfile, viewportOf, watchForProblems } from './browser.js';
import { isStringKey, translate } from './strings.js';

/**
 * Ways to drive one tab. Each finder takes a string's key (with its values), a whole text or a RegExp, and
 * matches visible elements only. Set `language` after switching it in the app.
 */
export function controlsOf(page, language) {
  const nameOf = (name, values) => (isStringKey(name) ? controls.t(name, values) : name);
  const visible = (locator) => locator.filter({ visible: true });
  const role = (roleName, name, values) =>
    visible(page.getByRole(roleName, { name: nameOf(name, values), exact: true }));

  const controls = {
    page,
    language,
    t: (key, values) => translate(controls.language, key, values),
    role,
    button: (name, values) => role('button', name, values),
    tab: (name, values) => role('tab', name, values),
    heading: (name, values) => role('heading', name, values),
    text: (name, values) => visible(page.getByText(nameOf(name, values), { exact: true })),
    field: (name, values) => visible(page.getByLabel(nameOf(name, values), { exact: true })),

    async enterPin(pin) {
      await role('img', 'auth.digitsEntered', { count: 0 }).waitFor();
      await page.keyboard.type(pin);
      await page.keyboard.press('Enter');
    },

    async resize(size) {
      await page.setViewportSize(viewportOf(size));
      await page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
      );
    },
  };
  return controls;
}

/** A new browser profile with one blank tab. `session` is what the app finds stored when it starts. */
export async function createDevice(browser, serverUrl, { language = 'en', session, ...options } = {}) {
  const localStorage = session ? [{ name: 'session', value: JSON.stringify({ language, ...session }) }] : [];
  const storageState = { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
  const context = await openProfile(browser, { language, storageState, ...options });
  const watcher = watchForProblems(context, serverUrl);
  return Object.assign(controlsOf(await context.newPage(), language), watcher, {
    context,
    setOffline: (offline) => context.setOffline(offline),
  });
}
