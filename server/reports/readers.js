import { readJournal } from '../accounting/journal.js';
import { transaction } from '../db/index.js';
import { readSales } from './sales.js';

const READERS = { sales: readSales, journal: readJournal };

/** All of a report's queries see the same moment, so that its parts add up while sales go on. */
export const readReport = (name, input) => transaction(() => READERS[name](input), { snapshot: true });
