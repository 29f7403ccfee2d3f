import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchBrowser, openProfile, watchForProblems } from './support/browser.js';
import { accessibilityFaults, overflowFaults } from './support/inspect.js';

// The other browser tests pass when these checks find nothing, so each is shown here to find something.
let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function showPage(html) {
  const context = await openProfile(browser, { size: '960x600', offline: true });
  const { takeProblems } = watchForProblems(context, 'http://127.0.0.1');
  const page = await context.newPage();
  await page.setContent(`<html lang="en"><title>Page</title>${html}`);
  return { page, takeProblems };
}

test('console errors, uncaught errors and outside requests are noticed', async () => {
  const { takeProblems } = await showPage(
    '<script>console.error("Logged"); throw new Error("Thrown")</script><img alt="" src="http://localhost/a.png">',
  );
  const problems = [];
  await expect
    .poll(() => (problems.push(...takeProblems()), problems.join('\n')))
    .toMatch(/(?=.*Logged)(?=.*Thrown)(?=.*Outside request)/s);
});

test('text past the edge is a fault unless it can be scrolled to', async () => {
  const { page } = await showPage(`
    <div style="overflow: hidden"><p style="width: 2000px">Clipped</p></div>
    <div style="overflow: auto"><p style="width: 2000px">Scrolls</p></div>`);
  expect(await overflowFaults(page)).toEqual(['Off the screen: "Clipped"']);
});

test('a control with no name is a fault', async () => {
  const { page } = await showPage('<button></button>');
  expect(await accessibilityFaults(page)).toEqual([expect.stringMatching(/^button-name/)]);
});
