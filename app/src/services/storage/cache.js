import { Directory, File, Paths } from 'expo-file-system';

// Under documents, because the system empties its cache folder when space runs low.
function filesOf(key) {
  const folder = new Directory(Paths.document, 'till-cache');
  const name = key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0)}.`);
  return { folder, file: new File(folder, `${name}.json`), draft: new File(folder, `${name}.draft`) };
}

/** The JSON value stored under `key`, or undefined. */
export async function readCache(key) {
  const { file, draft } = filesOf(key);
  if (file.exists) return JSON.parse(await file.text());
  if (!draft.exists) return undefined;
  // Killed between removing the old file and moving the new one in, or during the very first write.
  return draft
    .text()
    .then(JSON.parse)
    .catch(() => undefined);
}

export async function writeCache(key, value) {
  const { folder, file, draft } = filesOf(key);
  folder.create({ idempotent: true });
  draft.write(JSON.stringify(value));
  draft.moveSync(file, { overwrite: true });
}

export async function removeCache(key) {
  const { file, draft } = filesOf(key);
  for (const stored of [draft, file]) if (stored.exists) stored.delete();
}
