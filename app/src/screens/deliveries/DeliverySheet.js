import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Row, Sheet, Text } from '../../components';
import { addressText, orderName } from '../../components/orders/orderText';
import { Field } from '../../components/form';
import { confirm } from '../../services/confirm';
import { formatTime } from '../../services/dates';
import { serverNow } from '../../services/till';
import { useTill } from '../../stores/tillStore';
import { changeDelivery } from './stages';

const ETA_MINUTES = [15, 30, 45, 60, 90];
const MARKS = ['pickedUp', 'delivered', 'failed'];

const Dispatch = ({ order }) => {
  const { t } = useTranslation();
  const drivers = useTill((till) => till.menu.drivers);
  const { driverId, eta, status } = order.delivery;

  const mark = async (next) => {
    const question = {
      title: t('deliveries.failTitle'),
      message: t('deliveries.failMessage'),
      confirmLabel: t('deliveries.mark.failed'),
      destructive: true,
    };
    if (next !== 'failed' || (await confirm(question))) changeDelivery(order, { status: next });
  };

  return (
    <>
      <Field label={t('deliveries.driver')} hint={drivers.length === 0 && t('deliveries.noDrivers')}>
        <Row wrap>
          {drivers.map(({ id, name }) => {
            // After a failure, choosing the same driver sends them out again.
            const isChosen = id === driverId && status !== 'failed';
            const driver = isChosen ? null : { id, name };
            return (
              <Pill
                key={id}
                label={name}
                selected={isChosen}
                onPress={() => changeDelivery(order, { driver })}
              />
            );
          })}
        </Row>
      </Field>
      <Field
        label={eta === null ? t('deliveries.arrivesIn') : t('deliveries.due', { time: formatTime(eta) })}
      >
        <Row wrap>
          {ETA_MINUTES.map((minutes) => (
            <Pill
              key={minutes}
              label={t('common.minutesShort', { minutes })}
              onPress={() => changeDelivery(order, { eta: Math.round(serverNow()) + minutes * 60_000 })}
            />
          ))}
        </Row>
      </Field>
      <Field label={t('deliveries.statusLabel')}>
        <Row wrap>
          {MARKS.map((next) => (
            <Pill
              key={next}
              label={t(`deliveries.status.${next}`)}
              selected={next === status}
              onPress={() => mark(next)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
};

/** Each tap is saved at once, through the till's queue. */
export const DeliverySheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer, address, delivery } = order;
  const isPaid = order.paidAt !== null;
  const open = (page) => {
    onClose();
    navigation.navigate(page, { orderId: order.id });
  };

  const footer = (
    <>
      <Button
        variant="outline"
        label={t('deliveries.openOrder')}
        onPress={() => open(isPaid ? 'OrderDetail' : 'OrderEditor')}
      />
      {!isPaid && (
        <Button variant="outline" label={t('deliveries.collect')} onPress={() => open('Payment')} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('deliveries.details', { order: orderName(order, t) })}
      subtitle={customer?.name}
      footer={footer}
      onClose={onClose}
    >
      <Text selectable>
        {address
          ? [addressText(address, t), address.notes].filter(Boolean).join('\n')
          : t('deliveries.noAddress')}
      </Text>
      {delivery.status === 'delivered' ? (
        <Text bold color="successStrong">
          {t('deliveries.status.delivered')}
        </Text>
      ) : (
        <Dispatch order={order} />
      )}
    </Sheet>
  );
};
