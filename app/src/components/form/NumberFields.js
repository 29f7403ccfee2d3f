import { formatAmount, parseAmount, parseDecimal } from '@cloud-pos/core/money';
import { asciiDigits } from '@cloud-pos/core/text';
import { TextField } from './TextFields';

// Empty text is null. Text that is no number is NaN, which every schema refuses.

const MINUS = /^\s*[-−]/;

function readSigned(text, read, negate) {
  const size = read(asciiDigits(text).replace(MINUS, ''));
  if (size === null) return NaN;
  return MINUS.test(asciiDigits(text)) && Number(size) !== 0 ? negate(size) : size;
}

const NumberField = ({ signed, inputMode = 'decimal', ...props }) => (
  // Number pads have no minus.
  <TextField ltr nullable selectTextOnFocus inputMode={signed ? 'text' : inputMode} {...props} />
);

/** Its value is in minor units. */
export const AmountField = ({ currency, ...props }) => (
  <NumberField
    key={currency}
    unit={currency}
    toText={(minor) => (Number.isNaN(minor) ? '' : formatAmount(minor, currency))}
    toValue={(text) =>
      readSigned(
        text,
        (size) => parseAmount(size, currency),
        (minor) => -minor,
      )
    }
    {...props}
  />
);

/** Its value is a decimal string. */
export const DecimalField = ({ maxDecimals, ...props }) => (
  <NumberField
    toValue={(text) =>
      readSigned(
        text.replace(/[%٪]\s*$/, ''),
        (size) => parseDecimal(size, maxDecimals),
        (size) => `-${size}`,
      )
    }
    {...props}
  />
);

export const IntegerField = (props) => (
  <NumberField
    inputMode="numeric"
    toValue={(text) =>
      Number(
        readSigned(
          text,
          (size) => parseDecimal(size, 0),
          (size) => -size,
        ),
      )
    }
    {...props}
  />
);
