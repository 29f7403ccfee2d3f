import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { TYPE_ICONS, typeDetail } from '../../../components/orders/orderText';
import { useLanguage } from '../../../hooks/useLanguage';
import { grounds } from '../../../styles/palette';
import { colors, sizes, space, tones } from '../../../styles/tokens';
import { openPayment } from '../editorActions';
import { useEditor, useOrderDetails } from '../editorSession';

const Strip = ({ icon, label, tone = 'neutral', onPress }) => (
  <Touchable
    label={label}
    onPress={onPress}
    style={[styles.strip, grounds[tone === 'neutral' ? 'page' : tones[tone].ground]]}
  >
    <Icon name={icon} size={18} color={tones[tone].ink} />
    <Text size="caption" color={tones[tone].ink} numberOfLines={2} style={styles.label}>
      {label}
    </Text>
    <Icon name="chevron-forward" size={16} color={tones[tone].ink} />
  </Touchable>
);

function paymentNotice({ pendingAmount, payments, refundDue, billRequested }) {
  if (pendingAmount > 0) return 'paymentPending';
  if (refundDue > 0) return 'refundDue';
  if (payments?.at(-1)?.status === 'failed') return 'paymentFailed';
  return billRequested ? 'billRequested' : null;
}

/** The field of the order's type, and whatever staff should know before they go on. */
export const CartNotices = () => {
  const { t } = useLanguage();
  const editor = useEditor();
  const { type, detail, hasField, note, conflicts, payment } = useOrderDetails((details, till) => ({
    type: details.type,
    detail: typeDetail(details, t),
    // A table is already in the title.
    hasField:
      details.type === 'dineIn'
        ? !details.table && till.menu?.tables.length > 0
        : details.type !== 'takeaway',
    note: details.note,
    conflicts: details.notes?.length ?? 0,
    payment: paymentNotice(details),
  }));
  return (
    <>
      {hasField && (
        <Strip
          icon={TYPE_ICONS[type]}
          label={detail ?? t(`editor.ask.${type}`)}
          tone={detail ? 'neutral' : 'accent'}
          onPress={() => editor.openSheet({ delivery: 'customer', dineIn: 'move' }[type] ?? 'details')}
        />
      )}
      {note ? (
        <Strip icon="document-text-outline" label={note} onPress={() => editor.openSheet('details')} />
      ) : null}
      {conflicts > 0 && (
        <Strip
          icon="warning-outline"
          tone="warning"
          label={t('editor.conflicts.count', { count: conflicts })}
          onPress={() => editor.openSheet('conflicts')}
        />
      )}
      {payment && (
        <Strip
          icon={payment === 'billRequested' ? 'receipt-outline' : 'card-outline'}
          tone={payment === 'paymentFailed' ? 'error' : 'warning'}
          label={t(`orders.badge.${payment}`)}
          onPress={() => openPayment(editor)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
});
