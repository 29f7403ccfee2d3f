import { expect, test } from 'vitest';
import { createBackoff } from './backoff.js';

const waits = (backoff, count) => Array.from({ length: count }, backoff.nextWaitMs);

test('waits double up to a ceiling, and start over after a success', () => {
  const backoff = createBackoff(() => 0);
  expect(waits(backoff, 7)).toEqual([250, 500, 1000, 2000, 4000, 8000, 8000]);
  backoff.reset();
  expect(waits(backoff, 1)).toEqual([250]);
});

test('jitter takes up to half off each wait', () => {
  const backoff = createBackoff(() => 1);
  expect(waits(backoff, 3)).toEqual([125, 250, 500]);
});
