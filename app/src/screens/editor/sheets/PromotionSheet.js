import { runningPromotions } from '@cloud-pos/core/menu';
import { formatAmount } from '@cloud-pos/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ListRow, Sheet } from '../../../components';
import { joinParts } from '../../../components/orders/orderText';
import { useLanguage } from '../../../hooks/useLanguage';
import { serverNow } from '../../../services/till';
import { showError } from '../../../services/toasts';
import { useTill } from '../../../stores/tillStore';
import { space } from '../../../styles/tokens';
import { changePromotion } from '../editorActions';
import { useEditor, useOrderDetails } from '../editorSession';

function describe({ kind, value, buyQty, getQty, itemIds }, currency, t) {
  const size = kind === 'fixed' ? formatAmount(value, currency) : Number(value);
  return joinParts([
    t(`editor.promotion.kind.${kind}`, { size, buyQty, getQty }),
    itemIds?.length > 0 && t('editor.promotion.someItems'),
  ]);
}

export const PromotionSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const editor = useEditor();
  const menu = useTill((till) => till.menu);
  const appliedId = useOrderDetails((details) => details.promotion?.id);
  const promotions = runningPromotions(menu, serverNow());
  const apply = (promotion) => {
    onClose();
    if (promotion?.id !== appliedId) changePromotion(editor, promotion).catch(showError);
  };
  return (
    <Sheet
      size="small"
      title={t('editor.promotion.apply')}
      style={styles.list}
      footer={
        appliedId && (
          <Button variant="dangerText" label={t('editor.promotion.remove')} onPress={() => apply(null)} />
        )
      }
      onClose={onClose}
    >
      {promotions.map((promotion) => (
        <ListRow
          key={promotion.id}
          icon="pricetag-outline"
          label={nameOf(promotion)}
          detail={describe(promotion, menu.branch.currency, t)}
          selected={promotion.id === appliedId}
          onPress={() => apply(promotion)}
        />
      ))}
      {promotions.length === 0 && (
        <EmptyState
          icon="pricetag-outline"
          title={t('editor.promotion.none')}
          message={t('editor.promotion.noneHint')}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.sm },
});
