import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components';
import { joinParts, labelText } from '../../components/orders/orderText';
import { RecordList } from '../../components/records';
import { formatDateTime } from '../../services/dates';

const ICONS = {
  void: 'close-circle-outline',
  lineVoid: 'remove-circle-outline',
  refund: 'return-down-back-outline',
  discount: 'cut-outline',
  promotion: 'pricetag-outline',
};

// A manager's word on card money that the gateway left unsettled.
const SETTLEMENTS = {
  'payment.settle': ({ wasCharged }) => (wasCharged ? 'cardCharged' : 'cardNotCharged'),
  'refund.settle': ({ action }) => `cardRefund.${action}`,
};

export const AuditTrail = ({ branchId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const row = ({ action, orderId, staffName, approverName, createdAt, detail }) => ({
    icon: ICONS[action] ?? 'shield-checkmark-outline',
    title: joinParts([
      t(`manage.audit.action.${SETTLEMENTS[action]?.(detail) ?? action}`),
      detail.orderLabel && labelText(detail.orderLabel, t),
      detail.name,
    ]),
    detail: joinParts([formatDateTime(createdAt), detail.reason]),
    badges: [
      staffName && { label: t('manage.audit.by', { name: staffName }) },
      approverName &&
        approverName !== staffName && {
          tone: 'accent',
          label: t('manage.audit.approvedBy', { name: approverName }),
        },
      detail.made && { tone: 'warning', label: t('manage.audit.made') },
    ],
    end: detail.amount !== undefined && <Amount bold value={detail.amount} currency={detail.currency} />,
    onPress: orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined,
  });

  return (
    <RecordList
      path="/audit"
      params={{ branchId }}
      icon="shield-checkmark-outline"
      words={{ empty: t('manage.audit.empty'), emptyHint: t('manage.audit.emptyHint') }}
      minCardWidth={440}
      row={row}
    />
  );
};
