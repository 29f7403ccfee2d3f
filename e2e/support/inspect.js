import axe from 'axe-core';

/** What axe rates serious or critical on the page as it is now, one line for each element. */
export async function accessibilityFaults(page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => {
        const element = node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${element} ${node.failureSummary.split('\n')[1]?.trim()}`;
      }),
    );
}

/**
 * Text and controls that cross the edge of the screen where no scrolling brings them back.
 * The app's root clips its content, so the page's scroll size alone would never show them.
 */
export function overflowFaults(page) {
  return page.evaluate(() => {
    const SLACK_PX = 1;
    const scrolls = (element, overflow) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element)[overflow]) || scrolls(element.parentElement, overflow));
    const hasText = (element) =>
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());

    const faults = [];
    const { scrollWidth, scrollHeight } = document.documentElement;
    if (scrollWidth > innerWidth + SLACK_PX || scrollHeight > innerHeight + SLACK_PX) {
      faults.push(`The page measures ${scrollWidth}x${scrollHeight}`);
    }
    for (const element of document.body.querySelectorAll('*')) {
      if (!hasText(element) && !element.matches('input, textarea, button, [role=button]')) continue;
      if (element.closest('[aria-hidden=true], [inert]')) continue;
      if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
      // Text inside a line is judged by that line's box, which may cut it short with an ellipsis.
      if (getComputedStyle(element).display === 'inline') continue;
      const box = element.getBoundingClientRect();
      const pastSide = box.left < -SLACK_PX || box.right > innerWidth + SLACK_PX;
      const pastEnd = box.top < -SLACK_PX || box.bottom > innerHeight + SLACK_PX;
      if ((pastSide && !scrolls(element, 'overflowX')) || (pastEnd && !scrolls(element, 'overflowY'))) {
        faults.push(`Off the screen: "${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`);
      }
    }
    return faults;
  });
}

/** A PNG of the page, taken once it has stopped changing. */
export async function steadyPicture(page) {
  const MAX_TRIES = 8;
  await page.evaluate(() => document.fonts.ready);
  let picture = await page.screenshot();
  for (let tries = 1; tries < MAX_TRIES; tries++) {
    const previous = picture;
    picture = await page.screenshot();
    if (picture.equals(previous)) break;
  }
  return picture;
}
