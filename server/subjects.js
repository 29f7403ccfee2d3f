import { existsSync, readdirSync } from 'node:fs';

const serverFolder = new URL('./', import.meta.url);

/** Imports `fileName` from every subject folder that has one, as `[{subject, ...exports}]` by name. */
export function importFromSubjects(fileName) {
  const subjects = readdirSync(serverFolder)
    .filter((subject) => existsSync(new URL(`${subject}/${fileName}`, serverFolder)))
    .sort();
  return Promise.all(
    subjects.map(async (subject) => ({
      subject,
      ...(await import(new URL(`${subject}/${fileName}`, serverFolder).href)),
    })),
  );
}

/** Imports every module in a folder, as `[{fileName, ...exports}]` by name. */
export function importFolder(folderUrl) {
  const fileNames = readdirSync(folderUrl)
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .sort();
  return Promise.all(
    fileNames.map(async (fileName) => ({ fileName, ...(await import(new URL(fileName, folderUrl).href)) })),
  );
}
