import { formatAmount, minorDigits } from '@cloud-pos/core/money';
import { evenShare, likelyNotes } from '@cloud-pos/core/tender';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Keypad, Row, Text, Touchable, typeKey } from '../../components';
import { colors, radius, sizes, space } from '../../styles/tokens';

const QuickKey = ({ label, disabled, onPress }) => (
  <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.quick}>
    <Text bold size="title" color="accentPressed" align="center" numberOfLines={1} adjustsFontSizeToFit>
      {label}
    </Text>
  </Touchable>
);

/** The keypad, beside likely notes for cash or shares of the bill for other tenders. Typing does not redraw it. */
export const AmountKeys = memo(({ currency, isCash, exact, disabled, onEdit }) => {
  const { t } = useTranslation();
  const decimals = minorDigits(currency);
  const suggestions = isCash
    ? likelyNotes(exact, currency)
    : [2, 3, 4].map((guests) => evenShare(exact, guests));
  const suggest = (typed) => onEdit(() => ({ typed, isSuggested: true }));
  const type = (key) =>
    onEdit((entry) => ({
      typed: typeKey(entry.isSuggested ? '' : entry.typed, key, decimals),
      isSuggested: false,
    }));
  return (
    <Row style={styles.keys}>
      <Keypad
        onKey={type}
        extraKey={decimals > 0 ? '.' : 'clear'}
        disabled={disabled}
        style={styles.keypad}
      />
      <View style={styles.quickKeys}>
        <QuickKey label={t('payment.exact')} disabled={disabled} onPress={() => suggest('')} />
        {suggestions.map((suggestion, index) => {
          const text = formatAmount(suggestion, currency);
          return <QuickKey key={index} label={text} disabled={disabled} onPress={() => suggest(text)} />;
        })}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  keys: { flexGrow: 1, alignItems: 'stretch' },
  keypad: { flex: 2.9 },
  quickKeys: { flex: 1.15, gap: space.sm },
  quick: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
});
