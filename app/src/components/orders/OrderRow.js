import { wantedLines } from '@cloud-pos/core/orders/model';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { Amount } from '../Amount';
import { ListRow } from '../ListRow';
import { orderTitle, TYPE_ICONS } from './orderText';

const SHOWN_LINES = 3;

/** An order in a list to choose from. */
export const OrderRow = ({ order, onPress }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const detail = wantedLines(order).slice(0, SHOWN_LINES).map(nameOf).join(t('common.listSeparator'));
  return (
    <ListRow icon={TYPE_ICONS[order.type]} label={orderTitle(order, t)} detail={detail} onPress={onPress}>
      <Amount bold value={order.total} currency={order.currency} />
    </ListRow>
  );
};
