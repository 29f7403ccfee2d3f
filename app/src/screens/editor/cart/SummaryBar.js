import { sum } from '@cloud-pos/core/money';
import { wantedQty } from '@cloud-pos/core/orders/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Icon, Row, Text, Touchable } from '../../../components';
import { colors, sizes, space } from '../../../styles/tokens';
import { useEditedOrder, useEditor } from '../editorSession';
import { PayButtons, SendButton } from './OrderButtons';

/** Stands in for the cart in portrait. */
export const SummaryBar = () => {
  const { t } = useTranslation();
  const { store } = useEditor();
  const { count, due, currency, hasConflicts } = useEditedOrder((order, till) => ({
    count: sum(order?.lines ?? [], wantedQty),
    due: order?.due ?? 0,
    currency: till.menu?.branch.currency,
    hasConflicts: order?.notes.length > 0,
  }));
  return (
    <View style={styles.bar}>
      <Touchable
        testID="cart-summary"
        accessibilityHint={t('editor.viewCart')}
        onPress={() => store.setState({ isCartOpen: true })}
        style={styles.summary}
      >
        <Icon
          name={hasConflicts ? 'warning-outline' : 'cart-outline'}
          size={22}
          color={hasConflicts ? 'kitchenNote' : 'inverse'}
        />
        <Text bold color="inverse">
          {t('editor.itemCount', { count })}
        </Text>
        <Icon name="chevron-up" size={18} color="kitchenSoft" style={styles.opener} />
        <Amount bold withCode size="title" color="inverse" value={due} currency={currency} />
      </Touchable>
      {count > 0 && (
        <Row style={styles.buttons}>
          <SendButton brief />
          <PayButtons brief />
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, backgroundColor: colors.dark },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.button },
  opener: { marginEnd: 'auto' },
  buttons: { paddingBottom: space.md },
});
