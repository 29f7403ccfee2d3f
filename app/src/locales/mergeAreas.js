/** Each area's strings go under its name, except its `errors`, which all areas share. */
export function mergeAreas(areas) {
  const merged = { errors: {} };
  for (const [area, { errors, ...strings }] of Object.entries(areas)) {
    merged[area] = strings;
    Object.assign(merged.errors, errors);
  }
  return merged;
}
