const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ACCENTS_AND_TATWEEL = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const LETTER_VARIANTS = { ى: 'ي', ی: 'ي', ة: 'ه', ٱ: 'ا', ک: 'ك' };

/** Turns Arabic and Persian digits into 0-9, and drops the invisible marks that pasting brings along. */
export const asciiDigits = (text) =>
  text.replace(DIRECTION_MARKS, '').replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** Folds the spellings of one word together, so that أحمد matches احمد and Café matches cafe. */
export const foldForSearch = (text) =>
  asciiDigits(text.normalize('NFKD'))
    .replace(ACCENTS_AND_TATWEEL, '')
    .replace(/[ىیةٱک]/g, (letter) => LETTER_VARIANTS[letter])
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** UPC-A, EAN-13 and GTIN-14 write one product number with more or fewer leading zeros. */
export function barcodeKey(barcode) {
  const code = asciiDigits(barcode).replace(/\s/g, '').toUpperCase();
  return /^(\d{8}|\d{12,14})$/.test(code) ? code.padStart(14, '0') : code;
}

export const localName = (record, language) => (language === 'ar' && record.nameAr) || record.name;
