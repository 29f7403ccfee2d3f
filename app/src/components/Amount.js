import { formatAmount } from '@cloud-pos/core/money';
import { Platform, StyleSheet } from 'react-native';
import { Text } from './Text';

// Android ignores writingDirection, and takes the direction from the first strong character.
const LEFT_TO_RIGHT_MARK = Platform.OS === 'android' ? '\u200e' : '';

/** For phone numbers, addresses, references and figures, which keep their order in Arabic. */
export const LtrText = ({ style, children, ...props }) => (
  <Text {...props} style={style ? [styles.ltr, style] : styles.ltr}>
    {LEFT_TO_RIGHT_MARK ? [LEFT_TO_RIGHT_MARK, children] : children}
  </Text>
);

/** `value` is in minor units. `withCode` adds the currency, and `signed` a plus. */
export const Amount = ({ value, currency, withCode, signed, ...props }) => {
  const sign = (value < 0 && '−') || (signed && value > 0 && '+') || '';
  return (
    <LtrText
      {...props}
    >{`${sign}${formatAmount(Math.abs(value), currency)}${withCode ? ` ${currency}` : ''}`}</LtrText>
  );
};

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
});
