const isContainer = (value) => typeof value === 'object' && value !== null;

/** `next`, with each part that equals the same part of `previous` replaced by it, so screens redraw less. */
export function reuseEqualParts(previous, next) {
  if (previous === next) return previous;
  if (!isContainer(previous) || !isContainer(next) || Array.isArray(previous) !== Array.isArray(next))
    return next;
  const keys = Object.keys(next);
  // A copy keeps the compact layout. An object filled key by key would take several times the memory.
  const merged = Array.isArray(next) ? next.slice() : { ...next };
  let equal = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    merged[key] = reuseEqualParts(previous[key], next[key]);
    equal &&= key in previous && merged[key] === previous[key];
  }
  return equal ? previous : merged;
}
