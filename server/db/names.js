function remembered(convert) {
  const known = new Map();
  return (name) => known.get(name) ?? known.set(name, convert(name)).get(name);
}

// Code says branchId and the database says branch_id.
export const toSqlName = remembered((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const toCodeName = remembered((name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()));

export function rowsAsObjects(columns, rows) {
  const keys = columns.map(({ name }) => toCodeName(name));
  return rows.map((values) => {
    const row = {};
    for (let index = 0; index < keys.length; index += 1) row[keys[index]] = values[index];
    return row;
  });
}
