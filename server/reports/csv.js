import { formatAmount } from '@cloud-pos/core/money';
import Papa from 'papaparse';

// Without this mark Excel reads the file in the system's code page, and Arabic is garbled.
const BYTE_ORDER_MARK = '\ufeff';
// What a spreadsheet would run as a formula, or turn into a number or date, such as "=1+1", "007" or "1/2".
const NOT_READ_AS_TEXT = /^\s*[=+\-@]|^[\t\r]|^\d[\d\s.,/:%eE-]*$/;

/** A cell that the spreadsheet should read as a number or date. Plain strings are kept as text. */
export const valueCell = (value) => ({ value });
export const amountCell = (minor, currency) => valueCell(formatAmount(minor, currency));

// Papa's own escaping cannot tell an amount of -5.000 from a name that starts with a minus.
function writtenAs(cell) {
  if (typeof cell === 'string') return NOT_READ_AS_TEXT.test(cell) ? `'${cell}` : cell;
  return cell?.value ?? cell;
}

export function sendCsv(reply, fileName, rows) {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}.csv"`);
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows.map((row) => row.map(writtenAs)))}\r\n`;
}
