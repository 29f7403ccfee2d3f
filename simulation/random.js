import { createHash } from 'node:crypto';

/** Random choices that depend on `seed` alone. */
export function createRandom(seed) {
  let block;
  let blocksUsed = 0;
  let offset = Infinity;

  function nextWord() {
    if (offset >= 64) [block, offset] = [createHash('sha512').update(`${seed} ${blocksUsed++}`).digest(), 0];
    offset += 4;
    return block.readUInt32LE(offset - 4);
  }

  const next = () => nextWord() / 2 ** 32;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  const pick = (choices) => choices[between(0, choices.length - 1)];
  return {
    next,
    between,
    pick,
    chance: (probability) => next() < probability,
    /** `weights` maps each choice to how often it comes. */
    weighted: (weights) => pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
    id: () => Array.from({ length: 4 }, () => nextWord().toString(16).padStart(8, '0')).join('-'),
  };
}
