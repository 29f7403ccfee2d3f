import { expect, test } from 'vitest';
import { cartLine, itemCard, shownTotals, tillInEditor } from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage();

/** A finger on the middle of a control, with real touch events. */
async function fingerOn(control) {
  const session = await control.page().context().newCDPSession(control.page());
  const { x, y, width, height } = await control.boundingBox();
  const send = (type, down = 0) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + width / 2, y: y + height / 2 + down }],
    });
  await send('touchStart');
  return { slide: (down) => send('touchMove', down), lift: () => send('touchEnd') };
}

const total = (till) => expect.poll(async () => (await shownTotals(till)).Total);

test('a tap, a tap that wobbles, a click and a key each ring an item once', async () => {
  const { till } = await tillInEditor(stage);
  const cola = itemCard(till, 'Cola');
  await cola.tap();
  await total(till).toBe('0.750 KWD');

  const finger = await fingerOn(cola);
  await finger.slide(4);
  await finger.lift();
  await total(till).toBe('1.500 KWD');

  await cola.click();
  await cola.press('Space');
  await itemCard(till, 'Water').tap();
  await cartLine(till, 'Water').waitFor();
  await total(till).toBe('3.250 KWD');
});

test('a swipe rings nothing, and a long press opens the sheet in place of ringing', async () => {
  const { till } = await tillInEditor(stage);
  const swiping = await fingerOn(itemCard(till, 'Cola'));
  for (const down of [20, 40, 20, 0]) await swiping.slide(down);
  await swiping.lift();

  const holding = await fingerOn(itemCard(till, 'Cola'));
  await till.heading('Cola').waitFor();
  await holding.lift();
  await till.button('common.add').tap();
  await till.heading('Cola').waitFor({ state: 'hidden' });
  await total(till).toBe('0.750 KWD');
});

test('a tap on an item takes the keyboard out of the search box, so that a scanner reaches the cart', async () => {
  const { till } = await tillInEditor(stage);
  await till.field('editor.search').fill('Cola');
  await itemCard(till, 'Cola').tap();
  await till.page.keyboard.type('075678164125\n');
  await cartLine(till, 'Water').waitFor();
  expect(await till.field('editor.search').inputValue()).toBe('Cola');
});

test("closing an item's sheet asks before it drops a typed note", async () => {
  const { till } = await tillInEditor(stage);
  await itemCard(till, 'Burger').tap();
  await till.field('editor.line.note').fill('Sesame allergy');
  await till.button('common.close').tap();
  await till.button('common.cancel').tap();
  await till.button('common.add').tap();
  await cartLine(till, 'Sesame allergy').waitFor();
  await total(till).toBe('2.000 KWD');
});
