import { foldForSearch } from '@cloud-pos/core/text';
import { sql } from 'kysely';

const MAX_SORT_KEY_LETTERS = 120;

export const searchTextOf = (...texts) => foldForSearch(texts.filter(Boolean).join(' '));

/** Orders names as people do, with T2 before T10. */
export function sortKeyOf(text) {
  const padded = foldForSearch(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return [...padded].slice(0, MAX_SORT_KEY_LETTERS).join('');
}

/** A condition: the column holds this text, with % and _ taken literally. */
export const holdsText = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Narrows a query to rows whose folded `search` column holds every typed word. */
export const matchingSearch = (query, typed) =>
  foldForSearch(typed ?? '')
    .split(' ')
    .filter(Boolean)
    .reduce((narrowed, word) => narrowed.where(holdsText('search', word)), query);
