import { MAX_QTY } from '@cloud-pos/core/orders/model';
import { formatAmount } from '@cloud-pos/core/money';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, Badge, LtrText, Text, Touchable } from '../../../components';
import { KITCHEN_TONES } from '../../../components/orders/OrderBadges';
import { joinParts, modifiersText } from '../../../components/orders/orderText';
import { Stepper } from '../../../components/orders/Stepper';
import { useLanguage } from '../../../hooks/useLanguage';
import { colors, sizes, space } from '../../../styles/tokens';
import { stepLine } from '../editorActions';
import { useEditedOrder, useEditor } from '../editorSession';

const sends = ({ type, data }, lineId) =>
  (type === 'order.send' ? data.lineIds : data.sendLineIds)?.includes(lineId);

function statusOf(line, unstored) {
  if (line.voidedAt !== null) return 'voided';
  // "Sent" is shown only once the command is stored.
  if (line.sentAt === null || unstored.some((command) => sends(command, line.id))) return 'unsent';
  return line.kitchenStatus;
}

/** Selects only what it shows: a line's share of the order's tax changes with every other line. */
function useLineView(lineId) {
  const { nameOf } = useLanguage();
  return useEditedOrder((order, till) => {
    const line = order?.lines.find(({ id }) => id === lineId);
    if (!line) return null;
    const { qty, total, held, lineDiscount } = line;
    const texts = { name: nameOf(line), choices: modifiersText(line, nameOf) };
    return {
      ...texts,
      qty,
      total,
      held,
      lineDiscount,
      currency: order.currency,
      status: statusOf(line, till.unstored),
    };
  });
}

export const CartLine = memo(({ lineId }) => {
  const { t } = useLanguage();
  const editor = useEditor();
  const line = useLineView(lineId);
  const onStep = useCallback((step) => stepLine(editor, lineId, step), [editor, lineId]);
  if (!line) return null;

  const { name, qty, status, currency } = line;
  const isVoided = status === 'voided';
  const discount =
    line.lineDiscount > 0 &&
    t('editor.line.discounted', { amount: formatAmount(line.lineDiscount, currency) });
  const detail = joinParts([line.choices, discount]);
  return (
    <View testID="cart-line" style={styles.line}>
      <Touchable
        accessibilityHint={t('editor.line.openHint')}
        disabled={isVoided}
        onPress={() => editor.openSheet('line', { lineId })}
        style={styles.words}
      >
        <Text
          bold
          color={isVoided ? 'secondary' : 'text'}
          numberOfLines={2}
          style={[styles.name, isVoided && styles.struck]}
        >
          {name}
        </Text>
        {detail ? (
          <Text size="caption" color="secondary" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {line.held && !isVoided && (
          <Badge tone="info" icon="pause" label={t('editor.line.held')} style={styles.held} />
        )}
      </Touchable>
      {status === 'unsent' ? (
        <Stepper name={name} value={qty} max={MAX_QTY} onStep={onStep} />
      ) : (
        <>
          <Badge
            tone={isVoided ? 'error' : KITCHEN_TONES[status]}
            label={t(isVoided ? 'common.orderStatus.voided' : `common.kitchenStatus.${status}`)}
          />
          <LtrText
            bold
            align="center"
            color={isVoided ? 'secondary' : 'text'}
            style={styles.qty}
          >{`×${qty}`}</LtrText>
        </>
      )}
      <View style={styles.amount}>
        <Amount
          bold
          value={line.total}
          currency={currency}
          color={isVoided ? 'secondary' : 'text'}
          style={isVoided && styles.struck}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.fill,
  },
  words: { flex: 1, justifyContent: 'center', minHeight: sizes.touch, paddingVertical: 2 },
  name: { lineHeight: 22 },
  held: { alignSelf: 'flex-start', marginTop: 2 },
  qty: { minWidth: 36 },
  amount: { minWidth: 56, alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
