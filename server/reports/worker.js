import { openDatabase } from '../db/open.js';
import { withRuntime } from '../runtime.js';
import { readReport } from './readers.js';

let database;

export default async function readInThread({ sqliteFile, accountId, name, input }) {
  database ??= await openDatabase({ sqliteFile }, { readOnly: true });
  return withRuntime({ database }, () => readReport(name, input), accountId);
}
