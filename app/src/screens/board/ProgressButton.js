import { isCooked, wantedLines } from '@cloud-pos/core/orders/model';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components';
import { orderName } from '../../components/orders/orderText';
import { absorbDoubleTap } from '../../components/orders/TapShield';
import { useLanguage } from '../../hooks/useLanguage';
import { dispatch } from '../../services/till';
import { showError, showToast } from '../../services/toasts';
import { recallLines } from '../../stores/kitchenStore';
import { colors, radius, sizes, space } from '../../styles/tokens';

const STEPS = {
  markReady: { type: 'kitchen.bump', data: { status: 'ready' }, moves: (line) => !isCooked(line) },
  handOver: { type: 'order.handOver', data: {}, moves: (line) => line.kitchenStatus !== 'served' },
};

const linesFor = (order, step) =>
  wantedLines(order).filter((line) => line.sentAt !== null && STEPS[step].moves(line));

/** What the board can do for a shop with no kitchen display: markReady, handOver, or nothing. */
export const nextStep = (order) =>
  order.voidedAt === null ? Object.keys(STEPS).find((step) => linesFor(order, step).length > 0) : undefined;

export const ProgressButton = ({ order, step, style }) => {
  const { t } = useLanguage();
  const name = orderName(order, t);
  const advance = () => {
    const lines = linesFor(order, step);
    const undo = { label: t('board.undo'), onPress: () => recallLines(order.id, lines) };
    absorbDoubleTap();
    dispatch(STEPS[step].type, order.id, { ...STEPS[step].data, lineIds: lines.map(({ id }) => id) }).then(
      () => showToast(t(`board.${step}.done`, { order: name }), { action: undo, durationMs: 4000 }),
      showError,
    );
  };
  const label = t(`board.${step}.action`);
  const handsOver = step === 'handOver';
  return (
    <Touchable
      label={`${label}: ${name}`}
      onPress={advance}
      style={[styles.button, handsOver && styles.handOver, style]}
    >
      <Text bold size="caption" align="center" color={handsOver ? 'successText' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  handOver: { borderColor: colors.success },
});
