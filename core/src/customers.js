import { asciiDigits, foldForSearch } from './text.js';

const MAX_SEARCH_WORDS = 6;
const PHONE_LIKE = /^[\s()+./\u2010-\u2015-]*\d[\d\s()+./\u2010-\u2015-]*$/;

export const looksLikePhone = (typed) => PHONE_LIKE.test(asciiDigits(typed));

/** What a search looks through. The name has no spaces, since عبد الله and عبدالله are one name. */
export const customerSearchKey = ({ name, phone, email }) =>
  [foldForSearch(name).replaceAll(' ', ''), phone, email].filter(Boolean).join(' ');

/** The pieces that a customer's search key must all hold. */
export function customerSearchWords(typed) {
  if (!looksLikePhone(typed))
    return foldForSearch(typed).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  // The zeros dialled before a country or area code are not part of the stored number.
  const digits = asciiDigits(typed).replace('(0)', '').replace(/\D/g, '');
  return [digits.replace(/^0{1,2}(?=\d)/, '')];
}

/** The copies of a customer and an address that an order carries. */
export const customerOnOrder = ({ id, name, phone }) => ({ id, name, phone });

export const addressOnOrder = ({ id, label, line, area, notes }) => ({
  id,
  label: label || null,
  line,
  area: area || null,
  notes: notes || null,
});
