const isContainer = (value) => typeof value === 'object' && value !== null;

/** `next`, with each part that equals the same part of `previous` replaced by it, so screens redraw less. */
export function reuseEqualParts(previous, next) {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  const keys = Object.keys(next);
  const merged = Array.isArray(next) ? [] : {};
  let equal = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    merged[key] = reuseEqualParts(previous[key], next[key]);
    equal &&= key in previous && merged[key] === previous[key];
  }
  return equal ? previous : merged;
}
