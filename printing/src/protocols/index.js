import { escpos } from './escpos.js';
import { tspl } from './tspl.js';

export const protocolOf = (printer) => (printer.protocol === 'tspl' ? tspl : escpos);
