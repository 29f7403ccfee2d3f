import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, LtrText, Sheet } from '../../components';
import { joinParts } from '../../components/orders/orderText';
import { RecordList } from '../../components/records';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../services/dates';

const ICONS = {
  sale: 'receipt-outline',
  receive: 'download-outline',
  adjust: 'swap-vertical-outline',
  waste: 'trash-outline',
  void: 'return-down-back-outline',
};

const signedQty = (qty) => (Number(qty) > 0 ? `+${qty}` : qty.replace('-', '−'));

export const MovementsSheet = ({ item, onEdit, onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();

  const row = ({ kind, qty, orderNumber, staffName, note, createdAt, syncedToErp }) => ({
    icon: ICONS[kind],
    title: joinParts([
      t(`inventory.kind.${kind}`),
      orderNumber && t('orders.numbered', { number: orderNumber }),
    ]),
    detail: joinParts([formatDateTime(createdAt), staffName, note]),
    badges: [syncedToErp && { label: t('inventory.inErp'), tone: 'success' }],
    end: (
      <LtrText bold size="large" color={Number(qty) > 0 ? 'successStrong' : 'text'}>
        {signedQty(qty)}
      </LtrText>
    ),
  });

  return (
    <Sheet
      fill
      scroll={false}
      title={nameOf(item)}
      subtitle={t('inventory.movements', { unit: item.unit })}
      footer={<Button variant="outline" icon="create-outline" label={t('inventory.edit')} onPress={onEdit} />}
      onClose={onClose}
      style={styles.list}
    >
      <RecordList
        path={`/stock-items/${item.id}/movements`}
        icon="swap-vertical-outline"
        words={{ empty: t('inventory.noMovements'), emptyHint: t('inventory.noMovementsHint') }}
        row={row}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0, paddingVertical: 0 },
});
