import { isCooked, wantedQty } from '@cloud-pos/core/orders/model';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { bumpLines, recallLines } from '../../stores/kitchenStore';
import { sizes, space } from '../../styles/tokens';

/** While its ticket is cooking, a tap marks the line ready and another takes that back. */
export const TicketLine = ({ order, line, ticketStatus, onTicketPress }) => {
  const { nameOf, isRtl } = useLanguage();
  const isCancelled = ticketStatus === 'cancelled';
  const isAtPass = ticketStatus === 'ready';
  const isStruck = isCancelled || (isAtPass ? line.kitchenStatus === 'served' : isCooked(line));
  const title = `${isCancelled ? line.qty : wantedQty(line)} ${nameOf(line)}`;

  const press = () => {
    if (isCancelled) onTicketPress();
    else if (isStruck) recallLines(order.id, [{ ...line, kitchenStatus: isAtPass ? 'ready' : 'preparing' }]);
    else bumpLines(order, [line], isAtPass ? 'served' : 'ready');
  };

  return (
    <Touchable selected={isStruck} onPress={press} style={styles.line}>
      <Text
        bold
        size="title"
        color={isStruck ? 'kitchenMuted' : 'kitchenText'}
        style={[isRtl ? styles.rtl : styles.ltr, isStruck && styles.struck]}
      >
        {title}
      </Text>
      {line.modifiers.length > 0 && (
        <Text size="large" color={isStruck ? 'kitchenMuted' : 'kitchenSoft'}>
          {line.modifiers.map(nameOf).join(' · ')}
        </Text>
      )}
      {line.note ? (
        <Text bold size="large" color={isStruck ? 'kitchenMuted' : 'kitchenNote'}>
          {line.note}
        </Text>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  // The quantity leads the line even where the dish is named in the other script.
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  struck: { textDecorationLine: 'line-through' },
});
