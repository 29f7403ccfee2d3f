import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, InnerTabs, LoadingState, Screen, TabHeader } from '../../components';
import { CardGrid } from '../../components/records/CardGrid';
import { useCan } from '../../hooks/useAccess';
import { useTill } from '../../stores/tillStore';
import CustomerPicker from '../customers/CustomerPicker';
import { DeliveryCard } from './DeliveryCard';
import { DeliverySheet } from './DeliverySheet';
import { DriverList } from './DriverList';
import { deliveriesByStage, STAGES } from './stages';

const DeliveryList = ({ navigation }) => {
  const { t } = useTranslation();
  const orders = useTill((till) => till.orders);
  const branchId = useTill((till) => till.menu?.branch.id);
  const canEditDrivers = useCan('drivers.edit');
  const [tab, setTab] = useState('active');
  const [isAnswering, setAnswering] = useState(false);
  const [openedId, setOpenedId] = useState(null);
  const byStage = useMemo(() => deliveriesByStage(Object.values(orders)), [orders]);

  const phoneOrder = {
    icon: 'call-outline',
    label: t('deliveries.phoneOrder'),
    onPress: () => setAnswering(true),
  };
  const startOrder = ({ customer, address }) => {
    setAnswering(false);
    const draft = { type: address ? 'delivery' : 'pickup', customer, address, source: 'callCentre' };
    navigation.navigate('OrderEditor', { draft });
  };

  const tabs = STAGES.map((value) => ({
    value,
    label: t(`deliveries.stage.${value}`),
    count: byStage[value].length,
  }));
  if (canEditDrivers) tabs.push({ value: 'drivers', label: t('deliveries.drivers.title') });

  const body = () => {
    if (!branchId) return <LoadingState />;
    if (tab === 'drivers') return <DriverList branchId={branchId} />;
    if (byStage[tab].length > 0) {
      const renderCard = (order) => <DeliveryCard order={order} onOpen={setOpenedId} />;
      return <CardGrid rows={byStage[tab]} renderCard={renderCard} minCardWidth={296} />;
    }
    return (
      <EmptyState
        icon="bicycle-outline"
        title={t(`deliveries.empty.${tab}`)}
        message={t(tab === 'finished' ? 'deliveries.finishedHint' : 'deliveries.emptyHint')}
        action={tab === 'active' && { ...phoneOrder, label: t('deliveries.takePhoneOrder') }}
      />
    );
  };

  return (
    <Screen header={<TabHeader title={t('common.tab.Deliveries')} action={<Button {...phoneOrder} />} />}>
      <InnerTabs tabs={tabs} value={tab} onChange={setTab} />
      {body()}
      <CustomerPicker
        withAddress
        isPhoneOrder
        visible={isAnswering}
        onPick={startOrder}
        onClose={() => setAnswering(false)}
      />
      {orders[openedId]?.delivery && (
        <DeliverySheet order={orders[openedId]} onClose={() => setOpenedId(null)} />
      )}
    </Screen>
  );
};

export default DeliveryList;
