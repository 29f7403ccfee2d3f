import { nextKitchenStatus, ticketUrgency } from '@cloud-pos/core/orders/kitchenCards';
import { wantedLines } from '@cloud-pos/core/orders/model';
import { orderLabel } from '@cloud-pos/core/orders/views';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, Elapsed, Icon, LtrText, Row, Text, Touchable } from '../../components';
import { useClock } from '../../hooks/useClock';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTime } from '../../services/dates';
import { acknowledgeTicket, bumpLines, letLeave, useKitchen } from '../../stores/kitchenStore';
import { useTill } from '../../stores/tillStore';
import { grounds } from '../../styles/palette';
import { colors, radius, space } from '../../styles/tokens';
import { stationOf } from './stations';
import { TicketLine } from './TicketLine';

const HEADS = {
  fresh: { ground: 'kitchenSlate', ink: 'inverse' },
  slow: { ground: 'warning', ink: 'text' },
  overdue: { ground: 'errorStrong', ink: 'inverse' },
  whole: { ground: 'successStrong', ink: 'inverse' },
};
const BUTTON_VARIANTS = { pending: 'primary', preparing: 'success', ready: 'slate', cancelled: 'slate' };

function markOf({ ticket, status, isWhole }) {
  if (isWhole) return 'whole';
  if (status === 'ready' || status === 'cancelled') return status;
  return ticket.kind === 'added' ? 'added' : null;
}

function destinationOf(t, { type, table, pickupAt }) {
  if (table) return t('kitchen.table', { label: table.label });
  return pickupAt ? t('kitchen.pickupAt', { time: formatTime(pickupAt) }) : t(`common.orderType.${type}`);
}

const Head = ({ card, onPress }) => {
  const { t, nameOf } = useLanguage();
  const { order, ticket, status, isWhole } = card;
  const station = useTill((till) => nameOf(stationOf(till.menu, ticket.station)));
  const isCooking = status === 'pending' || status === 'preparing';
  const urgency = useClock((nowMs) => (isCooking ? ticketUrgency(ticket, nowMs) : 'fresh'));
  const { ground, ink } = HEADS[isWhole ? 'whole' : urgency];
  const where = isWhole ? destinationOf(t, order) : `${destinationOf(t, order)} · ${station}`;
  const mark = markOf(card);
  return (
    <Touchable onPress={onPress} style={[styles.head, grounds[ground]]}>
      <Row spread>
        <LtrText bold size="heading" color={ink}>
          {orderLabel(order)}
        </LtrText>
        <Elapsed clock since={ticket.sentAt} bold size="heading" color={ink} style={styles.timer} />
      </Row>
      <Row spread>
        <Text color={ink} style={styles.where}>
          {where}
        </Text>
        {mark && (
          <Text bold color={ink}>
            {t(`kitchen.mark.${mark}`)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
};

/** Covers a card that is leaving, and takes its taps. */
const DoneMark = ({ card }) =>
  useKitchen(({ leaving }) => leaving.includes(card)) && (
    <View testID="ticket-done" style={styles.done}>
      <Icon name="checkmark" size={72} color="inverse" />
    </View>
  );

export const TicketCard = memo(function TicketCard({ card }) {
  const { t } = useLanguage();
  const { order, ticket, lines, status } = card;
  const isCancelled = status === 'cancelled';
  // Serving a whole order also hands over what never showed here: paper lines and items with no station.
  const moving = card.isWhole ? wantedLines(order) : lines;
  const advance = () => {
    if (status !== 'pending') letLeave(card);
    if (isCancelled) acknowledgeTicket(order, ticket);
    else bumpLines(order, moving, nextKitchenStatus(status));
  };
  return (
    <View style={styles.cell}>
      <View
        role="group"
        aria-label={orderLabel(order)}
        style={[styles.card, isCancelled && styles.cancelled]}
      >
        <Head card={card} onPress={advance} />
        {order.note ? (
          <Text bold size="large" color="kitchenNote" style={styles.note}>
            {order.note}
          </Text>
        ) : null}
        {lines.map((line, index) => (
          // By position, so that a recycled card keeps its rows.
          <TicketLine key={index} order={order} line={line} ticketStatus={status} onTicketPress={advance} />
        ))}
        <Pressable aria-hidden tabIndex={-1} onPress={advance} style={styles.rest} />
        {ticket.printedAt !== null && (
          <Text size="caption" color="kitchenMuted" style={styles.printed}>
            {t('kitchen.printed')}
          </Text>
        )}
        <Button
          label={t(`kitchen.action.${status}`)}
          variant={BUTTON_VARIANTS[status]}
          size="medium"
          onPress={advance}
          style={styles.button}
        />
        <DoneMark card={card} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: space.md / 2 },
  card: {
    flex: 1,
    minHeight: 224,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.kitchenSurface,
  },
  done: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.successStrong,
  },
  cancelled: { outlineWidth: 3, outlineStyle: 'solid', outlineColor: colors.error },
  head: { marginBottom: space.xs, paddingHorizontal: 14, paddingVertical: 6 },
  timer: { fontVariant: ['tabular-nums'] },
  where: { flexShrink: 1 },
  note: { paddingHorizontal: 14, paddingTop: space.xs },
  rest: { flexGrow: 1 },
  printed: { paddingHorizontal: 14 },
  button: { margin: 10 },
});
