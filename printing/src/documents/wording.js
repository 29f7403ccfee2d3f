import { formatAmount } from '@cloud-pos/core/money';
import { localName } from '@cloud-pos/core/text';
import { WORDS } from './words.js';

const clocks = new Map();

/** `[day, month, year, hour, minute]` at the branch. Engines agree on these digits, but not on what is between. */
function clockDigits(atMs, timeZone) {
  if (!clocks.has(timeZone)) {
    const parts = { day: '2-digit', month: '2-digit', year: 'numeric', hour: '2-digit', minute: '2-digit' };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-GB', { ...parts, hourCycle: 'h23', timeZone }));
  }
  return clocks.get(timeZone).format(atMs).match(/\d+/g);
}

/** How one document words its labels, names, amounts and times. */
export const wordingFor = ({ seller }, language) => ({
  words: WORDS[language],
  name: (record) => localName(record, language),
  amount: (minor, currency = seller.currency) => formatAmount(minor, currency),
  time: (atMs) => clockDigits(atMs, seller.timezone).slice(3).join(':'),
  dateTime(atMs) {
    const [day, month, year, hour, minute] = clockDigits(atMs, seller.timezone);
    return `${year}-${month}-${day} ${hour}:${minute}`;
  },
});
